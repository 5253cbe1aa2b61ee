import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import {
  openApp,
  simulateAppSwitch,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { createProject, getButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

/** Makes every later recording fail in `methodName`. */
async function injectRecorderFailure(page: Page, methodName: 'start' | 'stop') {
  await page.evaluate(name => {
    MediaRecorder.prototype[name] = function () {
      const error = new Error(`Injected ${name} failure`);
      this.dispatchEvent(new ErrorEvent('error', { error }));
    };
  }, methodName);
}

async function deleteOldestVideoFile(page: Page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const videos = await (await root.getDirectoryHandle('documents')).getDirectoryHandle('videos');
    const files: File[] = [];
    for await (const name of videos.keys()) {
      files.push(await (await videos.getFileHandle(name)).getFile());
    }
    files.sort((first, second) => first.lastModified - second.lastModified);
    await videos.removeEntry(files[0].name);
  });
}

/** Records for longer than the start latency limit, adds one marker and ends the segment. */
async function recordFirstSegment(page: Page) {
  await getButton(page, 'Record session').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Pause').click({ trial: true });
  await getButton(page, 'Mark').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /00:0[0-3]/ })
    .waitFor();
  await simulateAppSwitch(page);
  await getButton(page, 'Resume').click({ trial: true });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Kitchen radio');
});

test('camera that fails to start', async ({ page }) => {
  // The test browser has no access to a webcam.
  await updatePreviewSettings(page, { isWebcamEnabled: true });
  await getButton(page, 'Record session').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recording/camera-failure');

  await updatePreviewSettings(page, { isWebcamEnabled: false });
  await getButton(page, 'Try again').click();
  await injectRecorderFailure(page, 'start');
  await getButton(page, 'Record').click();
  await page.getByText('The recording did not start').waitFor();
  await captureScreen(page, 'recording/start-failure');
});

test('camera that fails to resume', async ({ page }) => {
  await recordFirstSegment(page);
  await injectRecorderFailure(page, 'start');
  await getButton(page, 'Resume').click();
  await page.getByText('The camera did not start again').waitFor();
  await captureScreen(page, 'recording/resume-failure');
});

test('camera that fails to stop', async ({ page }) => {
  await injectRecorderFailure(page, 'stop');
  await recordFirstSegment(page);
  await page.getByText('The camera stopped by itself').waitFor();
  await captureScreen(page, 'recording/stop-failure');

  await getButton(page, 'Stop').click();
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'recording/stop-failure-dialog');
});

test('review of a video with a missing segment', async ({ page }) => {
  await recordFirstSegment(page);
  await getButton(page, 'Resume').click();
  await getButton(page, 'Pause').click({ trial: true });
  await getButton(page, 'Mark').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Stop and save').click();
  const draftCard = getButton(page, /^Resume unfinished/);
  // The card reads the first segment until it has a poster.
  await draftCard.locator('img').waitFor();
  await deleteOldestVideoFile(page);
  await draftCard.click();
  await page.getByText('This part of the video is missing').waitFor();
  await captureScreen(page, 'video/review-missing-segment');

  await getButton(page, 'Extract 2 states').click();
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'video/review-unreadable-frame');
});
