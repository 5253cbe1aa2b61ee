import { replaceInvalidCharacters } from '@/lib/unicode';

/** Forbidden by Windows, FAT or POSIX, or able to reorder the displayed name. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
/** File systems allow 255 bytes; the remainder is for the extension and a " (2)" suffix. */
const MAX_BASE_NAME_BYTES = 240;
const FALLBACK_BASE_NAME = 'Project';

/** Returns `title` as a file name that is valid on every common file system. */
export function createSafeFileName(title: string, extension: string, suffix = ''): string {
  const characters = Array.from(replaceInvalidCharacters(title.replace(UNSAFE_CHARACTERS, ' ')));
  while (new TextEncoder().encode(characters.join('')).length > MAX_BASE_NAME_BYTES) {
    characters.pop();
  }
  const baseName = characters
    .join('')
    // An unpacked file becomes a directory of this name, and import rejects a path with "..".
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${baseName || FALLBACK_BASE_NAME}${suffix}.${extension}`;
}
