import type { CDPSession, Page } from '@playwright/test';

import { updatePreviewSettings } from '@tests/e2e/support/preview-actions';

const OUTPUT_DIRECTORY = 'screenshots';

/** Long enough for a sheet's spring to end after it opens or the layout changes. */
const ANIMATION_DURATION_MS = 600;

interface Device {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  isLargeTextEnabled?: boolean;
}

const PHONE: Device = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE: Device = { width: 360, height: 640, insets: { top: 24, bottom: 16 } };
const TABLET: Device = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };

const VARIANTS: [name: string, device: Device, colorScheme: 'light' | 'dark'][] = [
  ['phone-light', PHONE, 'light'],
  ['phone-dark', PHONE, 'dark'],
  ['large-text', { ...PHONE, isLargeTextEnabled: true }, 'light'],
  ['small-large-text', { ...SMALL_PHONE, isLargeTextEnabled: true }, 'light'],
  ['small-light', SMALL_PHONE, 'light'],
  ['small-dark', SMALL_PHONE, 'dark'],
  ['tablet-light', TABLET, 'light'],
  ['tablet-dark', TABLET, 'dark']
];

/** Selects variants by name, for example `phone-light`, `large-text` or `small|tablet-dark`. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const SELECTED_VARIANTS = VARIANTS.filter(([name]) => VARIANT_PATTERN.test(name));

// An inset override lasts only as long as the session that set it.
const sessionsByPage = new WeakMap<Page, CDPSession>();

async function emulateDevice(page: Page, device: Device) {
  const { width, height, insets, isLargeTextEnabled = false } = device;
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await updatePreviewSettings(page, { isLargeTextEnabled });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function emulateColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The media query reports its change in one frame, and React renders it by the next.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function waitForVisibleImages(page: Page) {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => {
      const { top, left } = image.getBoundingClientRect();
      return image.complete || !image.checkVisibility() || top > innerHeight || left > innerWidth;
    })
  );
}

/** Writes the current screen to `screenshots/<name>.<variant>.png` in each variant. */
export async function captureScreen(page: Page, name: string) {
  let currentDevice: Device | undefined;

  for (const [variantName, device, colorScheme] of SELECTED_VARIANTS) {
    if (device !== currentDevice) {
      await emulateDevice(page, device);
      currentDevice = device;
    }
    await emulateColorScheme(page, colorScheme);
    await waitForVisibleImages(page);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
  }

  await emulateColorScheme(page, 'light');
  if (currentDevice !== PHONE) {
    await emulateDevice(page, PHONE);
  }
}
