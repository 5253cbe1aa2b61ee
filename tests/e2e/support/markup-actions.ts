import type { Page } from '@playwright/test';

import { clickButton } from '@tests/e2e/support/user-actions';

/** Pixels from the centre of the editor's canvas, which is also the centre of the photo. */
type CanvasOffset = [x: number, y: number];

async function getPagePoint(page: Page, [x, y]: CanvasOffset): Promise<[number, number]> {
  const canvas = page.getByTestId('markup-editor-canvas');
  // Waits until no closing sheet covers the canvas.
  await canvas.hover({ trial: true });
  const box = (await canvas.boundingBox())!;

  return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
}

export async function tapCanvas(page: Page, offset: CanvasOffset) {
  await page.mouse.click(...(await getPagePoint(page, offset)));
}

export async function dragOnCanvas(page: Page, start: CanvasOffset, end: CanvasOffset) {
  const [x, y] = await getPagePoint(page, start);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + end[0] - start[0], y + end[1] - start[1], { steps: 5 });
  await page.mouse.up();
}

/** The first finger has begun a drag when the second lands, as in a pinch by hand. */
export async function pinchOpenOnCanvas(page: Page) {
  const [x, y] = await getPagePoint(page, [0, 0]);
  const session = await page.context().newCDPSession(page);

  function dispatchTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', offsets: number[]) {
    const touchPoints = offsets.map((offset, id) => ({ id, x: x + offset, y }));

    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await dispatchTouches('touchStart', [20]);
  await dispatchTouches('touchMove', [-20]);
  await dispatchTouches('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 180; offset += 10) {
    await dispatchTouches('touchMove', [-offset, offset]);
  }
  await dispatchTouches('touchEnd', []);
}

/** Opens the state editor of a state of the sample teardown, from the projects list. */
export async function openSampleState(page: Page, stateNumber: number) {
  await clickButton(page, 'Portable radio');
  await clickButton(page, new RegExp(`^${stateNumber}\\. `));
}

export async function openMarkupEditor(page: Page) {
  await clickButton(page, 'Markup');
  await page.getByTestId('markup-editor-canvas').waitFor();
}
