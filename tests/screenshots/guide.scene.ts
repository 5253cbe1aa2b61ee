import { test } from '@tests/e2e/support/fixtures';
import { openApp, openAppWithSamples } from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  clickHeaderBack,
  clickMenuItem,
  createProject,
  fillField,
  getVisibleText
} from '@tests/e2e/support/user-actions';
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
  await clickMenuItem(page, 'Reset guide');
  await captureScreen(page, 'guide/reset-dialog');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Guide options');
  await clickMenuItem(page, 'Change order');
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
  await clickMenuItem(page, 'Edit state');
  await fillField(page, 'Change note', `${longText}. `.repeat(2));
  await clickButton(page, 'Add part');
  await fillField(page, 'Part name', longText);
  await fillField(page, 'Part note', longText);
  await clickButton(page, 'Done with part');
  await clickHeaderBack(page);
  await captureScreen(page, 'guide/step-with-long-text');

  await clickButton(page, 'Done, next');
  await captureScreen(page, 'guide/finished-portrait');

  await clickButton(page, 'Reset guide');
  await clickButton(page, 'Start');
  for (let deletedCount = 0; deletedCount < 2; deletedCount += 1) {
    await clickButton(page, 'Guide options');
    await clickMenuItem(page, 'Edit state');
    await clickButton(page, 'State options');
    await clickMenuItem(page, 'Delete state');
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

  await clickButton(page, 'Guide options');
  await clickMenuItem(page, 'Edit state');
  await captureScreen(page, 'states/editor-from-video');
});
