import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import {
  CENTRAL_HEADER_SIZE_BYTES,
  DATA_DESCRIPTOR_SIZE_BYTES,
  END_RECORD_SIZE_BYTES,
  LOCAL_HEADER_SIZE_BYTES,
  STORED_METHOD
} from '@/features/project-files/zip/zip-format';
import type { SequentialWriter } from '@/platform/services/files';

/** Excludes the path, which both headers hold. */
const ENTRY_OVERHEAD_BYTES =
  LOCAL_HEADER_SIZE_BYTES + DATA_DESCRIPTOR_SIZE_BYTES + CENTRAL_HEADER_SIZE_BYTES;

export interface ZipWriter {
  addEntry(path: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Completes the archive. The output stays open. */
  writeDirectory(): Promise<void>;
}

/** Writes uncompressed entries, since JPEG data does not deflate, and retains none of them. */
export function createZipWriter(output: Pick<SequentialWriter, 'appendBytes'>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await output.appendBytes(chunk);
    }
  }

  return {
    addEntry(path, content) {
      // On Hermes, crc-32 is several times faster than the CRC in fflate's `ZipPassThrough`.
      const file: ZipInputFile = {
        filename: path,
        size: content.length,
        crc: computeCrc32(content),
        compression: STORED_METHOD
      };
      zip.add(file);
      file.ondata?.(null, content, true);
      return flushChunks();
    },
    writeDirectory() {
      zip.end();
      return flushChunks();
    }
  };
}

/** Returns the exact size of the archive that `createZipWriter` makes. Paths must be ASCII. */
export function calculateZipSizeBytes(entries: { path: string; bytes: number }[]): number {
  return entries.reduce(
    (sum, { path, bytes }) => sum + ENTRY_OVERHEAD_BYTES + 2 * path.length + bytes,
    END_RECORD_SIZE_BYTES
  );
}
