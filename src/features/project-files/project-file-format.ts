// docs/project-file.md describes the format.

export const FORMAT_VERSION = 1;
export const PROJECT_FILE_EXTENSION = 'putback';
/** Also declared in app.json. */
export const PROJECT_FILE_MIME_TYPE = 'application/vnd.putback+zip';
export const MANIFEST_PATH = 'manifest.json';

/** Applies to the file and to the sum of its uncompressed entries. */
export const MAX_FILE_SIZE_BYTES = 2_000_000_000;
export const MAX_ENTRY_COUNT = 20_000;
export const MAX_MANIFEST_SIZE_BYTES = 16 * 1024 * 1024;
