import { ProjectFileError } from '@/features/project-files/project-file-error';
import type { RandomAccessReader } from '@/platform/services/files';

export function assertInRange(offset: number, length: number, sizeBytes: number): void {
  if (offset + length > sizeBytes) {
    throw new ProjectFileError(
      'corrupt-zip',
      `${length} bytes at offset ${offset} exceed the available ${sizeBytes} bytes`
    );
  }
}

export async function readExactRange(
  reader: RandomAccessReader,
  offset: number,
  length: number
): Promise<Uint8Array<ArrayBuffer>> {
  assertInRange(offset, length, reader.sizeBytes);
  const bytes = await reader.readRange(offset, length);
  // The file may have shrunk since it was opened.
  assertInRange(offset, length, offset + bytes.length);
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
