const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/**
 * Decoders accept a truncated JPEG. The end marker must follow the last scan, because an EXIF
 * thumbnail has one of its own; a camera's trailer may follow it.
 */
export function hasJpegEndMarker(content: Uint8Array): boolean {
  for (let offset = content.length - 2; offset >= 0; offset--) {
    const marker = content[offset] === MARKER_PREFIX ? content[offset + 1] : null;
    if (marker === END_OF_IMAGE || marker === START_OF_SCAN) {
      return marker === END_OF_IMAGE;
    }
  }
  return false;
}

/** Call it on every encoded file: Android's encoder reports success after a partial write. */
export function assertCompleteJpeg(content: Uint8Array, uri: string): void {
  if (!hasJpegEndMarker(content)) {
    throw new Error(`${uri} has no JPEG end marker after ${content.length} bytes`);
  }
}
