import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { videoSources } from '@/db/schema/video-tables';
import { readProjectContent } from '@tests/features/project-files/project-content';
import { pickProjectFile, pressAndWait } from '@tests/features/project-files/project-file-actions';
import {
  corruptEntry,
  createFullProject,
  getPrimaryPhotoPath,
  listProjectTitles
} from '@tests/features/project-files/project-file-fixtures';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { renderApp } from '@tests/support/render-app';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { pressButton } from '@tests/support/user-actions';
import { createVideoDraft } from '@tests/support/video-factories';

/** Exports a project that has a video, and returns to the projects list. */
async function exportThroughApp() {
  const services = createTestAppServices();
  const project = createFullProject(services);
  createVideoDraft(services, project.id);
  const app = await renderApp(services);

  await pressButton('Desk radio');
  await pressButton('Export');
  await pressAndWait('Share file');
  await app.goBack();

  return { app, services, project, fileBytes: services.sharing.sharedFiles[0].bytes };
}

it('check 10: an export imported on the same device is a copy titled "… (2)" with identical photos and no video', async () => {
  const { app, services, project, fileBytes } = await exportThroughApp();

  await pickProjectFile(services, fileBytes);
  await pressAndWait('Confirm');

  const { projectId } = app.getRoute().params as { projectId: string };
  const videoRows = services.store.database.select().from(videoSources).all();
  const otherEntries = Object.keys(unzipSync(fileBytes)).filter(path => !path.endsWith('.jpg'));
  expect(screen.getByRole('heading', { name: 'Desk radio (2)' })).toBeOnTheScreen();
  expect(readProjectContent(services, projectId).states).toEqual(
    readProjectContent(services, project.id).states
  );
  expect(videoRows).toMatchObject([{ projectId: project.id }]);
  expect(otherEntries).toEqual(['manifest.json']);
});

it('check 11: an export with one photo byte changed is rejected with a checksum error and no project is added', async () => {
  const { services, fileBytes } = await exportThroughApp();

  await pickProjectFile(services, corruptEntry(fileBytes, getPrimaryPhotoPath(fileBytes, 1)));

  expect(screen.getByText(/A photo in state 2 does not match its checksum/)).toBeOnTheScreen();
  expect(screen.getByText('Nothing was added to your projects.')).toBeOnTheScreen();
  expect(listProjectTitles(services)).toEqual(['Desk radio']);
  expectConsistentStorage(services);
});
