import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openApp, pressVolumeKey } from '@tests/e2e/support/preview-actions';
import { createProject, getButton } from '@tests/e2e/support/user-actions';

test('a recording with a pause and two markers gives two states', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Kitchen radio');

  await test.step('record and mark with a volume key', async () => {
    await getButton(page, 'Record session').click();
    await getButton(page, 'Record').click();
    await expect(getButton(page, 'Pause')).toBeEnabled();
    await pressVolumeKey(page, 'down');
    await expect(page.getByText('1 marker', { exact: true })).toBeVisible();
  });

  await test.step('a volume key adds no marker during a pause', async () => {
    await getButton(page, 'Pause').click();
    await expect(page.getByText('Paused, not recording')).toBeVisible();
    await pressVolumeKey(page, 'up');
    await expect(page.getByTestId('marker-tick')).toHaveCount(1);
  });

  await test.step('resume and mark with the button', async () => {
    await getButton(page, 'Resume').click();
    await expect(getButton(page, 'Pause')).toBeEnabled();
    await getButton(page, 'Mark').click();
    await expect(page.getByTestId('marker-tick')).toHaveCount(2);
  });

  await test.step('stop and extract', async () => {
    await getButton(page, 'Stop').click();
    await getButton(page, 'Extract 2 states').click();
    await expect(getButton(page, 'State 2')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('Unfinished video review')).toBeHidden();
  });
});
