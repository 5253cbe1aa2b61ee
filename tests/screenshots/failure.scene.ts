import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import { test } from '@tests/e2e/support/fixtures';
import { openApp, reloadApp, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import { getVisibleText } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test.use({ expectedConsoleError: /no such table/ });

function readDatabaseFile(page: Page) {
  return page.evaluate(async () => {
    const response = await fetch('/storage/putback.db');
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
}

async function relaunchWithDatabase(page: Page, bytes: Uint8Array) {
  await page.evaluate(async values => {
    const rootDirectory = await navigator.storage.getDirectory();
    const databaseFile = await rootDirectory.getFileHandle('putback.db');
    const writer = await databaseFile.createWritable();
    await writer.write(Uint8Array.from(values));
    await writer.close();
  }, Array.from(bytes));
  await reloadApp(page);
}

test('render and database failures', async ({ page }) => {
  await openApp(page);
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(await readDatabaseFile(page));

  await relaunchWithDatabase(page, database.run('drop table completed_steps').export());
  await getVisibleText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'failure/render');

  await relaunchWithDatabase(page, Buffer.from('Invalid SQLite header'));
  await getVisibleText(page, 'Your projects could not be opened').waitFor();
  await captureScreen(page, 'failure/database');

  await updatePreviewSettings(page, { isStorageFull: true });
  await relaunchWithDatabase(page, new Uint8Array());
  await getVisibleText(page, 'Not enough storage').waitFor();
  await captureScreen(page, 'failure/database-storage-full');
});
