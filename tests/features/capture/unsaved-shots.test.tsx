import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { Image } from 'expo-image';

import { runStartupTasks } from '@/app/use-startup-tasks';
import { runStartupCleanup } from '@/db/startup-cleanup';
import { deleteProjectWithShots } from '@/features/capture/pending-shot.service';
import { openCamera } from '@tests/features/capture/open-camera';
import { listPhotoWidths } from '@tests/features/capture/shot-fixture';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { failCalls } from '@tests/support/fail-calls';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { createTestJpeg } from '@tests/support/test-images';
import { advanceTime, pressButton, selectMenuItem } from '@tests/support/user-actions';

const CARD_NAME = /1 unsaved photo/;

describe('a Photo capture shot whose save fails', () => {
  async function failShot() {
    const camera = await openCamera();
    failCalls(camera.services, 'decodeImage');
    await pressButton('Shutter');
    expect(screen.getByText('This photo is not saved yet')).toBeOnTheScreen();
    await pressButton('OK');
    await pressButton('Close');

    return camera;
  }

  it('can be saved as a new state later', async () => {
    const { services } = await failShot();
    await pressButton(CARD_NAME);

    await pressButton('Save as a new state');

    expect(getStoredStates(services)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
  });

  it('can be saved after its preview fails to load', async () => {
    const { services } = await failShot();
    await pressButton(CARD_NAME);
    act(() => screen.UNSAFE_getByType(Image).props.onError());
    expect(screen.getByText('The preview did not load')).toBeOnTheScreen();

    await pressButton('Save as a new state');

    expect(getStoredStates(services)).toHaveLength(1);
  });

  it('is named by the dialog that deletes its project', async () => {
    await failShot();
    await pressButton('Desk radio');

    await selectMenuItem('Project options', 'Delete project');

    expect(screen.getByText(/along with 1 unsaved photo/)).toBeOnTheScreen();
  });

  it('is not offered in another project', async () => {
    const { app, services } = await failShot();
    const otherProject = await act(async () => createProject(services, { title: 'Keypad' }));

    await app.openScreen('Project', { projectId: otherProject.id });

    expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
  });

  it('is not offered after its project is deleted', async () => {
    const { services } = await failShot();
    await pressButton('Desk radio');
    act(() => createProject(services, { title: 'Keypad' }));
    await selectMenuItem('Project options', 'Delete project');

    await pressButton('Delete project');

    await screen.findByRole('button', { name: 'Keypad' });
    expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
  });
});

it('opens the next unsaved shot after the first is kept', async () => {
  const { services } = await openCamera();
  for (const width of [10, 20]) {
    services.camera.queuedPictures.push(createTestJpeg({ width }));
    failCalls(services, 'decodeImage');
    await pressButton('Shutter');
    await pressButton('OK');
  }
  await pressButton('Close');
  await pressButton(/2 unsaved photos/);
  await pressButton('Close');

  await pressButton(/2 unsaved photos/);
  await pressButton('Save as a new state');

  expect(listPhotoWidths(services)).toEqual([20]);
});

it('reports no failure for a shot whose project is deleted during its save', async () => {
  const { services } = await openCamera({ states: 1 });
  const [{ projectId }] = getStoredStates(services);
  jest.spyOn(services.crypto, 'computeSha256').mockReturnValueOnce(delay(1000).then(() => ''));
  await pressButton('Shutter');

  await act(() => deleteProjectWithShots(services, projectId));
  await advanceTime(1000);

  expect(screen.queryByText('This photo is not saved yet')).toBeNull();
});

it.each([
  ['before', runStartupCleanup],
  ['after', runStartupTasks]
])(
  'reports no failure for a save that ends %s a restarted activity recovers its shot',
  async (_, runStartup) => {
    const { services } = await openCamera();
    jest.spyOn(services.crypto, 'computeSha256').mockReturnValueOnce(delay(1000).then(() => ''));
    await pressButton('Shutter');

    await act(() => runStartup(createTestAppServices(services)));
    await advanceTime(1000);

    expect(screen.queryByText('This photo is not saved yet')).toBeNull();
  }
);

it('replaces a photo with a slot camera shot after a kill only once the user confirms', async () => {
  const { app, state } = await openStateEditor();
  jest.spyOn(app.services.images, 'decodeImage').mockReturnValue(new Promise(() => undefined));
  await pressButton('Replace');
  await pressButton('Take photo');
  await pressButton('Shutter');
  const { services } = await app.relaunch();
  await pressButton(CARD_NAME);
  await pressButton(/Primary/);
  expect(getStoredStates(services)[0].primaryPhotoId).toBe(state.primaryPhotoId);

  await pressButton('Replace');

  expect(getStoredStates(services)[0].primaryPhotoId).not.toBe(state.primaryPhotoId);
  expectConsistentStorage(services);
});
