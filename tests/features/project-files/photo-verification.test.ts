import { createHash } from 'node:crypto';

import { createTestJpeg, createTestPng } from '@tests/support/test-images';

import {
  createProjectFile,
  editManifest,
  expectImportRejection,
  getPrimaryPhotoPath,
  importProjectContent,
  type ManifestJson
} from './project-file-fixtures';

let fileBytes: Uint8Array;

beforeAll(async () => {
  fileBytes = await createProjectFile();
});

/** Replaces the first state's 48×64 primary photo and gives it a matching checksum. */
function replacePhoto(content: Uint8Array, fields = {}) {
  const path = getPrimaryPhotoPath(fileBytes, 0);
  const sha256 = createHash('sha256').update(content).digest('hex');

  return editManifest(fileBytes, (manifest, entries) => {
    const photo = manifest.photos.find((candidate: ManifestJson) => candidate.path === path);
    Object.assign(photo, { sha256, bytes: content.length, ...fields });
    entries[path] = new Uint8Array(content);
  });
}

async function expectUnchangedImport(content: Uint8Array) {
  const { states } = await importProjectContent(replacePhoto(content));

  expect(states[0].primary).toMatchObject({
    width: 48,
    height: 64,
    base64: Buffer.from(content).toString('base64')
  });
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])('measures a photo after EXIF orientation %d', exifOrientation =>
  expectUnchangedImport(createTestJpeg({ exifOrientation }))
);

it('accepts a trailer after the end marker', () =>
  expectUnchangedImport(Buffer.concat([createTestJpeg(), Buffer.from('camera trailer')])));

it('accepts a JPEG whose first segment is the frame header', () => {
  const jpeg = Buffer.from(createTestJpeg());
  const headerStart = jpeg.indexOf(Buffer.from('ffc0', 'hex'));
  const headerEnd = headerStart + 2 + jpeg.readUInt16BE(headerStart + 2);
  const reorderedJpeg = Buffer.concat([
    jpeg.subarray(0, 2),
    jpeg.subarray(headerStart, headerEnd),
    jpeg.subarray(2, headerStart),
    jpeg.subarray(headerEnd)
  ]);

  return expectUnchangedImport(reorderedJpeg);
});

it('rejects a PNG', () => expectImportRejection(replacePhoto(createTestPng()), 'photo-invalid'));

it('rejects a JPEG without an end marker', () =>
  expectImportRejection(replacePhoto(createTestJpeg().subarray(0, -20)), 'photo-invalid'));

it('rejects a truncated JPEG whose metadata holds an end marker', async () => {
  const jpeg = createTestJpeg();
  const metadataSegment = Buffer.from('ffe10006ffd8ffd9', 'hex');
  const content = Buffer.concat([jpeg.subarray(0, 2), metadataSegment, jpeg.subarray(2, -20)]);

  await expectImportRejection(replacePhoto(content), 'photo-invalid');
});

it('rejects a JPEG that has a header and an end marker but no image data', async () => {
  const content = Buffer.from('ffd8ffc00011080040003003012200021101031101ffd9', 'hex');

  await expectImportRejection(replacePhoto(content), 'photo-invalid', { statePosition: 0 });
});

it.each([{ width: 47 }, { height: 65 }, { bytes: 1 }])(
  'rejects a photo wrongly stated as %j',
  fields => expectImportRejection(replacePhoto(createTestJpeg(), fields), 'photo-invalid')
);

it('rejects a photo over 4,096 px', async () => {
  const size = { width: 4097, height: 8 };

  await expectImportRejection(replacePhoto(createTestJpeg(size), size), 'photo-too-large');
});
