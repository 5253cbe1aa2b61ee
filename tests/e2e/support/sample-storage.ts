import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import { type Page, test } from '@playwright/test';

// Drawing the samples is slow, so the first test saves the browser's storage for the others.
// SAMPLE_STORAGE_PATH keeps that snapshot between runs.
function getSnapshotPath() {
  return (
    process.env.SAMPLE_STORAGE_PATH ??
    path.join(test.info().project.outputDir, 'sample-storage.json')
  );
}

/** Resolves with false when no snapshot exists. */
export async function restoreSampleStorage(page: Page) {
  const hasSnapshot = existsSync(getSnapshotPath());
  if (hasSnapshot) {
    await page.context().setStorageState(getSnapshotPath());
  }
  return hasSnapshot;
}

export async function saveSampleStorage(page: Page) {
  await page.evaluate(async () => {
    // The storage worker responds only after its pending database writes.
    await fetch('/storage/putback.db');
    // The reserve is larger than all the samples, and the app recreates it at launch.
    const rootDirectory = await navigator.storage.getDirectory();
    const documentDirectory = await rootDirectory.getDirectoryHandle('documents');
    await documentDirectory.removeEntry('storage-reserve.bin');
    await rootDirectory.removeEntry('cache', { recursive: true });
  });

  // The rename keeps a concurrent worker from reading a partial file.
  const temporaryPath = `${getSnapshotPath()}.${process.pid}`;
  await page.context().storageState({ path: temporaryPath, opfs: true });
  await rename(temporaryPath, getSnapshotPath());
}
