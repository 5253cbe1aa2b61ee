import { test } from '@tests/e2e/support/fixtures';
import { openSampleState } from '@tests/e2e/support/markup-actions';
import { openAppWithSamples } from '@tests/e2e/support/preview-actions';
import { clickButton, clickMenuItem, getButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('state editor', async ({ page }) => {
  test.slow();
  await openAppWithSamples(page);
  await openSampleState(page, 5);
  await getButton(page, 'Markup').waitFor();
  await captureScreen(page, 'states/editor');

  await test.step('photo actions', async () => {
    await page.getByRole('tab', { name: 'Detail 1' }).click();
    await captureScreen(page, 'states/editor-detail');
    await clickButton(page, 'Photo options');
    await captureScreen(page, 'states/photo-menu');
    await page.keyboard.press('Escape');
    await clickButton(page, 'Add detail photo');
    await captureScreen(page, 'states/detail-limit');
    await clickButton(page, 'OK');
    await clickButton(page, 'Remove');
    await captureScreen(page, 'states/remove-photo');
    await clickButton(page, 'Cancel');
  });

  await test.step('state actions', async () => {
    await clickButton(page, 'State options');
    await captureScreen(page, 'states/state-menu');
    await clickMenuItem(page, 'Move parts to previous state');
    await captureScreen(page, 'states/move-parts');
    await clickButton(page, 'Cancel');
  });

  await test.step('replacement with a portrait photo', async () => {
    await page.getByRole('tab', { name: 'Primary' }).click();
    await clickButton(page, 'Replace');
    await captureScreen(page, 'states/replace-photo');
    await clickButton(page, 'Take photo');
    await getButton(page, 'Shutter').click({ trial: true });
    await captureScreen(page, 'states/slot-capture');
    await clickButton(page, 'Shutter');
    await getButton(page, 'Markup').waitFor();
    await captureScreen(page, 'states/editor-portrait');
  });
});
