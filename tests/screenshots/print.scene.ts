import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples } from '@tests/e2e/support/preview-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('printable guide', async ({ page }) => {
  await openAppWithSamples(page);
  await page.getByRole('button', { name: 'Portable radio', exact: true }).click();
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('radio', { name: 'Printable guide' }).click();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
  await captureScreen(page, 'print/settings');
});
