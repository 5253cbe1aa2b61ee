import { expect } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openApp } from '@tests/e2e/support/preview-actions';
import { createProject, getButton } from '@tests/e2e/support/user-actions';
import { importVideo } from '@tests/e2e/video/review-actions';
import { generateTeardownVideo } from '@tests/e2e/video/teardown-video';

test('an unmarked video becomes a reassembly guide', async ({ browser, page }) => {
  const video = await generateTeardownVideo(browser, { stateCount: 4, secondsPerState: 7 });
  await openApp(page);
  await createProject(page, 'Kitchen radio');
  await importVideo(page, video);

  await test.step('accept one suggestion per state', async () => {
    await getButton(page, 'Suggest markers').click();
    await expect(page.getByText('4 suggestions')).toBeVisible({ timeout: 60_000 });
    await getButton(page, 'Accept all').click();
  });

  await test.step('extract the states', async () => {
    await getButton(page, 'Extract 4 states').click();
    await expect(getButton(page, 'State 4')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('the guide starts at the last state of the video', async () => {
    await getButton(page, 'Follow guide').click();
    await getButton(page, 'Start').click();
    await getButton(page, 'Watch video').click();
    await expect(page.getByRole('slider', { name: 'Timeline' })).toHaveAttribute(
      'aria-valuetext',
      /^0:2[3-7] of 0:28$/,
      { timeout: 10_000 }
    );
  });
});
