import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, pickFiles } from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  createProject,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

async function addPhotos(page: Page, buffers: Buffer[]) {
  const files = buffers.map((buffer, index) => ({
    name: `IMG_204${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer
  }));
  await clickButton(page, 'Project options');
  await pickFiles(page.getByRole('menuitem', { name: 'Add photos from files' }), files);
}

test('add photos from files', async ({ page }) => {
  await openAppWithSamples(page);
  const jpeg = await page.locator('img').first().screenshot({ type: 'jpeg' });
  await createProject(page, 'Kitchen radio');

  const resumeImport = await suspendTask(page, 'createImageBitmap', 2);
  await addPhotos(page, [jpeg, jpeg, jpeg]);
  await getVisibleText(page, '33%').waitFor();
  await captureScreen(page, 'photo-import/progress');

  await disableSnackbarTimeout(page);
  await resumeImport();
  await getVisibleText(page, '3 photos added').waitFor();
  await captureScreen(page, 'photo-import/added');

  await addPhotos(page, [Buffer.from('text'), jpeg, Buffer.from('text')]);
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'photo-import/unreadable-files');
});
