import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { photos } from '@/db/schema/project-tables';
import { getStatePhotos } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import { openCamera } from '@tests/features/capture/open-camera';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createTestServices } from '@tests/support/create-test-services';
import { createProject } from '@tests/support/factories';
import { failCalls } from '@tests/support/fail-calls';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton } from '@tests/support/user-actions';

import { pressAndWait, suspendNextTask } from '../project-file-actions';
import { createFullProject } from '../project-file-fixtures';

const HOUR_MS = 60 * 60 * 1000;

async function openExportSheet(platform: 'android' | 'ios' = 'ios') {
  const services = createTestAppServices(createTestServices({ platform }));
  const project = createFullProject(services);
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId: project.id });
  await pressButton('Export');

  return { app, services, project };
}

/** Only the rows are large: 126 photos of 16 MB. */
async function shareProjectOverLimit() {
  const services = createTestAppServices();
  const project = createProject(services, { states: 126 });
  services.store.database.update(photos).set({ bytes: 16_000_000 }).run();
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId: project.id });
  await pressButton('Export');
  await pressAndWait('Share file');

  return services;
}

it('shows the steps, photos and size of the file', async () => {
  await openExportSheet();

  expect(screen.getByText(/2 steps · 5 photos · [\d.]+ kB/)).toBeOnTheScreen();
});

it('says that the file is not encrypted and has no videos', async () => {
  await openExportSheet();

  expect(screen.getByText(/This file is not encrypted/)).toBeOnTheScreen();
  expect(screen.getByText(/Videos and unfinished reviews are left out/)).toBeOnTheScreen();
});

it('says that an unsaved photo is left out', async () => {
  const { services } = await openCamera();
  failCalls(services, 'decodeImage');
  await pressButton('Shutter');
  await pressButton('OK');
  await pressButton('Close');
  await pressButton('Desk radio');

  await pressButton('Export');

  expect(screen.getByText(/1 unsaved photo will be left out/)).toBeOnTheScreen();
});

describe('at 200% text', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('shows the encryption warning before the formats', async () => {
    await openExportSheet();

    const [firstText] = screen.getAllByText(/not encrypted|^Project file$/);

    expect(firstText).toHaveTextContent(/This file is not encrypted/);
  });
});

it('shows when the last file was made after sharing it', async () => {
  await openExportSheet();

  await pressAndWait('Share file');

  expect(screen.getByText('Last export file made today')).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const { services } = await openExportSheet();
  const resumeTask = suspendNextTask(services);
  await pressAndWait('Share file');

  await pressButton('Cancel');
  await resumeTask();

  expect(services.sharing.sharedFiles).toEqual([]);
  expect(screen.getByRole('button', { name: 'Share file' })).toBeOnTheScreen();
});

it('saves the file to the device on Android', async () => {
  const { services } = await openExportSheet('android');

  await pressAndWait('Save to device');

  expect(services.sharing.savedFiles).toMatchObject([{ mimeType: 'application/vnd.putback+zip' }]);
  expect(screen.getByText('Project file saved')).toBeOnTheScreen();
});

it('does not report a save that the user cancelled', async () => {
  const { services } = await openExportSheet('android');
  services.sharing.isSaveCanceled = true;

  await pressAndWait('Save to device');

  expect(screen.queryByText('Project file saved')).toBeNull();
});

it('has no Save to device button on iOS', async () => {
  await openExportSheet('ios');

  expect(await screen.findByRole('button', { name: 'Share file' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to device' })).toBeNull();
});

it('names the state of a damaged photo', async () => {
  const { services, project } = await openExportSheet();
  const { primary } = getStatePhotos(services.store.database, project.states[1].id);
  services.storage.writeFile(resolveDocumentUri(services.files, primary!.path), new Uint8Array(9));

  await pressAndWait('Share file');

  expect(screen.getByText(/A photo in state 2, “Battery”, is damaged/)).toBeOnTheScreen();
});

it('says how much free space the file needs when storage is full', async () => {
  const { services } = await openExportSheet();
  services.storage.setFreeSpace(0);

  await pressAndWait('Share file');

  expect(screen.getByText(/more than [\d.]+ kB of free space/)).toBeOnTheScreen();
});

it('exports a project over 2 GB once the user accepts smaller photos', async () => {
  const services = await shareProjectOverLimit();

  await pressButton('Use smaller photos');
  await advanceTime(1000);

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

it('exports nothing when the user declines smaller photos', async () => {
  const services = await shareProjectOverLimit();

  await pressAndWait('Cancel');

  expect(services.storage.listCachePaths()).toEqual([]);
});

it.each([
  [23, ['exports/Desk%20radio.putback']],
  [25, []]
])('leaves in the cache, at a launch %d hours later, %j', async (hourCount, expectedPaths) => {
  const { app } = await openExportSheet();
  await pressAndWait('Share file');
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

  const { services } = await app.relaunch();

  expect(services.storage.listCachePaths()).toEqual(expectedPaths);
});
