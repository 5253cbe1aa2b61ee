import { strFromU8 } from 'fflate';

import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import { MAX_ENTRY_COUNT } from '@/features/project-files/project-file-format';
import {
  CENTRAL_HEADER_SIGNATURE,
  CENTRAL_HEADER_SIZE_BYTES,
  END_RECORD_SIGNATURE,
  END_RECORD_SIZE_BYTES,
  LOCAL_HEADER_SIGNATURE
} from '@/features/project-files/zip/zip-format';
import {
  assertInRange,
  createDataView,
  readExactRange
} from '@/features/project-files/zip/zip-range';
import type { RandomAccessReader } from '@/platform/services/files';

const MAX_COMMENT_SIZE_BYTES = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTION_FLAG = 1;
/** The directory is read whole. This allows over 800 bytes for each of 20,000 entries. */
const MAX_DIRECTORY_SIZE_BYTES = 16 * 1024 * 1024;

export interface ZipEntry {
  /** One character per byte, so that names in any encoding stay distinct. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  /** Signed, as the crc-32 package returns it. */
  crc32: number;
  compressedSizeBytes: number;
  sizeBytes: number;
  localHeaderOffset: number;
}

function assertNotZip64(...fields: number[]): void {
  if (fields.includes(ZIP64_PLACEHOLDER)) {
    throw new ProjectFileError('unsupported-zip', 'A size or offset is stored as ZIP64');
  }
}

async function startsWithLocalHeader(reader: RandomAccessReader): Promise<boolean> {
  const bytes = await reader.readRange(0, 4);
  return bytes.length === 4 && createDataView(bytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
}

/** The record is followed by a comment of unknown length, so it is searched for from the end. */
async function readEndRecord(reader: RandomAccessReader): Promise<DataView> {
  const tailLength = Math.min(reader.sizeBytes, END_RECORD_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES);
  const tailOffset = reader.sizeBytes - tailLength;
  const tail = await readExactRange(reader, tailOffset, tailLength);
  const tailView = createDataView(tail);

  for (let offset = tailLength - END_RECORD_SIZE_BYTES; offset >= 0; offset--) {
    if (tailView.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      const commentLength = tailView.getUint16(offset + 20, true);
      if (offset + END_RECORD_SIZE_BYTES + commentLength <= tailLength) {
        return createDataView(tail.subarray(offset));
      }
    }
  }
  throw new ProjectFileError(
    (await startsWithLocalHeader(reader)) ? 'truncated-zip' : 'not-zip',
    `No end of central directory record in the last ${tailLength} bytes`
  );
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  assertInRange(0, CENTRAL_HEADER_SIZE_BYTES, bytes.length);
  const header = createDataView(bytes);
  if (header.getUint32(0, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new ProjectFileError('corrupt-zip', 'A central directory header has no signature');
  }
  const pathEnd = CENTRAL_HEADER_SIZE_BYTES + header.getUint16(28, true);
  const extraFieldLength = header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  const headerLength = pathEnd + extraFieldLength + commentLength;
  assertInRange(0, headerLength, bytes.length);

  const entry = {
    path: strFromU8(bytes.subarray(CENTRAL_HEADER_SIZE_BYTES, pathEnd), true),
    isEncrypted: (header.getUint16(8, true) & ENCRYPTION_FLAG) !== 0,
    compressionMethod: header.getUint16(10, true),
    crc32: header.getInt32(16, true),
    compressedSizeBytes: header.getUint32(20, true),
    sizeBytes: header.getUint32(24, true),
    localHeaderOffset: header.getUint32(42, true)
  };
  assertNotZip64(entry.compressedSizeBytes, entry.sizeBytes, entry.localHeaderOffset);
  return { entry, headerLength };
}

/** Lists the entries of the central directory without reading their content. */
export async function readZipDirectory(reader: RandomAccessReader): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(reader);
  const diskNumber = endRecord.getUint16(4, true);
  const entryCount = endRecord.getUint16(10, true);
  const directorySizeBytes = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);

  assertNotZip64(directorySizeBytes, directoryOffset);
  if (diskNumber !== 0) {
    throw new ProjectFileError('unsupported-zip', `The file is disk ${diskNumber} of a split zip`);
  }
  assertWithinLimit('too-many-entries', entryCount, MAX_ENTRY_COUNT);
  assertWithinLimit('corrupt-zip', directorySizeBytes, MAX_DIRECTORY_SIZE_BYTES);

  const directory = await readExactRange(reader, directoryOffset, directorySizeBytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const { entry, headerLength } = parseCentralHeader(directory.subarray(offset));
    entries.push(entry);
    offset += headerLength;
  }
  if (offset !== directorySizeBytes) {
    throw new ProjectFileError(
      'corrupt-zip',
      `${entryCount} entries occupy ${offset} of the directory's ${directorySizeBytes} bytes`
    );
  }
  return entries;
}
