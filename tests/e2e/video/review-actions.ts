import type { Page } from '@playwright/test';

import { pickFiles } from '@tests/e2e/support/preview-actions';
import { getButton } from '@tests/e2e/support/user-actions';

import type { VideoFile } from './teardown-video';

/** Starts on a project and ends on the review of `video`. */
export async function importVideo(page: Page, video: VideoFile | string) {
  await pickFiles(getButton(page, 'Import video'), video);
  await getButton(page, 'Add marker').waitFor();
}

/** `fraction` is 0 at the left edge of the timeline and 1 at its right edge. */
export async function dragTimelineTo(page: Page, fraction: number) {
  const { x, y, width, height } = (await page
    .getByRole('slider', { name: 'Timeline' })
    .boundingBox())!;
  await page.mouse.move(x + width * (fraction < 0.5 ? 0.75 : 0.25), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 3 });
  await page.mouse.up();
}

/** Adds `markerCount` markers, each in the middle of an equal part of the timeline. */
export async function addEvenMarkers(page: Page, markerCount: number) {
  for (let index = 0; index < markerCount; index++) {
    await dragTimelineTo(page, (index + 0.5) / markerCount);
    await getButton(page, 'Add marker').click();
  }
}
