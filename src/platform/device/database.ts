import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement
} from 'expo-sqlite';

import type { DatabaseService } from '@/platform/services/database';

const DATABASE_FILE_NAME = 'putback.db';

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/** The subset of `SQLiteDatabase` that Drizzle's driver calls. */
interface DrizzleClient {
  prepareSync(source: string): {
    executeSync(parameters: SQLiteBindParams): StatementResult;
    executeForRawResultSync(parameters: SQLiteBindParams): StatementResult;
  };
}

/**
 * Drizzle's driver never finalizes a statement, so each query would leak native memory and a
 * partly read one would keep its lock. This client finalizes the statement after each execution.
 */
function createFinalizingClient(connection: SQLiteDatabase): DrizzleClient {
  function runStatement(
    source: string,
    executeStatement: (statement: SQLiteStatement) => StatementResult
  ): StatementResult {
    const statement = connection.prepareSync(source);
    try {
      const result = executeStatement(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0]
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    prepareSync: source => ({
      executeSync: parameters =>
        runStatement(source, statement => statement.executeSync(parameters)),
      executeForRawResultSync: parameters =>
        runStatement(source, statement => statement.executeForRawResultSync(parameters))
    })
  };
}

export const deviceDatabase: DatabaseService = {
  openConnection() {
    const client = createFinalizingClient(openDatabaseSync(DATABASE_FILE_NAME));
    return drizzle(client as SQLiteDatabase);
  }
};
