import { strFromU8 } from 'fflate';

import type { FileService, RandomAccessReader } from '@/platform/services/files';

const HEADER_BYTES = 8;
/** A 32-bit size of 1 means that a 64-bit size follows the box type. */
const LARGE_HEADER_BYTES = 16;
const TYPE_BYTES = 4;
/** A `hdlr` box starts with its version, its flags and a reserved field. */
const HANDLER_TYPE_OFFSET = 8;
const AUDIO_HANDLER_TYPE = 'soun';

/** The content of a box, without its header. */
interface ByteRange {
  start: number;
  end: number;
}

/** Returns the first box of `type` directly inside `range`, reading only box headers. */
async function findBox(
  reader: RandomAccessReader,
  range: ByteRange,
  type: string
): Promise<ByteRange | null> {
  let offset = range.start;
  while (offset + LARGE_HEADER_BYTES <= range.end) {
    const header = await reader.readRange(offset, LARGE_HEADER_BYTES);
    const view = new DataView(header.buffer, header.byteOffset);
    const isLarge = view.getUint32(0) === 1;
    const sizeBytes = isLarge
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0);
    const start = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    // A box of size 0 extends to the end of the file.
    const end = sizeBytes === 0 ? range.end : offset + sizeBytes;
    if (end < start || end > range.end) {
      return null;
    }
    if (strFromU8(header.subarray(HEADER_BYTES - TYPE_BYTES, HEADER_BYTES)) === type) {
      return { start, end };
    }
    offset = end;
  }
  return null;
}

async function readHandlerType(
  reader: RandomAccessReader,
  track: ByteRange
): Promise<string | null> {
  const media = await findBox(reader, track, 'mdia');
  const handler = media && (await findBox(reader, media, 'hdlr'));
  return (
    handler && strFromU8(await reader.readRange(handler.start + HANDLER_TYPE_OFFSET, TYPE_BYTES))
  );
}

/**
 * Reads the track handlers of an MP4 or QuickTime file, because the iOS player omits an audio track
 * that has no locale. Returns false for any other container.
 */
export async function hasAudioTrack(files: FileService, uri: string): Promise<boolean> {
  const reader = await files.openReader(uri);
  try {
    const movie = await findBox(reader, { start: 0, end: reader.sizeBytes }, 'moov');
    if (movie === null) {
      return false;
    }
    let track = await findBox(reader, movie, 'trak');
    while (track !== null && (await readHandlerType(reader, track)) !== AUDIO_HANDLER_TYPE) {
      track = await findBox(reader, { start: track.end, end: movie.end }, 'trak');
    }
    return track !== null;
  } finally {
    await reader.close();
  }
}
