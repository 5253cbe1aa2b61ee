import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from '@tests/e2e/support/fixtures';
import { openSampleState } from '@tests/e2e/support/markup-actions';
import {
  openApp,
  openAppWithSamples,
  pickFiles,
  reloadApp,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  clickHeaderBack,
  createProject,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

/** Appends a 17 MB trailer to the next encoded photo, which then exceeds the limit for one photo. */
async function padNextPhoto(page: Page) {
  await page.evaluate(() => {
    const { blob } = Response.prototype;
    Response.prototype.blob = async function () {
      Response.prototype.blob = blob;
      return new Blob([await this.blob(), new Uint8Array(17_000_000)]);
    };
  });
}

test('export and import', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await clickButton(page, 'Export');
  await captureScreen(page, 'project-files/export');

  await page.getByRole('radio', { name: 'Printable guide' }).click();
  await captureScreen(page, 'project-files/export-printable');

  await page.getByRole('radio', { name: 'Project file' }).click();
  const resumeExport = await suspendTask(page, 'digest', 6);
  await clickButton(page, 'Share file');
  await getVisibleText(page, '38%').waitFor();
  await captureScreen(page, 'project-files/export-progress');
  const [download] = await Promise.all([page.waitForEvent('download'), resumeExport()]);
  const buffer = readFileSync(await download.path());
  const file = { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };

  await reloadApp(page);
  const damagedBuffer = Buffer.from(buffer);
  damagedBuffer[1000] ^= 1;
  await pickFiles(getButton(page, 'Import file'), { ...file, buffer: damagedBuffer });
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'project-files/import-rejected');

  const resumeValidation = await suspendTask(page, 'digest', 6);
  await pickFiles(getButton(page, 'Choose another file'), file);
  await page.getByText('Checking the photos').waitFor();
  await captureScreen(page, 'project-files/import-checking');

  await resumeValidation();
  await getButton(page, 'Confirm').waitFor();
  await captureScreen(page, 'project-files/import-summary');

  await updatePreviewSettings(page, { isStorageFull: true });
  await clickButton(page, 'Confirm');
  await captureScreen(page, 'project-files/import-storage-full');

  await clickButton(page, 'OK');
  await updatePreviewSettings(page, { isStorageFull: false });
  await suspendTask(page, 'digest', 6);
  await clickButton(page, 'Confirm');
  await getVisibleText(page, '38%').waitFor();
  await captureScreen(page, 'project-files/import-progress');
});

test('export of a project without states', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Desk lamp');
  await clickButton(page, 'Export');
  await captureScreen(page, 'project-files/export-empty');
});

test('export of a project with an unsaved photo', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Desk lamp');
  await clickButton(page, 'Photo capture');
  await getButton(page, 'Shutter').click({ trial: true });
  await page.evaluate(() => {
    window.createImageBitmap = () => Promise.reject(new Error('Injected decoding failure'));
  });
  await clickButton(page, 'Shutter');
  await clickButton(page, 'OK');
  await clickButton(page, 'Close');
  await clickButton(page, 'Export');
  await captureScreen(page, 'project-files/export-unsaved-photo');
});

test('export problems', async ({ page }) => {
  await openAppWithSamples(page);
  await openSampleState(page, 1);
  await padNextPhoto(page);
  await clickButton(page, 'Rotate');
  await clickHeaderBack(page);
  await page.getByText(/· \d\d(\.\d)? MB used/).waitFor();
  await clickButton(page, 'Export');
  await clickButton(page, 'Share file');
  await getButton(page, 'Use smaller photos').waitFor();
  await captureScreen(page, 'project-files/export-smaller-photos');

  await updatePreviewSettings(page, { isStorageFull: true });
  await clickButton(page, 'Use smaller photos');
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'project-files/export-storage-full');

  await clickButton(page, 'OK');
  await updatePreviewSettings(page, { isStorageFull: false });
  await page.evaluate(() => {
    crypto.subtle.digest = async () => new ArrayBuffer(32);
  });
  await clickButton(page, 'Share file');
  await clickButton(page, 'Use smaller photos');
  await page.getByText('A photo is damaged').waitFor();
  await captureScreen(page, 'project-files/export-damaged-photo');
});
