import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples } from '@tests/e2e/support/preview-actions';

test('a swipe slides the next step into view without completing one', async ({ page }) => {
  await openAppWithSamples(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page
    .getByRole('button', { name: 'Primary photo of step 3' })
    .hover({ position: { x: 280, y: 40 } });

  await page.mouse.down();
  await page.mouse.move(40, 200, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Primary photo of step 4' })).toBeInViewport({
    ratio: 0.99
  });
  await expect(page.getByRole('button', { name: 'Back to step 3' })).toBeVisible();
});
