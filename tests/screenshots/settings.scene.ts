import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import { clickButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('settings, about and licences', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings/settings');

  await updatePreviewSettings(page, { isMicrophoneDenied: true });
  await page.getByRole('switch', { name: 'Record audio by default' }).click();
  await captureScreen(page, 'settings/microphone-denied');
  await clickButton(page, 'Not now');

  await clickButton(page, 'About / safety notice');
  await captureScreen(page, 'settings/about');

  await clickButton(page, 'Open-source licences');
  await captureScreen(page, 'settings/licenses');

  await page.getByRole('button', { name: /MIT/ }).first().click();
  await captureScreen(page, 'settings/license-text');
});
