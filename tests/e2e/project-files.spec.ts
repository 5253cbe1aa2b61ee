import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, pickFiles, reloadApp } from '@tests/e2e/support/preview-actions';

test('an exported project imports as a copy that survives a reload', async ({ page }) => {
  await openAppWithSamples(page);
  await page.getByRole('button', { name: 'Portable radio', exact: true }).click();
  await page.getByRole('button', { name: 'Export' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share file' }).click()
  ]);
  const filePath = await download.path();
  expect(download.suggestedFilename()).toBe('Portable radio.putback');

  await reloadApp(page);
  await pickFiles(page.getByRole('button', { name: 'Import file' }), filePath);
  await expect(page.getByText('2 of 7 steps done')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('heading', { name: 'Portable radio (2)' })).toBeVisible();

  await reloadApp(page);
  await page.getByRole('button', { name: 'Portable radio (2)', exact: true }).click();
  await expect(page.getByText('Teardown · 7 states')).toBeVisible();
});
