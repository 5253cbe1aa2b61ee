import prettyBytes from 'pretty-bytes';

import { getParts } from '@/features/parts/part.repository';
import { getExportSummary } from '@/features/project-files/export.repository';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import { MAX_FILE_SIZE_BYTES } from '@/features/project-files/project-file-format';
import { formatStateTitle } from '@/features/states/state-title';
import { findStateAtPosition } from '@/features/states/state.repository';
import { StorageFullError } from '@/lib/storage-full-error';
import type { Database } from '@/platform/services/database';

/** Returns the state's number and, when it has one, its title on the Project screen. */
function describeState(database: Database, projectId: string, position: number): string {
  const state = findStateAtPosition(database, projectId, position);
  const firstPartName = state && getParts(database, state.id).at(0)?.name;
  const hasTitle = state && (state.changeNote ?? firstPartName) !== undefined;
  const title = hasTitle ? `, “${formatStateTitle({ ...state, firstPartName })}”,` : '';
  return `state ${position + 1}${title}`;
}

/** Returns null when the user can do nothing about `error`. */
export function describeExportError(
  database: Database,
  projectId: string,
  error: unknown
): { title: string; message: string } | null {
  if (error instanceof StorageFullError) {
    const { sizeBytes } = getExportSummary(database, projectId);
    const fileSize = prettyBytes(Math.min(sizeBytes, MAX_FILE_SIZE_BYTES), {
      nonBreakingSpace: true
    });
    return {
      title: 'Not enough storage',
      message: `The file is made on this phone first, which takes more than ${fileSize} of free space. Your project is unchanged. Free up some space, then export again.`
    };
  }
  if (!(error instanceof ProjectFileError)) {
    return null;
  }
  const { code, location } = error;
  if (location.statePosition !== undefined) {
    const problem = code === 'photo-missing' ? 'missing' : 'damaged';
    const state = describeState(database, projectId, location.statePosition);
    return {
      title: `A photo is ${problem}`,
      message: `A photo in ${state} is ${problem}, so no file was made. Replace or remove that photo, then export again.`
    };
  }
  if (code === 'too-many-entries' || code === 'manifest-too-large') {
    const limit =
      code === 'too-many-entries' ? '19,999 photos' : '16 MB of notes, parts and markup';
    return {
      title: 'This project is too large',
      message: `A project file can hold up to ${limit}, so no file was made. Your project is unchanged.`
    };
  }
  return null;
}
