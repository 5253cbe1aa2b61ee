import { readSavedDatabase } from './database';

const RESET_REQUEST_KEY = 'isDataResetRequested';

/** Defers the deletion to the next launch, because a file that the app is writing is locked. */
export async function requestDataReset(): Promise<void> {
  localStorage.clear();
  localStorage.setItem(RESET_REQUEST_KEY, 'true');
}

export async function applyRequestedDataReset(): Promise<void> {
  if (localStorage.getItem(RESET_REQUEST_KEY) === null) {
    return;
  }
  // Waits for the previous page's database writes.
  await readSavedDatabase();
  const rootDirectory = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(rootDirectory.keys())) {
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  localStorage.removeItem(RESET_REQUEST_KEY);
}
