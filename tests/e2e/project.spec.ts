import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, reloadApp } from '@tests/e2e/support/preview-actions';

const HANDLE_CENTER_X = 15;
const PRESS_DURATION_MS = 300;

test('a state dragged by its handle keeps its position after a reload', async ({ page }) => {
  const projectCard = page.getByRole('button', { name: 'Portable radio', exact: true });
  const rows = page.getByRole('button', { name: /^\d+\. / });
  await openAppWithSamples(page);
  await projectCard.click();
  const firstLabel = (await rows.first().getAttribute('aria-label'))!;
  const source = (await rows.first().boundingBox())!;
  const target = (await rows.nth(2).boundingBox())!;

  await page.mouse.move(source.x + HANDLE_CENTER_X, source.y + source.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(target.x + HANDLE_CENTER_X, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await page.getByText('Moved to position 3').waitFor();
  await reloadApp(page);
  await projectCard.click();

  await expect(rows.nth(2)).toHaveAccessibleName(firstLabel.replace('1.', '3.'));
});
