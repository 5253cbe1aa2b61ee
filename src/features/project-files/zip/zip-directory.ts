import { strFromU8 } from 'fflate';

import { assertWithinLimit, ProjectFileError } from '@/features/project-files/project-file-error';
import { MAX_ENTRY_COUNT } from '@/features/project-files/project-file-format';
import { readEndRecord } from '@/features/project-files/zip/zip-end-record';
import {
  CENTRAL_HEADER_SIGNATURE,
  CENTRAL_HEADER_SIZE_BYTES
} from '@/features/project-files/zip/zip-format';
import {
  assertInRange,
  assertSignature,
  createDataView,
  readExactRange,
  readUint64
} from '@/features/project-files/zip/zip-range';
import type { RandomAccessReader } from '@/platform/services/files';

const ENCRYPTION_FLAG = 1;
/** An extra field is a list of blocks, each of which starts with its id and its data length. */
const BLOCK_HEADER_SIZE_BYTES = 4;
const ZIP64_BLOCK_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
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

/** Returns no bytes when `extraField` has no ZIP64 block. */
function findZip64Data(extraField: Uint8Array): Uint8Array {
  const view = createDataView(extraField);
  let offset = 0;
  while (offset + BLOCK_HEADER_SIZE_BYTES <= extraField.length) {
    const dataStart = offset + BLOCK_HEADER_SIZE_BYTES;
    const dataEnd = dataStart + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_BLOCK_ID) {
      return extraField.subarray(dataStart, dataEnd);
    }
    offset = dataEnd;
  }
  return new Uint8Array();
}

/** The ZIP64 block holds 8 bytes for each placeholder, in the order of these keys. */
function replaceZip64Placeholders(entry: ZipEntry, extraField: Uint8Array): void {
  const keys = ['sizeBytes', 'compressedSizeBytes', 'localHeaderOffset'] as const;
  keys
    .filter(key => entry[key] === ZIP64_PLACEHOLDER)
    .forEach((key, index) => {
      entry[key] = readUint64(createDataView(findZip64Data(extraField)), index * 8);
    });
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  assertInRange(0, CENTRAL_HEADER_SIZE_BYTES, bytes.length);
  const header = createDataView(bytes);
  assertSignature(header, CENTRAL_HEADER_SIGNATURE, 'A central directory header');
  const pathEnd = CENTRAL_HEADER_SIZE_BYTES + header.getUint16(28, true);
  const extraFieldEnd = pathEnd + header.getUint16(30, true);
  const commentLength = header.getUint16(32, true);
  const headerLength = extraFieldEnd + commentLength;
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
  replaceZip64Placeholders(entry, bytes.subarray(pathEnd, extraFieldEnd));
  return { entry, headerLength };
}

/** Lists the entries of the central directory without reading their content. */
export async function readZipDirectory(reader: RandomAccessReader): Promise<ZipEntry[]> {
  const { diskNumber, entryCount, directorySizeBytes, directoryOffset } =
    await readEndRecord(reader);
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
