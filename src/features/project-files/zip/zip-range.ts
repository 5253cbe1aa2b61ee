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

export async function readRecord(
  reader: RandomAccessReader,
  offset: number,
  length: number
): Promise<DataView> {
  return createDataView(await readExactRange(reader, offset, length));
}

/** Inexact above 2^53, which exceeds every limit. */
export function readUint64(record: DataView, offset: number): number {
  assertInRange(offset, 8, record.byteLength);
  return record.getUint32(offset, true) + record.getUint32(offset + 4, true) * 2 ** 32;
}

export function hasSignature(record: DataView, signature: number): boolean {
  return record.byteLength >= 4 && record.getUint32(0, true) === signature;
}

export function assertSignature(record: DataView, signature: number, recordName: string): void {
  if (!hasSignature(record, signature)) {
    throw new ProjectFileError('corrupt-zip', `${recordName} has no signature`);
  }
}
