import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('settings, about and licences', async ({ page }) => {
  await openAppWithSamples(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await captureScreen(page, 'settings/settings');

  await updatePreviewSettings(page, { isMicrophoneDenied: true });
  await page.getByRole('switch', { name: 'Record audio by default' }).click();
  await captureScreen(page, 'settings/microphone-denied');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'About / safety notice' }).click();
  await captureScreen(page, 'settings/about');

  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await captureScreen(page, 'settings/licenses');

  await page.getByRole('button', { name: /MIT/ }).first().click();
  await captureScreen(page, 'settings/license-text');
});
