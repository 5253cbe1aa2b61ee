import { createStateFromPhoto } from '@/features/states/state-photo.service';
import { getStatePhotos } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import { createProjectFixture } from '@tests/support/project-fixture';
import { listMediaPaths } from '@tests/support/storage-consistency';
import { createTestJpeg, inspectImage, UPRIGHT_CORNER_COLORS } from '@tests/support/test-images';

async function storePhoto(bytes: Uint8Array, fixture = createProjectFixture()) {
  const { services, database, projectId } = fixture;
  const { files } = services;
  const sourceUri = `${files.cacheDirectoryUri}source.jpg`;
  await files.writeBytes(sourceUri, bytes);
  const stateId = await createStateFromPhoto(services, { projectId, sourceUri });
  const { path, thumbnailPath } = getStatePhotos(database, stateId).primary!;

  return {
    image: inspectImage(await files.readBytes(resolveDocumentUri(files, path))),
    thumbnail: inspectImage(await files.readBytes(resolveDocumentUri(files, thumbnailPath)))
  };
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'stores a photo in EXIF orientation %i upright and without metadata',
  async exifOrientation => {
    const { image } = await storePhoto(createTestJpeg({ width: 48, height: 64, exifOrientation }));

    expect(image).toEqual({
      width: 48,
      height: 64,
      cornerColors: UPRIGHT_CORNER_COLORS,
      hasExif: false
    });
  }
);

it('limits the long edge of a photo to 4,096 px', async () => {
  const { image } = await storePhoto(createTestJpeg({ width: 8192, height: 128 }));

  expect(image).toMatchObject({ width: 4096, height: 64 });
});

it('limits the long edge of a thumbnail to 640 px', async () => {
  const { thumbnail } = await storePhoto(createTestJpeg({ width: 128, height: 1280 }));

  expect(thumbnail).toMatchObject({ width: 64, height: 640 });
});

it('stores nothing when the encoder truncates the file without an error', async () => {
  const fixture = createProjectFixture();
  const { storage } = fixture.services;
  storage.addCallListener(({ operation, target }) => {
    if (operation === 'readBytes') {
      storage.writeFile(target, storage.getFile(target).bytes.slice(0, -10));
    }
  });

  await expect(storePhoto(createTestJpeg(), fixture)).rejects.toThrow('no JPEG end marker');

  expect(listMediaPaths(fixture.services)).toEqual([]);
});
