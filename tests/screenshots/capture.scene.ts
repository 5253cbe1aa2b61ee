import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import { clickButton, fillField, getButton, getVisibleText } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

async function selectSlot(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

/** Drops every one-second timeout, so that the countdown stays at its first value. */
async function suspendCountdown(page: Page) {
  await page.evaluate(() => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, args) => (args[1] === 1000 ? 0 : Reflect.apply(target, window, args))
    });
  });
}

test('photo capture', async ({ page }) => {
  test.slow();
  await openAppWithSamples(page);
  await clickButton(page, 'Six-key keypad');
  await clickButton(page, 'Photo capture');

  await test.step('first shot', async () => {
    await getButton(page, 'Shutter').click({ trial: true });
    await captureScreen(page, 'capture/ready');
    const resumeSave = await suspendTask(page, 'createImageBitmap');
    await clickButton(page, 'Shutter');
    await captureScreen(page, 'capture/saving');
    await resumeSave();
    await getButton(page, 'Discard').waitFor();
    await captureScreen(page, 'capture/slot-picker');
  });

  await test.step('note sheet', async () => {
    await clickButton(page, 'Note and parts');
    await fillField(page, 'Change note', 'Rubber feet last');
    await clickButton(page, 'Add bag label');
    await captureScreen(page, 'capture/note-sheet');
    await clickButton(page, 'Add part');
    await fillField(page, 'Part name', 'sc');
    await captureScreen(page, 'capture/note-sheet-part');
    await clickButton(page, 'Back to camera');
  });

  await test.step('slot dialogs', async () => {
    await selectSlot(page, 'Detail 1');
    await getVisibleText(page, 'Saved as detail 1 of state 6').waitFor();
    await clickButton(page, 'Shutter');
    await getVisibleText(page, 'Saved as state 7').waitFor();
    await selectSlot(page, 'Detail 1');
    await captureScreen(page, 'capture/slot-conflict');
    await clickButton(page, 'Use Detail 2');
    await clickButton(page, 'Discard');
    await captureScreen(page, 'capture/discard');
    await clickButton(page, 'Cancel');
  });

  await test.step('countdown', async () => {
    await suspendCountdown(page);
    await page.getByRole('switch', { name: 'Flash' }).click();
    await page.getByRole('switch', { name: '3-second timer' }).click();
    await clickButton(page, 'Shutter');
    await captureScreen(page, 'capture/countdown');
    await clickButton(page, 'Cancel timer');
    await page.getByRole('switch', { name: '3-second timer' }).click();
  });

  await test.step('failures', async () => {
    await updatePreviewSettings(page, { isStorageFull: true });
    await clickButton(page, 'Shutter');
    await getButton(page, 'OK').waitFor();
    await captureScreen(page, 'capture/storage-full');
    await clickButton(page, 'OK');

    // The test browser has no access to a webcam.
    await updatePreviewSettings(page, { isWebcamEnabled: true });
    await getButton(page, 'Try again').waitFor();
    await captureScreen(page, 'capture/camera-failure');

    await updatePreviewSettings(page, { isCameraDenied: true });
    await getButton(page, 'Open settings').waitFor();
    await captureScreen(page, 'capture/permission-denied');
  });
});
