import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openApp } from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  createProject,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

async function failImageDecoding(page: Page) {
  await page.evaluate(() => {
    window.createImageBitmap = () => Promise.reject(new Error('Injected decoding failure'));
  });
}

test('a shot that cannot be saved', async ({ page }) => {
  test.slow();
  await openApp(page);
  await createProject(page, 'Grandfather’s three-band valve radio from the attic');
  await clickButton(page, 'Photo capture');
  await getButton(page, 'Shutter').click({ trial: true });
  await failImageDecoding(page);
  await clickButton(page, 'Shutter');
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'capture/save-failure');

  await clickButton(page, 'OK');
  await clickButton(page, 'Close');
  await captureScreen(page, 'capture/unsaved-shot-card');

  await clickButton(page, /^1 unsaved photo/);
  await captureScreen(page, 'capture/unsaved-shot-sheet');

  await page.getByRole('img', { name: 'The new photo' }).dispatchEvent('error');
  await getVisibleText(page, 'The preview did not load').waitFor();
  await captureScreen(page, 'capture/unsaved-shot-preview-failure');
});
