import { ProjectFileError } from '@/features/project-files/project-file-error';
import {
  END_RECORD_SIGNATURE,
  END_RECORD_SIZE_BYTES,
  LOCAL_HEADER_SIGNATURE,
  ZIP64_END_RECORD_SIGNATURE,
  ZIP64_END_RECORD_SIZE_BYTES,
  ZIP64_LOCATOR_SIGNATURE,
  ZIP64_LOCATOR_SIZE_BYTES
} from '@/features/project-files/zip/zip-format';
import {
  assertSignature,
  createDataView,
  hasSignature,
  readRecord,
  readUint64
} from '@/features/project-files/zip/zip-range';
import type { RandomAccessReader } from '@/platform/services/files';

const MAX_COMMENT_SIZE_BYTES = 0xffff;

interface EndRecord {
  diskNumber: number;
  entryCount: number;
  directorySizeBytes: number;
  directoryOffset: number;
}

/** The record is followed by a comment of unknown length, so it is searched for from the end. */
async function findEndRecordOffset(reader: RandomAccessReader): Promise<number> {
  const tailLength = Math.min(reader.sizeBytes, END_RECORD_SIZE_BYTES + MAX_COMMENT_SIZE_BYTES);
  const tailOffset = reader.sizeBytes - tailLength;
  const tail = await readRecord(reader, tailOffset, tailLength);

  for (let offset = tailLength - END_RECORD_SIZE_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      const commentLength = tail.getUint16(offset + 20, true);
      if (offset + END_RECORD_SIZE_BYTES + commentLength <= tailLength) {
        return tailOffset + offset;
      }
    }
  }
  const firstBytes = createDataView(await reader.readRange(0, 4));
  throw new ProjectFileError(
    hasSignature(firstBytes, LOCAL_HEADER_SIGNATURE) ? 'truncated-zip' : 'not-zip',
    `No end of central directory record in the last ${tailLength} bytes`
  );
}

async function readZip64EndRecord(reader: RandomAccessReader, offset: number): Promise<EndRecord> {
  const record = await readRecord(reader, offset, ZIP64_END_RECORD_SIZE_BYTES);
  assertSignature(record, ZIP64_END_RECORD_SIGNATURE, 'The ZIP64 end record');
  return {
    diskNumber: record.getUint32(16, true),
    entryCount: readUint64(record, 32),
    directorySizeBytes: readUint64(record, 40),
    directoryOffset: readUint64(record, 48)
  };
}

/** Reads the ZIP64 record instead when its locator precedes the end record. */
export async function readEndRecord(reader: RandomAccessReader): Promise<EndRecord> {
  const offset = await findEndRecordOffset(reader);
  const locatorOffset = Math.max(0, offset - ZIP64_LOCATOR_SIZE_BYTES);
  const locator = await readRecord(reader, locatorOffset, ZIP64_LOCATOR_SIZE_BYTES);
  if (hasSignature(locator, ZIP64_LOCATOR_SIGNATURE)) {
    return readZip64EndRecord(reader, readUint64(locator, 8));
  }

  const record = await readRecord(reader, offset, END_RECORD_SIZE_BYTES);
  return {
    diskNumber: record.getUint16(4, true),
    entryCount: record.getUint16(10, true),
    directorySizeBytes: record.getUint32(12, true),
    directoryOffset: record.getUint32(16, true)
  };
}
