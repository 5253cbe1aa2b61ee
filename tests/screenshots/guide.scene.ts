import { test } from '@tests/e2e/support/fixtures';
import {
  openApp,
  openAppWithSamples,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { clickButton, createProject, getVisibleText } from '@tests/e2e/support/user-actions';
import { addEvenMarkers, importVideo } from '@tests/e2e/video/review-actions';
import { generateTeardownVideo } from '@tests/e2e/video/teardown-video';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('following a teardown', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'guide/step');

  await clickButton(page, 'Step 6, to do');
  await clickButton(page, 'Pin 1');
  await captureScreen(page, 'guide/other-step-with-highlight');
  await clickButton(page, 'Back to step 3');

  await clickButton(page, 'Guide options');
  await captureScreen(page, 'guide/menu');
  await page.getByRole('menuitem', { name: 'Reset guide' }).click();
  await captureScreen(page, 'guide/reset-dialog');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Guide options');
  await page.getByRole('menuitem', { name: 'Change order' }).click();
  await captureScreen(page, 'guide/change-order-dialog');
  await clickButton(page, 'Cancel');

  for (let stepNumber = 3; stepNumber <= 7; stepNumber += 1) {
    await clickButton(page, 'Done, next');
  }
  await captureScreen(page, 'guide/finished-with-unchecked-parts');

  await clickButton(page, 'Reset guide');
  await captureScreen(page, 'guide/start-second-run');
});

test('following a build', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Six-key keypad');
  await clickButton(page, 'Follow guide');
  await captureScreen(page, 'guide/start');

  await clickButton(page, 'Start');
  await captureScreen(page, 'guide/first-step');

  for (let stepNumber = 1; stepNumber <= 6; stepNumber += 1) {
    await clickButton(page, 'Done, next');
  }
  await captureScreen(page, 'guide/finished');
});

test('following portrait photos, without text and with long text', async ({ page }) => {
  const longText = 'Spring washer from the left side of the rear brake calliper';
  await openApp(page);
  await createProject(page, 'Grandfather’s three-band valve radio from the attic');
  await clickButton(page, 'Photo capture');
  for (const stateNumber of [1, 2]) {
    await clickButton(page, 'Shutter');
    await getVisibleText(page, `Saved as state ${stateNumber}`).waitFor();
  }
  await clickButton(page, 'Close');
  await clickButton(page, 'Follow guide');
  await captureScreen(page, 'guide/start-without-parts');

  await clickButton(page, 'Start');
  await clickButton(page, 'Done, next');
  await captureScreen(page, 'guide/step-without-text');

  await clickButton(page, 'Guide options');
  await page.getByRole('menuitem', { name: 'Edit state' }).click();
  await page.getByRole('textbox', { name: 'Change note' }).fill(`${longText}. `.repeat(2));
  await clickButton(page, 'Add part');
  await page.getByRole('textbox', { name: 'Part name' }).fill(longText);
  await page.getByRole('textbox', { name: 'Part note' }).fill(longText);
  await clickButton(page, 'Done with part');
  await page.getByLabel(/back$/i).last().click();
  await captureScreen(page, 'guide/step-with-long-text');

  await clickButton(page, 'Done, next');
  await captureScreen(page, 'guide/finished-portrait');

  await clickButton(page, 'Reset guide');
  await clickButton(page, 'Start');
  for (let deletedCount = 0; deletedCount < 2; deletedCount += 1) {
    await clickButton(page, 'Guide options');
    await page.getByRole('menuitem', { name: 'Edit state' }).click();
    await clickButton(page, 'State options');
    await page.getByRole('menuitem', { name: 'Delete state' }).click();
    await clickButton(page, 'Delete state');
  }
  await getVisibleText(page, 'No steps yet').waitFor();
  await captureScreen(page, 'guide/empty');
});

test('following the frames of a video', async ({ browser, page }) => {
  const video = await generateTeardownVideo(browser, { stateCount: 2, secondsPerState: 3 });
  await openApp(page);
  await createProject(page, 'Kitchen radio');
  await importVideo(page, video);
  await addEvenMarkers(page, 2);
  for (const name of ['Extract 2 states', 'Follow guide', 'Start', 'Done, next']) {
    await clickButton(page, name);
  }
  await captureScreen(page, 'guide/step-from-video');
});

test('overlay camera', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Overlay');
  await captureScreen(page, 'guide/overlay');

  await clickButton(page, 'Turn photo');
  await captureScreen(page, 'guide/overlay-turned');

  await clickButton(page, 'Shutter');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'guide/overlay-shot');
  await clickButton(page, /^Tray/);
  await getVisibleText(page, 'Saved as Tray').waitFor();
  await clickButton(page, 'Close');

  await updatePreviewSettings(page, { isCameraDenied: true });
  await clickButton(page, 'Overlay');
  await captureScreen(page, 'guide/overlay-denied');
});
