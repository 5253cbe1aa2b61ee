import type { FileChooser, Locator, Page } from '@playwright/test';

import { restoreSampleStorage, saveSampleStorage } from '@tests/e2e/support/sample-storage';

import type { VolumeKey } from '../../../dev/preview-controls';
import type { PreviewSettings } from '../../../dev/preview-settings';

const STARTUP_TIMEOUT_MS = 240_000;

/** Longer than the period in which the app treats volume events as part of one press. */
const VOLUME_PRESS_INTERVAL_MS = 800;

async function waitForBundle(page: Page) {
  const response = await page.waitForResponse(/\.bundle\?/, { timeout: STARTUP_TIMEOUT_MS });
  if (response.status() >= 400) {
    const errorResponse = await page.request.get(response.url(), { timeout: STARTUP_TIMEOUT_MS });
    throw new Error(`Bundling failed: ${(await errorResponse.text()).slice(0, 1000)}`);
  }
}

/** Rejects at once when the bundle fails to build or throws while it loads. */
async function waitForStartup(page: Page, navigate: () => Promise<unknown>) {
  const startupError = new Promise((_, reject) => page.once('pageerror', reject));
  const startup = Promise.all([waitForBundle(page), navigate()]).then(() =>
    page.waitForFunction(() => window.previewControls, null, { timeout: STARTUP_TIMEOUT_MS })
  );
  await Promise.race([startup, startupError]);
}

/** Opens a fresh install, which shows the safety notice. */
export async function launchApp(page: Page) {
  await waitForStartup(page, () => page.goto('/?bare'));
}

/** Stands in for killing the app and opening it again. */
export async function reloadApp(page: Page) {
  await waitForStartup(page, () => page.reload());
}

/** Opens a fresh install on the empty projects list. */
export async function openApp(page: Page) {
  await launchApp(page);
  const confirmButton = page.getByRole('button', { name: 'I understand' });
  await confirmButton.click();
  await confirmButton.waitFor({ state: 'hidden' });
}

export async function openAppWithSamples(page: Page) {
  if (await restoreSampleStorage(page)) {
    await launchApp(page);
    return;
  }
  await openApp(page);
  await page.evaluate(() => window.previewControls?.loadSampleProjects());
  await saveSampleStorage(page);
  await reloadApp(page);
}

export async function updatePreviewSettings(page: Page, settings: Partial<PreviewSettings>) {
  await page.evaluate(values => window.previewControls?.updateSettings(values), settings);
}

export async function pressVolumeKey(page: Page, key: VolumeKey) {
  await page.waitForTimeout(VOLUME_PRESS_INTERVAL_MS);
  await page.evaluate(volumeKey => window.previewControls?.pressVolumeKey(volumeKey), key);
}

export async function simulateAppSwitch(page: Page) {
  await page.evaluate(() => window.previewControls?.simulateAppSwitch());
}

/** Clicks `trigger` and chooses `files` in the file picker that it opens. */
export async function pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click()
  ]);
  await fileChooser.setFiles(files);
}
