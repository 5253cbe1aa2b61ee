import type { Page } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { test } from '@tests/e2e/support/fixtures';
import {
  openApp,
  openAppWithSamples,
  pickFiles,
  reloadApp
} from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  exportProjectFile,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { suspendTask } from '@tests/screenshots/support/suspend-task';

const FIXTURE_PATH = 'tests/features/project-files/fixtures/version-1.putback';

function readProjectFile(filePath: string) {
  const entries = unzipSync(readFileSync(filePath));
  return { entries, manifest: JSON.parse(strFromU8(entries['manifest.json'])) };
}

function createProjectFile({ entries, manifest }: ReturnType<typeof readProjectFile>) {
  const archive = zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) });
  return { name: 'Long guide.putback', mimeType: 'application/zip', buffer: Buffer.from(archive) };
}

/** Extends a project to `stepCount` states with a small fixture photo, which imports quickly. */
function extendProjectFile(filePath: string, title: string, stepCount: number) {
  const { entries, manifest } = readProjectFile(filePath);
  const fixture = readProjectFile(FIXTURE_PATH);
  const [photo] = fixture.manifest.photos;
  for (let position = manifest.states.length; position < stepCount; position++) {
    const photoId = randomUUID();
    const path = `photos/${photoId}.jpg`;
    entries[path] = fixture.entries[photo.path];
    manifest.photos.push({ ...photo, id: photoId, path });
    manifest.states.push({
      id: randomUUID(),
      position,
      primaryPhotoId: photoId,
      detailPhotoIds: [],
      createdAt: photo.createdAt
    });
  }
  manifest.project.title = title;

  return createProjectFile({ entries, manifest });
}

/** Each of the 2 million characters in the notes takes 8 bytes in the printed document. */
function createFileWithLongNotes() {
  const { entries, manifest } = readProjectFile(FIXTURE_PATH);
  for (let index = 0; index < 200; index++) {
    const stateId = manifest.states[index % 2].id;
    const note = '螺'.repeat(10_000);
    manifest.parts.push({ id: randomUUID(), stateId, name: 'Screw', quantity: 1, note });
  }

  return createProjectFile({ entries, manifest });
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
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  const download = await exportProjectFile(page);
  const title = 'Grandfather’s 1967 radio: cabinet, tuner, amplifier and speaker';
  const file = extendProjectFile(await download.path(), title, 201);

  await reloadApp(page);
  await pickFiles(getButton(page, 'Import file'), file);
  await clickButton(page, 'Confirm');
  await getButton(page, 'Export').waitFor({ timeout: 240_000 });
  await openPrintScreen(page);
  await captureScreen(page, 'print/step-range');
});

test('printable guide with more text than one PDF holds', async ({ page }) => {
  await openApp(page);
  await pickFiles(getButton(page, 'Import file'), createFileWithLongNotes());
  await clickButton(page, 'Confirm');
  await openPrintScreen(page);
  await clickButton(page, 'Share PDF');
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'print/too-much-text');

  await clickButton(page, 'OK');
  await captureScreen(page, 'print/too-much-text-range');
});
