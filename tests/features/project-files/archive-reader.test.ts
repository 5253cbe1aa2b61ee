import { strToU8, zipSync } from 'fflate';

import {
  corruptEntry,
  createProjectFile,
  editArchive,
  expectImportRejection,
  getPrimaryPhotoPath
} from './project-file-fixtures';

const MEBIBYTE = 1024 * 1024;
const CENTRAL_HEADER_SIZE_BYTES = 46;
const END_RECORD_SIZE_BYTES = 22;

/** The offset and length of each field within its record. */
const HEADER_FIELDS = {
  flags: [8, 2],
  method: [10, 2],
  compressedSize: [20, 4],
  size: [24, 4],
  localOffset: [42, 4]
};
const END_RECORD_FIELDS = {
  diskNumber: [4, 2],
  entryCount: [10, 2],
  directorySize: [12, 4],
  directoryOffset: [16, 4]
};

let fileBytes: Uint8Array;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

function patchCentralHeader(path: string, [offset, length]: number[], value: number) {
  const bytes = Buffer.from(fileBytes);
  bytes.writeUIntLE(value, bytes.lastIndexOf(path) - CENTRAL_HEADER_SIZE_BYTES + offset, length);

  return bytes;
}

it('rejects an empty file', () => expectImportRejection(new Uint8Array(), 'not-zip'));

it('rejects a text file', () => expectImportRejection(strToU8('Notes\n'.repeat(50)), 'not-zip'));

it('rejects a zip without entries', () => expectImportRejection(zipSync({}), 'manifest-missing'));

it('rejects a file without its last byte', () =>
  expectImportRejection(fileBytes.subarray(0, -1), 'truncated-zip'));

it.each([
  ['diskNumber', 1, 'unsupported-zip'],
  ['directoryOffset', 0xffffffff, 'corrupt-zip'],
  ['directoryOffset', 1_000_000, 'corrupt-zip'],
  ['directorySize', 50, 'corrupt-zip'],
  ['entryCount', 5, 'corrupt-zip'],
  ['entryCount', 20_001, 'too-many-entries']
] as const)('rejects an end record whose %s is %d as %s', async (field, value, code) => {
  const [offset, length] = END_RECORD_FIELDS[field];
  const bytes = Buffer.from(fileBytes);
  bytes.writeUIntLE(value, bytes.length - END_RECORD_SIZE_BYTES + offset, length);

  await expectImportRejection(bytes, code);
});

it.each([
  ['flags', 1, 'encrypted-zip'],
  ['method', 12, 'unsupported-zip'],
  ['size', 2_000_000_000, 'file-too-large'],
  ['size', 16 * MEBIBYTE + 1, 'manifest-too-large'],
  ['compressedSize', 1_000_000_000, 'corrupt-zip'],
  ['localOffset', 1, 'corrupt-zip']
] as const)('rejects a manifest entry whose %s field is %d as %s', (field, value, code) =>
  expectImportRejection(patchCentralHeader('manifest.json', HEADER_FIELDS[field], value), code)
);

it('rejects a manifest that fails its CRC', () =>
  expectImportRejection(corruptEntry(fileBytes, 'manifest.json'), 'manifest-checksum'));

it('names the state of a missing photo', async () => {
  const bytes = editArchive(
    fileBytes,
    entries => delete entries[getPrimaryPhotoPath(fileBytes, 1)]
  );

  await expectImportRejection(bytes, 'photo-missing', { statePosition: 1 });
});

it('names the state of a photo that fails its checksum', async () => {
  const bytes = corruptEntry(fileBytes, getPrimaryPhotoPath(fileBytes, 1));

  await expectImportRejection(bytes, 'photo-checksum', { statePosition: 1 });
});

it('rejects a photo entry over 16 MiB', async () => {
  const path = getPrimaryPhotoPath(fileBytes, 0);

  await expectImportRejection(
    patchCentralHeader(path, HEADER_FIELDS.size, 16 * MEBIBYTE + 1),
    'photo-too-large'
  );
});
