import {
  createProjectFile,
  expectImportRejection,
  importProjectContent
} from '../project-file-fixtures';
import { convertToZip64 } from './zip64-fixture';

/** Offsets from the end of an archive whose last entry has only its size in a ZIP64 block. */
const OFFSETS_FROM_END = { blockId: 110, sizeHighBytes: 102, zip64Record: 98, entryCount: 66 };

let fileBytes: Uint8Array;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

function patchArchive(offsetFromEnd: number, value: number) {
  const bytes = convertToZip64(fileBytes, ['size']);
  bytes.writeUInt16LE(value, bytes.length - offsetFromEnd);

  return bytes;
}

it.each([
  [[]],
  [['size']],
  [['localOffset']],
  [['size', 'compressedSize', 'localOffset']]
] as const)('imports the same project when the ZIP64 blocks hold %j', async fieldNames => {
  const content = await importProjectContent(convertToZip64(fileBytes, fieldNames));

  expect(content).toEqual(await importProjectContent(fileBytes));
});

it('applies the size limit to all 64 bits', () =>
  expectImportRejection(patchArchive(OFFSETS_FROM_END.sizeHighBytes, 1), 'file-too-large'));

it('applies the entry limit to the ZIP64 end record', () =>
  expectImportRejection(patchArchive(OFFSETS_FROM_END.entryCount, 20_001), 'too-many-entries'));

it('rejects a placeholder without a ZIP64 block', () =>
  expectImportRejection(patchArchive(OFFSETS_FROM_END.blockId, 2), 'corrupt-zip'));

it('rejects a locator that points at no ZIP64 end record', () =>
  expectImportRejection(patchArchive(OFFSETS_FROM_END.zip64Record, 0), 'corrupt-zip'));
