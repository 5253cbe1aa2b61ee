import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from '@tests/e2e/support/fixtures';
import {
  openAppWithSamples,
  pickFiles,
  reloadApp,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { clickButton, getButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

/** Suspends the next task at its sixth checksum, so that its progress can be captured. */
async function suspendNextTask(page: Page) {
  await page.evaluate(() => {
    const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.digest = async (...parameters) => {
      callCount += 1;
      if (callCount === 6) {
        await new Promise(resolve => window.addEventListener('resume-task', resolve));
      }
      return computeDigest(...parameters);
    };
  });
}

async function resumeTask(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('resume-task')));
}

test('export and import', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await clickButton(page, 'Export');
  await captureScreen(page, 'project-files/export');

  await page.getByRole('radio', { name: 'Printable guide' }).click();
  await captureScreen(page, 'project-files/export-printable');

  await page.getByRole('radio', { name: 'Project file' }).click();
  await suspendNextTask(page);
  await clickButton(page, 'Share file');
  await captureScreen(page, 'project-files/export-progress');
  const [download] = await Promise.all([page.waitForEvent('download'), resumeTask(page)]);
  const buffer = readFileSync(await download.path());
  const file = { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };

  await reloadApp(page);
  const damagedBuffer = Buffer.from(buffer);
  damagedBuffer[1000] ^= 1;
  await pickFiles(getButton(page, 'Import file'), { ...file, buffer: damagedBuffer });
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'project-files/import-rejected');

  await suspendNextTask(page);
  await pickFiles(getButton(page, 'Choose another file'), file);
  await page.getByText('Checking the photos').waitFor();
  await captureScreen(page, 'project-files/import-checking');

  await resumeTask(page);
  await getButton(page, 'Confirm').waitFor();
  await captureScreen(page, 'project-files/import-summary');

  await updatePreviewSettings(page, { isStorageFull: true });
  await clickButton(page, 'Confirm');
  await captureScreen(page, 'project-files/import-storage-full');

  await clickButton(page, 'OK');
  await updatePreviewSettings(page, { isStorageFull: false });
  await suspendNextTask(page);
  await clickButton(page, 'Confirm');
  await captureScreen(page, 'project-files/import-progress');
});

test('export of a damaged photo', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await clickButton(page, 'Export');
  await page.evaluate(() => {
    crypto.subtle.digest = async () => new ArrayBuffer(32);
  });
  await clickButton(page, 'Share file');
  await page.getByText('A photo is damaged').waitFor();
  await captureScreen(page, 'project-files/export-damaged-photo');
});
