import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openCamera } from '@tests/features/capture/open-camera';
import type { StorageCall } from '@tests/support/fakes/fake-storage';
import { getStoredStates } from '@tests/support/project-fixture';
import { listMediaPaths } from '@tests/support/storage-consistency';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

it('keeps the flash, torch and zoom between shots', async () => {
  const { services } = await openCamera();
  await pressControl('switch', 'Flash');
  await pressControl('switch', 'Torch');
  fireEvent(screen.getByLabelText('Zoom'), 'valueChange', 0.4);

  await pressButton('Shutter');

  expect(services.camera.viewProps).toMatchObject({
    isFlashEnabled: true,
    isTorchEnabled: true,
    zoom: 0.4
  });
});

it('zooms in on a pinch', async () => {
  const { services } = await openCamera();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewfinder-pinch'), [{ scale: 1 }, { scale: 2 }])
  );

  expect(services.camera.viewProps?.zoom).toBeCloseTo(0.2);
});

it('takes one photo for a double tap', async () => {
  const { services } = await openCamera();
  const shutter = screen.getByRole('button', { name: 'Shutter' });

  fireEvent.press(shutter);
  fireEvent.press(shutter);
  await advanceTime(100);

  expect(getStoredStates(services)).toHaveLength(1);
});

it('inserts consecutive shots in order from insertPosition', async () => {
  const states = [{ changeNote: 'A' }, { changeNote: 'B' }];
  const { services } = await openCamera({ states, insertPosition: 1 });
  await pressButton('Shutter');
  const firstShotId = getStoredStates(services)[1].id;

  await pressButton('Shutter');

  expect(getStoredStates(services)).toMatchObject([states[0], { id: firstShotId }, {}, states[1]]);
});

it('keeps the insertion point when a later state is deleted in the editor', async () => {
  const states = [{ changeNote: 'A' }, { changeNote: 'B' }, { changeNote: 'C' }];
  const { services } = await openCamera({ states, insertPosition: 1 });
  await pressButton('Edit state 1');
  await pressButton('Next state');
  await pressButton('State options');
  await pressControl('menuitem', 'Delete state');
  await pressButton('Delete state');

  await pressButton('Shutter');

  expect(getStoredStates(services).map(state => state.changeNote)).toEqual(['A', null, 'C']);
});

describe('timer', () => {
  async function startCountdown() {
    const camera = await openCamera();
    await pressControl('switch', '3-second timer');
    await camera.app.pressVolumeKey('down');

    return camera;
  }

  it('counts down before the shot', async () => {
    const { services } = await startCountdown();

    await advanceTime(2500);

    expect(screen.getByRole('timer')).toHaveTextContent('1');
    expect(services.camera.pictureCount).toBe(0);
  });

  it('takes the photo after 3 seconds', async () => {
    const { services } = await startCountdown();

    await advanceTime(3300);

    expect(getStoredStates(services)).toHaveLength(1);
  });

  it('takes no photo after Cancel timer', async () => {
    const { services } = await startCountdown();

    await pressButton('Cancel timer');
    await advanceTime(4000);

    expect(services.camera.pictureCount).toBe(0);
  });

  it('takes no photo after the app goes to the background', async () => {
    const { app, services } = await startCountdown();

    await app.setAppState('background');
    await app.setAppState('active');
    await advanceTime(4000);

    expect(services.camera.pictureCount).toBe(0);
  });
});

describe('unavailable camera', () => {
  function openDeniedCamera() {
    return openCamera({
      configureDevice: device => (device.permissions.statuses.camera = 'denied')
    });
  }

  it('opens the system settings when the permission is denied', async () => {
    const { services } = await openDeniedCamera();

    await pressButton('Open settings');

    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  it('starts the camera after the permission is granted in the system settings', async () => {
    const { app, services } = await openDeniedCamera();

    await app.setAppState('background');
    services.permissions.statuses.camera = 'granted';
    await app.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
  });

  it('stops the camera after the permission is revoked in the system settings', async () => {
    const { app, services } = await openCamera();

    await app.setAppState('background');
    services.permissions.statuses.camera = 'denied';
    await app.setAppState('active');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.camera.viewProps).toBeNull();
  });

  it('mounts the camera again on Try again', async () => {
    const { services } = await openCamera({
      configureDevice: device => (device.camera.mountError = new Error('Camera is in use'))
    });
    services.camera.mountError = null;

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
  });
});

it.each([
  ['camera write', (call: StorageCall) => call.operation === 'takePicture'],
  ['file write', (call: StorageCall) => call.operation === 'encodeToFile'],
  ['commit', (call: StorageCall) => call.target.startsWith('insert into "states"')]
])(
  'shows "Not enough storage" and leaves no row or file when storage fills at the %s',
  async (_, isTargetCall) => {
    const { services } = await openCamera();
    services.storage.fillBeforeCall(isTargetCall);

    await pressButton('Shutter');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(getStoredStates(services)).toEqual([]);
    expect([...listMediaPaths(services), ...services.storage.listCachePaths()]).toEqual([]);
  }
);
