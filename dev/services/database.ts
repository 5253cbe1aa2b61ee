import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { DatabaseService } from '@/platform/services/database';

import { getFreeSpaceBytes } from './free-space';
import { STORAGE_ROOT_URI, writeFileInWorker } from './origin-storage';

const DATABASE_FILE_NAME = 'putback.db';
const PAGE_SIZE_BYTES = 4096;

/** Reads through the storage worker, which first completes the previous page's writes. */
export async function readSavedDatabase(): Promise<Uint8Array> {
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

/** On a phone every change appends to the write-ahead log, even one that adds no page. */
function assertSpaceForQuery(query: string): void {
  if (/^\s*(create|insert|update|delete)/i.test(query) && getFreeSpaceBytes() < PAGE_SIZE_BYTES) {
    throw new Error('database or disk is full');
  }
}

export async function createDatabaseService(): Promise<DatabaseService> {
  const sqlJs = await initSqlJs({ locateFile: fileName => `/${fileName}` });
  const connection = new sqlJs.Database(await readSavedDatabase());
  let isSaveScheduled = false;

  function handleQuery(query: string): void {
    assertSpaceForQuery(query);
    if (isSaveScheduled || /^\s*select/i.test(query)) {
      return;
    }
    isSaveScheduled = true;
    // Transactions are synchronous, so a microtask never runs inside one.
    queueMicrotask(() => {
      isSaveScheduled = false;
      saveDatabase(connection);
    });
  }

  return { openConnection: () => drizzle(connection, { logger: { logQuery: handleQuery } }) };
}
