import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, pickFiles, reloadApp } from '@tests/e2e/support/preview-actions';
import { clickButton, exportProjectFile, getButton } from '@tests/e2e/support/user-actions';

test('an exported project imports as a copy that survives a reload', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  const download = await exportProjectFile(page);
  const filePath = await download.path();
  expect(download.suggestedFilename()).toBe('Portable radio.putback');

  await reloadApp(page);
  await pickFiles(getButton(page, 'Import file'), filePath);
  await expect(page.getByText('2 of 7 steps done')).toBeVisible();
  await clickButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Portable radio (2)' })).toBeVisible();

  await reloadApp(page);
  await clickButton(page, 'Portable radio (2)');
  await expect(page.getByText('Teardown · 7 states')).toBeVisible();
});
