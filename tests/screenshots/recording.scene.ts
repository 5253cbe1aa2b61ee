import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import {
  openApp,
  pickFiles,
  pressVolumeKey,
  reloadApp,
  simulateAppSwitch,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { clickMenuItem, createProject, getButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

const PROJECT_TITLE = 'Kitchen radio';

async function openSourceVideos(page: Page) {
  await getButton(page, 'Project options').click();
  await clickMenuItem(page, 'Source videos');
}

test('record session, drafts and source videos', async ({ page }) => {
  await openApp(page);
  await createProject(page, PROJECT_TITLE);
  await getButton(page, 'Record session').click();
  await page.getByText(/Room for about/).waitFor();
  await captureScreen(page, 'recording/idle');

  await getButton(page, 'Record').click();
  for (let markerIndex = 0; markerIndex < 3; markerIndex += 1) {
    await pressVolumeKey(page, 'down');
  }
  await captureScreen(page, 'recording/recording');

  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').click({ trial: true });
  await captureScreen(page, 'recording/paused');

  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').click({ trial: true });
  await simulateAppSwitch(page);
  await getButton(page, 'Resume').click({ trial: true });
  await captureScreen(page, 'recording/interrupted');

  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'recording/leave-dialog');

  const resumeFileWrites = await suspendTask(page, 'createWritable');
  await getButton(page, 'Stop and save').click();
  await captureScreen(page, 'recording/saving');
  await resumeFileWrites();

  await getButton(page, 'Record session').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Pause').click();
  await reloadApp(page);
  await getButton(page, PROJECT_TITLE).click();
  await page.getByText('This recording won’t play').waitFor();
  await getButton(page, /^Resume unfinished/)
    .locator('img')
    .waitFor();
  await captureScreen(page, 'recording/draft-cards');

  await openSourceVideos(page);
  await captureScreen(page, 'recording/source-videos');

  await getButton(page, 'Delete: This recording won’t play').click();
  await captureScreen(page, 'recording/delete-unplayable');

  await getButton(page, 'Delete recording').click();
  await captureScreen(page, 'recording/source-video');
});

test('denied permissions', async ({ page }) => {
  await openApp(page);
  await createProject(page, PROJECT_TITLE);
  await updatePreviewSettings(page, { isCameraDenied: true });
  await getButton(page, 'Record session').click();
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'recording/camera-denied');
  await getButton(page, 'Close').click();

  await updatePreviewSettings(page, { isCameraDenied: false, isMicrophoneDenied: true });
  await getButton(page, 'Record session').click();
  await disableSnackbarTimeout(page);
  await page.getByRole('switch', { name: 'Audio' }).click();
  await captureScreen(page, 'recording/microphone-denied');
});

test('recording and import failures', async ({ page }) => {
  await openApp(page);
  await createProject(page, PROJECT_TITLE);
  await getButton(page, 'Record session').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Pause').click();
  await simulateAppSwitch(page);
  await getButton(page, 'Resume').click({ trial: true });
  await updatePreviewSettings(page, { isStorageFull: true });
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'recording/low-storage');
  await getButton(page, 'OK').click();
  await captureScreen(page, 'recording/unsaved');

  await getButton(page, 'Record session').click();
  await captureScreen(page, 'recording/no-space');
  await getButton(page, 'Close').click();
  await updatePreviewSettings(page, { isStorageFull: false });

  await openSourceVideos(page);
  await getButton(page, /^Delete/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'recording/source-videos-empty');

  const resumeFileWrites = await suspendTask(page, 'createWritable');
  const file = { name: 'Radio teardown.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(2e6) };
  await pickFiles(getButton(page, 'Import video'), file);
  await captureScreen(page, 'recording/importing');
  await resumeFileWrites();
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'recording/not-a-video');
});

test('partly unplayable and unsaved recordings', async ({ page }) => {
  await openApp(page);
  await createProject(page, PROJECT_TITLE);
  await getButton(page, 'Record session').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Pause').click({ trial: true });
  await simulateAppSwitch(page);
  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').click();
  await reloadApp(page);
  await getButton(page, PROJECT_TITLE).click();
  await page.getByText('Part of a recording won’t play').waitFor();
  await captureScreen(page, 'recording/partly-unplayable');

  await page.evaluate(() => {
    FileSystemFileHandle.prototype.move = () => Promise.reject(new Error('Injected move failure'));
  });
  await getButton(page, 'Record session').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Pause').click();
  await getButton(page, 'Stop').click();
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'recording/unsaved-dialog');
});
