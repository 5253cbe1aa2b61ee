import { range } from 'es-toolkit/math';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openApp, openAppWithSamples, pickFiles } from '@tests/e2e/support/preview-actions';
import { clickButton, getButton, getVisibleText } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

const FIXTURE_PATH = 'tests/features/project-files/fixtures/version-1.putback';

/** Repeats one photo of the version 1 fixture in `stepCount` states. */
function createProjectFile(title: string, stepCount: number) {
  const entries = unzipSync(readFileSync(FIXTURE_PATH));
  const fixture = JSON.parse(strFromU8(entries['manifest.json']));
  const [photo] = fixture.photos;
  const photos = range(stepCount).map(index => ({
    ...photo,
    id: randomUUID(),
    path: `photos/${index}.jpg`
  }));
  const states = photos.map(({ id, createdAt }, position) => ({
    id: randomUUID(),
    position,
    primaryPhotoId: id,
    detailPhotoIds: [],
    createdAt
  }));
  const project = { ...fixture.project, title, coverPhotoId: null };
  const manifest = { formatVersion: 1, project, states, photos, parts: [], markup: [] };
  const archive = zipSync({
    'manifest.json': strToU8(JSON.stringify(manifest)),
    ...Object.fromEntries(photos.map(({ path }) => [path, entries[photo.path]]))
  });

  return { name: 'Long guide.putback', mimeType: 'application/zip', buffer: Buffer.from(archive) };
}

async function openPrintScreen(page: Page) {
  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: 'Printable guide' }).click();
  await clickButton(page, 'Continue');
  await getButton(page, 'Share PDF').waitFor();
}

test('printable guide', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await openPrintScreen(page);
  await captureScreen(page, 'print/settings');

  await suspendTask(page, 'createImageBitmap', 4);
  await clickButton(page, 'Share PDF');
  await getVisibleText(page, '42%').waitFor();
  await captureScreen(page, 'print/progress');
});

test('printable guide of more steps than one PDF holds', async ({ page }) => {
  const file = createProjectFile('Grandfather’s 1967 roadster: engine, gearbox and rear axle', 201);
  await openApp(page);
  await pickFiles(getButton(page, 'Import'), file);
  await clickButton(page, 'Confirm');
  await getButton(page, 'Export').waitFor({ timeout: 240_000 });
  await openPrintScreen(page);
  await captureScreen(page, 'print/step-range');
});
