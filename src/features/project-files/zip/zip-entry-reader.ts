import { Inflate } from 'fflate';

import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import type { ZipEntry } from '@/features/project-files/zip/zip-directory';
import {
  DEFLATED_METHOD,
  LOCAL_HEADER_SIGNATURE,
  LOCAL_HEADER_SIZE_BYTES,
  STORED_METHOD
} from '@/features/project-files/zip/zip-format';
import {
  assertSignature,
  readExactRange,
  readRecord
} from '@/features/project-files/zip/zip-range';
import { throwIfAborted, yieldToEventLoop } from '@/lib/long-task';
import type { RandomAccessReader } from '@/platform/services/files';

/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_SIZE_BYTES = 16 * 1024;
const YIELD_INTERVAL_BYTES = 32 * INFLATE_CHUNK_SIZE_BYTES;

async function inflateBytes(
  compressed: Uint8Array,
  sizeBytes: number,
  signal?: AbortSignal
): Promise<Uint8Array<ArrayBuffer>> {
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflater = new Inflate(chunk => {
    // Throws when the stream expands beyond the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });

  for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_SIZE_BYTES) {
    const end = start + INFLATE_CHUNK_SIZE_BYTES;
    try {
      inflater.push(compressed.subarray(start, end), end >= compressed.length);
    } catch (cause) {
      throw new ProjectFileError('corrupt-zip', `Invalid deflate data after byte ${start}`, {
        cause
      });
    }
    if (end % YIELD_INTERVAL_BYTES === 0) {
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  }
  return output.subarray(0, outputLength);
}

async function readEntryData(
  reader: RandomAccessReader,
  entry: ZipEntry
): Promise<Uint8Array<ArrayBuffer>> {
  const header = await readRecord(reader, entry.localHeaderOffset, LOCAL_HEADER_SIZE_BYTES);
  assertSignature(header, LOCAL_HEADER_SIGNATURE, `The local header of ${entry.path}`);
  // No encoder adds a quarter to incompressible data, so this bounds the read by `sizeBytes`.
  assertWithinLimit('corrupt-zip', entry.compressedSizeBytes, entry.sizeBytes * 1.25 + 1024);

  const pathLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const headerLength = LOCAL_HEADER_SIZE_BYTES + pathLength + extraFieldLength;
  return readExactRange(reader, entry.localHeaderOffset + headerLength, entry.compressedSizeBytes);
}

/** Returns the content of `entry`. The caller limits `entry.sizeBytes` and verifies a checksum. */
export async function readZipEntry(
  reader: RandomAccessReader,
  entry: ZipEntry,
  signal?: AbortSignal
): Promise<Uint8Array<ArrayBuffer>> {
  const { path, compressionMethod, sizeBytes } = entry;
  if (entry.isEncrypted) {
    throw new ProjectFileError('encrypted-zip', `${path} is encrypted`);
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATED_METHOD) {
    throw new ProjectFileError(
      'unsupported-zip',
      `${path} has compression method ${compressionMethod}`
    );
  }

  const data = await readEntryData(reader, entry);
  const content =
    compressionMethod === STORED_METHOD ? data : await inflateBytes(data, sizeBytes, signal);
  if (content.length !== sizeBytes) {
    throw new ProjectFileError(
      'corrupt-zip',
      `Size mismatch for ${path}: expected ${sizeBytes} bytes, received ${content.length}`
    );
  }
  return content;
}
