import type { CDPSession, Page } from '@playwright/test';

import { applyTextScale } from '@tests/screenshots/support/text-scale';

const OUTPUT_DIRECTORY = 'screenshots';

/** Long enough for a sheet's spring to end after it opens or the viewport changes. */
const ANIMATION_DURATION_MS = 600;

const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE = { name: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const DEVICES = [
  PHONE,
  { name: 'small', width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  { name: 'tablet', width: 820, height: 1180, insets: { top: 24, bottom: 20 } }
];

/** Selects variants by name, for example `phone-light`, `large-text` or `small|tablet-dark`. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

// An inset override lasts only as long as the session that set it.
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function emulateDevice(page: Page, { width, height, insets }: typeof PHONE) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function waitForVisibleImages(page: Page) {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => {
      const { top, left } = image.getBoundingClientRect();
      return image.complete || !image.checkVisibility() || top > innerHeight || left > innerWidth;
    })
  );
}

async function captureLargeText(page: Page, name: string) {
  await emulateDevice(page, PHONE);
  const restoreTextScale = await applyTextScale(page, 2);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await waitForVisibleImages(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.large-text.png` });
  await restoreTextScale();
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Writes the current screen to `screenshots/<name>.<variant>.png` in each variant. */
export async function captureScreen(page: Page, name: string) {
  if (VARIANT_PATTERN.test('large-text')) {
    await captureLargeText(page, name);
  }

  let currentDevice = PHONE;
  for (const device of DEVICES) {
    const colorSchemes = COLOR_SCHEMES.filter(colorScheme =>
      VARIANT_PATTERN.test(`${device.name}-${colorScheme}`)
    );
    if (colorSchemes.length > 0) {
      currentDevice = device;
      await emulateDevice(page, device);
    }
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      // The media query reports its change in one frame, and React renders it by the next.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      await waitForVisibleImages(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${device.name}-${colorScheme}.png`
      });
    }
  }

  await page.emulateMedia({ colorScheme: 'light' });
  if (currentDevice !== PHONE) {
    await emulateDevice(page, PHONE);
  }
}
