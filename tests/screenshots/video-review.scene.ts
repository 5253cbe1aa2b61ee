import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openApp, reloadApp, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import {
  clickHeaderBack,
  clickMenuItem,
  createProject,
  getButton
} from '@tests/e2e/support/user-actions';
import { addEvenMarkers, dragTimelineTo, importVideo } from '@tests/e2e/video/review-actions';
import { generateTeardownVideo, type VideoFile } from '@tests/e2e/video/teardown-video';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

async function captureAfterDecoding(page: Page, name: string) {
  const thumbnails = page.getByTestId('frame-thumbnail');
  await thumbnails.first().waitFor();
  await thumbnails
    .filter({ hasNot: page.locator('img') })
    .or(page.getByText('Comparing frames…'))
    .first()
    .waitFor({ state: 'detached', timeout: 60_000 });
  await captureScreen(page, `video/${name}`);
}

/** Blocks frame decoding, so that the task behind `buttonName` stays in progress for the capture. */
async function captureTask(page: Page, buttonName: string, name: string) {
  const resumeTask = await suspendTask(page, 'createImageBitmap');
  await getButton(page, buttonName).click();
  await captureScreen(page, `video/${name}`);
  await resumeTask();
}

async function openReview(page: Page, video: VideoFile) {
  await openApp(page);
  await createProject(page, 'Kitchen radio');
  await importVideo(page, video);
}

test('landscape video', async ({ browser, page }) => {
  await openReview(
    page,
    await generateTeardownVideo(browser, { width: 960, height: 540, stateCount: 6 })
  );
  await captureAfterDecoding(page, 'review-empty');

  await dragTimelineTo(page, 0.28);
  await getButton(page, 'Add marker').click();
  await captureAfterDecoding(page, 'review-first-marker');
  await captureTask(page, 'Suggest markers', 'review-scanning');
  await getButton(page, 'Accept all').waitFor({ timeout: 60_000 });
  await captureAfterDecoding(page, 'review-suggestions');

  await getButton(page, 'Accept all').click();
  await dragTimelineTo(page, 0.66);
  await captureAfterDecoding(page, 'review-markers');

  await getButton(page, 'Zoom timeline').click();
  await captureScreen(page, 'video/review-zoom-menu');
  await clickMenuItem(page, '10 seconds');
  await captureAfterDecoding(page, 'review-zoomed');

  await updatePreviewSettings(page, { isStorageFull: true });
  await getButton(page, 'Extract 6 states').click();
  await captureScreen(page, 'video/review-storage-full');
  await getButton(page, 'OK').click();
  await updatePreviewSettings(page, { isStorageFull: false });
  await captureTask(page, 'Extract 6 states', 'review-extracting');
});

test('extracted video', async ({ browser, page }) => {
  await openReview(page, await generateTeardownVideo(browser, { width: 960, height: 540 }));
  await page.getByRole('switch', { name: 'Sharpen frames' }).click();
  await addEvenMarkers(page, 4);
  await getButton(page, 'Extract 4 states').click();

  await getButton(page, 'Project options').click();
  await clickMenuItem(page, 'Source videos');
  await getButton(page, 'Review again').click();
  await captureAfterDecoding(page, 'review-again');
  await clickHeaderBack(page);
  await clickHeaderBack(page);

  await getButton(page, 'State 2').click();
  await getButton(page, 'Watch video').click();
  await getButton(page, 'Pause').click();
  await captureAfterDecoding(page, 'playback');

  await clickHeaderBack(page);
  await page.evaluate(async () => {
    const documents = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('documents');
    await documents.removeEntry('videos', { recursive: true });
  });
  await getButton(page, 'Watch video').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'video/missing');
  await getButton(page, 'Delete video').click();
  await captureScreen(page, 'video/delete-dialog');

  await reloadApp(page);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/settings-with-video');
});

test('hand-held portrait video', async ({ browser, page }) => {
  const script = { width: 540, height: 960, stateCount: 3, isHandHeld: true };
  await openReview(page, await generateTeardownVideo(browser, script));

  await getButton(page, 'Suggest markers').click();
  await page.getByText('No steady moments found').waitFor({ timeout: 60_000 });
  await captureAfterDecoding(page, 'review-hand-held');

  await getButton(page, 'Dismiss notice').click();
  await addEvenMarkers(page, 3);
  await captureAfterDecoding(page, 'review-portrait');

  await getButton(page, 'Enlarge video').click();
  await captureScreen(page, 'video/review-enlarged');

  await getButton(page, 'Show marker list').click();
  await getButton(page, 'Rotate video').click();
  await captureAfterDecoding(page, 'review-rotated');

  await getButton(page, 'Review options').click();
  await captureScreen(page, 'video/review-menu');
  await clickMenuItem(page, 'Discard review');
  await captureScreen(page, 'video/review-discard-dialog');

  await getButton(page, 'Cancel').click();
  await disableSnackbarTimeout(page);
  await getButton(page, 'Delete marker 3').click();
  await captureScreen(page, 'video/review-marker-deleted');
});
