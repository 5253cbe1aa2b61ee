import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database } from '@/platform/services/database';

import type { FakeStorage } from './fake-storage';

declare const SqlJs: SqlJsStatic;

const openedDatabases: SqlJsDatabase[] = [];

// `SqlJs` outlives the test file, and holds the memory of each database until it is closed.
afterAll(() => openedDatabases.forEach(sqlite => sqlite.close()));

function measureContentLength(sqlite: SqlJsDatabase) {
  const [tables] = sqlite.exec("select name from sqlite_schema where type = 'table'");

  return (tables?.values ?? [])
    .flatMap(([name]) => sqlite.exec(`select * from "${name}"`))
    .flatMap(result => result.values.flat())
    .join('').length;
}

/** Real SQLite. On full storage, a commit that adds data rolls back and throws SQLITE_FULL. */
export function createFakeDatabase(storage: FakeStorage, fileBytes?: Uint8Array) {
  const sqlite = new SqlJs.Database(fileBytes);
  openedDatabases.push(sqlite);
  const statements: string[] = [];
  let maxContentLength = 0;

  function beginStatement(statement: string) {
    const operation = statement.trimStart().split(/\W/, 1)[0].toLowerCase();
    statements.push(statement);
    storage.reportCall({ kind: 'database', operation, target: statement });

    const isFull = storage.freeBytes === 0;
    if (operation === 'begin') {
      // A transaction during which the storage fills up always fails.
      maxContentLength = isFull ? measureContentLength(sqlite) : 0;
    }
    if (operation === 'commit' && isFull && measureContentLength(sqlite) > maxContentLength) {
      sqlite.run('rollback');
      throw new Error('database or disk is full');
    }
  }

  return {
    /** The SQL text of every statement so far. Set `length` to 0 to start a count. */
    statements,
    /** Bypasses the statement log, the call listeners and the capacity. */
    sqlite,
    /** Returns the database file as a kill would leave it, without the open transaction. */
    exportFile() {
      // A savepoint opens a transaction if none is open, so the rollback is always valid.
      sqlite.run('savepoint before_export; rollback');

      return sqlite.export();
    },
    openConnection(): Database {
      storage.reportCall({ kind: 'database', operation: 'open', target: '' });

      return drizzle(sqlite, { logger: { logQuery: beginStatement } });
    }
  };
}
