import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { DatabaseService } from '@/platform/services/database';

import { getFreeSpaceBytes } from './free-space';
import { STORAGE_ROOT_URI, writeFileInWorker } from './origin-storage';

const DATABASE_FILE_NAME = 'putback.db';
const PAGE_SIZE_BYTES = 4096;

/** Reads through the storage worker, which first completes the previous page's writes. */
async function readSavedDatabase(): Promise<Uint8Array> {
  // An empty file is a valid database, and avoids a 404 on the first launch.
  const rootDirectory = await navigator.storage.getDirectory();
  await rootDirectory.getFileHandle(DATABASE_FILE_NAME, { create: true });

  const response = await fetch(STORAGE_ROOT_URI + DATABASE_FILE_NAME);
  if (!response.ok) {
    throw new Error(`Reading ${DATABASE_FILE_NAME} failed with status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

function readPragma(connection: SqlJsDatabase, name: string): number {
  return Number(connection.exec(`PRAGMA ${name}`)[0].values[0][0]);
}

function saveDatabase(connection: SqlJsDatabase): void {
  // `export` reopens the connection, which resets its pragmas.
  const foreignKeys = readPragma(connection, 'foreign_keys');
  writeFileInWorker(DATABASE_FILE_NAME, connection.export());
  connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
}

/** Makes SQLite report "database or disk is full" for a write that outgrows the free space. */
function limitDatabaseSize(connection: SqlJsDatabase): void {
  const freePageCount = Math.floor(getFreeSpaceBytes() / PAGE_SIZE_BYTES);
  connection.run(`PRAGMA max_page_count = ${readPragma(connection, 'page_count') + freePageCount}`);
}

export async function createDatabaseService(): Promise<DatabaseService> {
  const sqlJs = await initSqlJs({ locateFile: fileName => `/${fileName}` });
  const connection = new sqlJs.Database(await readSavedDatabase());
  let isSaveScheduled = false;

  function handleQuery(query: string): void {
    if (isSaveScheduled || /^\s*select/i.test(query)) {
      return;
    }
    limitDatabaseSize(connection);
    isSaveScheduled = true;
    // Transactions are synchronous, so a microtask never runs inside one.
    queueMicrotask(() => {
      isSaveScheduled = false;
      saveDatabase(connection);
    });
  }

  return { openConnection: () => drizzle(connection, { logger: { logQuery: handleQuery } }) };
}
