import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import { REMOVAL_TIMEOUT_MS } from '@/navigation/use-defer-removal-while';
import { openCamera } from '@tests/features/capture/open-camera';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { createTestJpeg } from '@tests/support/test-images';
import { advanceTime, pressButton, pressControl, typeText } from '@tests/support/user-actions';

const PICTURE_DELAY_MS = 1000;

/** Both presses arrive before the next render. */
async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

async function openProject() {
  const { services, projectId } = createProjectFixture(1);
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId });

  return app;
}

describe('closing the camera during a shot', () => {
  async function closeDuringShot(pictureDelayMs = PICTURE_DELAY_MS) {
    const { app, services } = await openCamera();
    services.camera.queuedPictures.push(delay(pictureDelayMs).then(() => createTestJpeg()));
    await pressButton('Shutter');
    await pressButton('Close');

    return app;
  }

  it('keeps the camera mounted until the picture arrives', async () => {
    await closeDuringShot();

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  it('saves the picture and then leaves', async () => {
    const app = await closeDuringShot();

    await advanceTime(PICTURE_DELAY_MS);

    expect(getStoredStates(app.services)).toHaveLength(1);
    expect(app.getRoute().name).toBe('Projects');
  });

  it('leaves after a timeout when the camera does not respond', async () => {
    const app = await closeDuringShot(10 * REMOVAL_TIMEOUT_MS);

    await advanceTime(REMOVAL_TIMEOUT_MS);

    expect(app.getRoute().name).toBe('Projects');
  });
});

it('keeps the shots that were queued for saving when the app was killed', async () => {
  const { app, services } = await openCamera();
  jest.spyOn(services.images, 'decodeImage').mockReturnValue(new Promise(() => undefined));
  await pressButton('Shutter');
  await pressButton('Shutter');

  const nextApp = await app.relaunch();

  expect(getStoredStates(nextApp.services)).toHaveLength(2);
});

describe('a double tap', () => {
  it.each(['Photo capture', 'Record session', 'Follow guide', 'State 1'])(
    'on %s opens one screen',
    async buttonName => {
      const app = await openProject();

      await pressButtonTwice(buttonName);
      await app.goBack();

      expect(app.getRoute().name).toBe('Project');
    }
  );

  it('on Close closes one screen', async () => {
    const app = await openProject();
    await pressButton('Photo capture');

    await pressButtonTwice('Close');

    expect(app.getRoute().name).toBe('Project');
  });
});

it('saves text typed just before leaving on full storage', async () => {
  const { app, services } = await openStateEditor();
  services.storage.setFreeSpace(0);
  typeText('Change note', 'Spring under the lever');

  await app.goBack();

  expect(getStoredStates(services)).toMatchObject([{ changeNote: 'Spring under the lever' }]);
});

it('withdraws the Undo of a deleted part when its screen closes', async () => {
  const { app } = await openStateEditor([{ parts: [{ name: 'Screw' }] }]);
  await pressButton('Edit 1 × Screw');
  await pressButton('Delete part');

  await app.goBack();

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps both notes and says why when a slot change would exceed the note limit', async () => {
  const longNote = 'a'.repeat(MAX_NOTE_LENGTH);
  const { services } = await openCamera({ states: [{ changeNote: longNote }] });
  await pressButton('Shutter');
  await pressButton('Note and parts');
  typeText('Change note', 'Clip');
  await pressButton('Back to camera');

  await pressControl('radio', 'Detail 1');

  expect(screen.getByText('These notes are too long to join')).toBeOnTheScreen();
  expect(getStoredStates(services).map(state => state.changeNote)).toEqual([longNote, 'Clip']);
});
