import { screen } from '@testing-library/react-native';

import { findPhoto } from '@/features/photos/photo.repository';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { createTestJpeg } from '@tests/support/test-images';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

function createImageFile(name: string, width = 48) {
  return { name, bytes: createTestJpeg({ width }) };
}

async function openProjectMenu(...files: { name: string; bytes: Uint8Array }[]) {
  const { services, projectId } = createProjectFixture();
  services.filePicker.queueSelection(...files);
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId });
  await pressButton('Project options');

  return app.services;
}

async function addPhotos() {
  await pressControl('menuitem', 'Add photos from files');
  await advanceTime(100);
}

it('appends the images in natural file-name order', async () => {
  const services = await openProjectMenu(
    createImageFile('IMG_10.jpg', 40),
    createImageFile('IMG_2 (1).jpg', 30),
    createImageFile('img_2.jpg', 20),
    createImageFile('IMG_1.jpg', 10)
  );

  await addPhotos();

  const widths = getStoredStates(services).map(
    state => findPhoto(services.store.database, state.primaryPhotoId)?.width
  );
  expect(widths).toEqual([10, 20, 30, 40]);
});

it('names an unreadable image and keeps the rest', async () => {
  const unreadableFile = { name: '2.jpg', bytes: new Uint8Array(9) };
  const services = await openProjectMenu(
    createImageFile('1.jpg'),
    unreadableFile,
    createImageFile('3.jpg')
  );

  await addPhotos();

  expect(screen.getByText(/2 photos added.*2\.jpg/s)).toBeOnTheScreen();
  expect(getStoredStates(services)).toHaveLength(2);
});

it('reports full storage and leaves no temporary copy', async () => {
  const services = await openProjectMenu(createImageFile('1.jpg'), createImageFile('2.jpg'));
  services.storage.fillBeforeCall(call => call.operation === 'encodeToFile');

  await addPhotos();

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(services.filePicker.temporaryCopies.size).toBe(0);
  expect(services.storage.listCachePaths()).toEqual([]);
});

it('reports no added photos when storage is full from the first file', async () => {
  const services = await openProjectMenu(createImageFile('1.jpg'));
  services.storage.setFreeSpace(0);

  await addPhotos();

  expect(screen.queryByText(/photos added/, { includeHiddenElements: true })).toBeNull();
});

it('keeps the photos that were added before Cancel', async () => {
  const services = await openProjectMenu(createImageFile('1.jpg'), createImageFile('2.jpg'));
  const { decodeImage } = services.images;
  jest.spyOn(services.images, 'decodeImage').mockImplementationOnce(async uri => {
    await new Promise(resolve => setTimeout(resolve, 2000));
    return decodeImage(uri);
  });
  await addPhotos();

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(getStoredStates(services)).toHaveLength(1);
  expectConsistentStorage(services);
});
