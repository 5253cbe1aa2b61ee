import { act, screen } from '@testing-library/react-native';

import { getMarks } from '@/features/markup/markup.repository';
import { findPhoto } from '@/features/photos/photo.repository';
import { findProject } from '@/features/projects/project.repository';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createMark } from '@tests/support/factories';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { createTestPng } from '@tests/support/test-images';
import { pressButton, pressControl, selectMenuItem } from '@tests/support/user-actions';

async function replaceWithCamera() {
  await pressButton('Replace');
  await pressButton('Take photo');
  await pressButton('Shutter');
}

it('offers no Remove for the primary photo', async () => {
  await openStateEditor();

  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

it('shows a detail photo that was added with the camera', async () => {
  await openStateEditor();

  await pressButton('Add detail photo');
  await pressButton('Take photo');
  await pressButton('Shutter');

  expect(await screen.findByRole('tab', { name: 'Detail 1' })).toBeSelected();
});

it('fills a slot from a file', async () => {
  const { services } = await openStateEditor();
  services.filePicker.queueSelection({ name: 'tray.png', bytes: createTestPng() });

  await pressButton('Add Tray');
  await pressButton('Choose from files');

  expect(await screen.findByRole('tab', { name: 'Tray' })).toBeSelected();
});

it('keeps the photo when its replacement file is unreadable', async () => {
  const { services, state } = await openStateEditor();
  services.filePicker.queueSelection({ name: 'notes.jpg', bytes: new Uint8Array(9) });

  await pressButton('Replace');
  await pressButton('Choose from files');

  expect(screen.getByText(/notes\.jpg is damaged/)).toBeOnTheScreen();
  expect(getStoredStates(services)).toEqual([state]);
});

it('asks before replacing a marked photo', async () => {
  const { services, state } = await openStateEditor();
  act(() => void createMark(services, state.primaryPhotoId));

  await pressButton('Replace');

  expect(screen.getByText(/This photo and its 1 mark will be deleted/)).toBeOnTheScreen();
});

it('deletes the files of a replaced photo', async () => {
  const { services, state } = await openStateEditor();

  await replaceWithCamera();

  expect(findPhoto(services.store.database, state.primaryPhotoId)).toBeUndefined();
  expectConsistentStorage(services);
});

it('makes the replacement of the cover photo the cover', async () => {
  const { services, state } = await openStateEditor();
  await selectMenuItem('Photo options', 'Use as project cover');

  await replaceWithCamera();

  expect(findProject(services.store.database, state.projectId)?.coverPhotoId).toBe(
    getStoredStates(services)[0].primaryPhotoId
  );
});

it('removes a detail photo after confirmation', async () => {
  const { services } = await openStateEditor([{ slots: ['detail1'] }]);
  await pressControl('tab', 'Detail 1');

  await pressButton('Remove');
  await pressButton('Remove photo');

  expect(getStoredStates(services)[0].detail1PhotoId).toBeNull();
  expectConsistentStorage(services);
});

it('turns the marks with a rotated photo', async () => {
  const { services, state } = await openStateEditor([{ photoSize: { width: 48, height: 64 } }]);
  const { database } = services.store;
  const photoId = state.primaryPhotoId;
  act(() => void createMark(services, photoId, { x1: 0, y1: 0, x2: 0.5, y2: 0.25 }));

  await pressButton('Rotate');

  expect(findPhoto(database, photoId)).toMatchObject({ width: 64, height: 48 });
  expect(getMarks(database, photoId)).toMatchObject([{ x1: 1, y1: 0, x2: 0.75, y2: 0.5 }]);
});

it('stays open while a rotation is being saved', async () => {
  const { app, services } = await openStateEditor();
  jest.spyOn(services.images, 'decodeImage').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Rotate');

  await app.goBack();

  expect(app.getRoute().name).toBe('StateEditor');
});

it('swaps a detail photo with the primary photo', async () => {
  const { services, state } = await openStateEditor([{ slots: ['detail1'] }]);
  await pressControl('tab', 'Detail 1');

  await selectMenuItem('Photo options', 'Swap with primary');

  expect(getStoredStates(services)).toMatchObject([
    { primaryPhotoId: state.detail1PhotoId, detail1PhotoId: state.primaryPhotoId }
  ]);
});

it('makes a tray photo its own state', async () => {
  const { services, state } = await openStateEditor([{ slots: ['tray'] }]);
  await pressControl('tab', 'Tray');

  await selectMenuItem('Photo options', 'Make this its own state');

  expect(getStoredStates(services)).toMatchObject([
    { trayPhotoId: null },
    { primaryPhotoId: state.trayPhotoId }
  ]);
});
