import { openCamera, VOLUME_TIMEOUT_MS } from '@tests/features/capture/open-camera';
import { createFakeVolume } from '@tests/support/fakes/fake-volume';
import { getStoredStates } from '@tests/support/project-fixture';
import { advanceTime, pressButton, typeText } from '@tests/support/user-actions';

it('takes one photo for a press that emits two events', async () => {
  const { app, services } = await openCamera({
    configureDevice: device => (device.volume = createFakeVolume('android'))
  });

  await app.pressVolumeKey('down');
  await advanceTime(VOLUME_TIMEOUT_MS);

  expect(getStoredStates(services)).toHaveLength(1);
});

it.each(['up', 'down'] as const)(
  'takes a photo with volume %s after a return from another app',
  async key => {
    const { app, services } = await openCamera();
    await app.setAppState('background');
    services.volume.level = key === 'up' ? 1 : 0;
    await app.setAppState('active');
    await advanceTime(VOLUME_TIMEOUT_MS);

    await app.pressVolumeKey(key);

    expect(getStoredStates(services)).toHaveLength(1);
  }
);

it('restores the volume and its indicator on leaving the screen', async () => {
  const { services } = await openCamera({ configureDevice: device => (device.volume.level = 1) });

  await pressButton('Close');

  expect(services.volume).toMatchObject({ level: 1, isIndicatorVisible: true });
});

it('takes no photo under the note sheet', async () => {
  const { app, services } = await openCamera({ states: 1 });
  await pressButton('Note and parts');

  await app.pressVolumeKey('up');

  expect(services.camera.pictureCount).toBe(0);
});

it('takes the second photo after a note is typed and closed', async () => {
  const { app, services } = await openCamera();
  await pressButton('Shutter');
  await pressButton('Note and parts');
  typeText('Change note', 'Back cover off');
  await pressButton('Back to camera');
  await advanceTime(VOLUME_TIMEOUT_MS);

  await app.pressVolumeKey('up');

  expect(getStoredStates(services).map(state => state.changeNote)).toEqual([
    'Back cover off',
    null
  ]);
});

it('saves a photo that is taken while the previous one is being saved', async () => {
  const { app, services } = await openCamera();
  const { decodeImage } = services.images;
  jest.spyOn(services.images, 'decodeImage').mockImplementationOnce(async uri => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return decodeImage(uri);
  });
  await pressButton('Shutter');

  await app.pressVolumeKey('up');
  await advanceTime(5000);

  expect(getStoredStates(services)).toHaveLength(2);
});
