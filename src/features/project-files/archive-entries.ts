import { sumBy } from 'es-toolkit/math';

import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import { MANIFEST_PATH, MAX_FILE_SIZE_BYTES } from '@/features/project-files/project-file-format';
import type { ZipEntry } from '@/features/project-files/zip/zip-directory';

const ABSOLUTE_PATH = /^(\/|[a-z]:)/i;
const FIRST_DIRECTORY = /^[^/]+\//;

export interface ArchiveEntries {
  manifestEntry: ZipEntry;
  /** `path` is relative to the directory of the manifest. */
  findEntry(path: string): ZipEntry | undefined;
}

function normalizePath(entryPath: string): string {
  const path = entryPath.replaceAll('\\', '/');
  if (ABSOLUTE_PATH.test(path) || path.includes('..')) {
    throw new ProjectFileError('unsafe-path', `Entry path ${entryPath} is absolute or has ".."`);
  }
  return path.replace(/^\.\//, '');
}

/** Returns the empty string, or the directory that a zip tool wrapped around the project. */
function findRootDirectory(paths: string[]): string {
  if (paths.includes(MANIFEST_PATH)) {
    return '';
  }
  const directories = paths
    .filter(path => path.replace(FIRST_DIRECTORY, '') === MANIFEST_PATH)
    .map(path => path.slice(0, -MANIFEST_PATH.length));
  if (directories.length > 1) {
    throw new ProjectFileError(
      'multiple-manifests',
      `${directories.length} directories have a manifest`
    );
  }
  return directories[0] ?? '';
}

/** Validates the paths and total size of all `entries`, listed in the manifest or not. */
export function indexArchiveEntries(entries: ZipEntry[]): ArchiveEntries {
  const totalSizeBytes = sumBy(entries, entry => entry.sizeBytes);
  assertWithinLimit('file-too-large', totalSizeBytes, MAX_FILE_SIZE_BYTES);

  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const path = normalizePath(entry.path);
    if (entriesByPath.has(path)) {
      throw new ProjectFileError('duplicate-entry', `More than one entry has the path ${path}`);
    }
    entriesByPath.set(path, entry);
  }

  const rootDirectory = findRootDirectory([...entriesByPath.keys()]);
  const findEntry = (path: string): ZipEntry | undefined => entriesByPath.get(rootDirectory + path);
  const manifestEntry = findEntry(MANIFEST_PATH);
  if (manifestEntry === undefined) {
    throw new ProjectFileError('manifest-missing', `No entry has the path ${MANIFEST_PATH}`);
  }
  return { manifestEntry, findEntry };
}
