import { expect, type Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import {
  dragOnCanvas,
  openMarkupEditor,
  openSampleState,
  pinchOpenOnCanvas,
  tapCanvas
} from '@tests/e2e/support/markup-actions';
import { openAppWithSamples, reloadApp } from '@tests/e2e/support/preview-actions';

const UNMARKED_STATE_NUMBER = 7;

/** Reads the pixel that the page shows `x` and `y` pixels from the centre of the canvas. */
async function isPixelRed(page: Page, x: number, y: number) {
  const screenshot = await page.getByTestId('markup-editor-canvas').screenshot();
  const [red, green, blue] = await page.evaluate(
    async ({ base64, offsetX, offsetY }) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(image, -image.width / 2 - offsetX, -image.height / 2 - offsetY);

      return Array.from(context.getImageData(0, 0, 1, 1).data);
    },
    { base64: screenshot.toString('base64'), offsetX: x, offsetY: y }
  );

  return red > 200 && green < 80 && blue < 80;
}

async function expectMarkAt(page: Page, x: number, y: number) {
  await expect.poll(() => isPixelRed(page, x, y), `a mark at (${x}, ${y})`).toBe(true);
}

test('draws, moves and resizes each kind of mark, and shows it after a reload', async ({
  page
}) => {
  await openAppWithSamples(page);
  await openSampleState(page, UNMARKED_STATE_NUMBER);
  await openMarkupEditor(page);

  await dragOnCanvas(page, [-170, -110], [-70, -110]);
  await expectMarkAt(page, -120, -110);
  await dragOnCanvas(page, [-120, -110], [-120, -80]);
  await expectMarkAt(page, -120, -80);
  await dragOnCanvas(page, [-70, -80], [30, -80]);

  await page.getByRole('radio', { name: 'Circle' }).click();
  await dragOnCanvas(page, [-170, -20], [-110, 40]);
  await expectMarkAt(page, -161, 31);
  await dragOnCanvas(page, [-140, 10], [-120, 30]);
  await expectMarkAt(page, -141, 51);
  await dragOnCanvas(page, [-90, 60], [-30, 100]);

  await page.getByRole('radio', { name: 'Pin' }).click();
  await tapCanvas(page, [120, -40]);
  await expectMarkAt(page, 112, -40);
  await dragOnCanvas(page, [120, -40], [100, 40]);
  await expectMarkAt(page, 92, 40);
  await dragOnCanvas(page, [123, 63], [143, 83]);
  await expectMarkAt(page, 70, 40);

  await reloadApp(page);
  await openSampleState(page, UNMARKED_STATE_NUMBER);
  await openMarkupEditor(page);

  await expectMarkAt(page, 28, -80);
  await expectMarkAt(page, -150, 50);
  await expectMarkAt(page, -30, 50);
  await expectMarkAt(page, 70, 40);
  expect(await isPixelRed(page, -120, -110)).toBe(false);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the photo and draws nothing', async ({ page }) => {
    await openAppWithSamples(page);
    await openSampleState(page, UNMARKED_STATE_NUMBER);
    await openMarkupEditor(page);

    await pinchOpenOnCanvas(page);

    await expect(page.getByRole('button', { name: /^Zoom, [2-8]×/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});
