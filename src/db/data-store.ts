import { sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { migrateDatabase } from '@/db/migrate';
import { getPendingPaths } from '@/db/pending-deletions';
import { executeTransaction, type TransactionCallback } from '@/db/transaction';
import type { Database, DatabaseService } from '@/platform/services/database';

export interface DataStore {
  readonly database: Database;
  readonly openedAtMs: number;
  /** Paths that an earlier launch left pending. No write of this launch is among them. */
  readonly pendingPathsAtLaunch: string[];
  /** Commits `writeRows`, then refreshes the queries. Throws `StorageFullError` on a full disk. */
  runTransaction<TResult>(writeRows: TransactionCallback<TResult>): TResult;
  getCommitCount(): number;
  /** Returns a function that removes `listener`. */
  addCommitListener(listener: () => void): () => void;
}

/** Opens and migrates the database. A failure leaves its content unchanged. */
export function openDataStore(databaseService: DatabaseService): DataStore {
  const database = databaseService.openConnection();
  database.values(sql`pragma journal_mode = wal`);
  migrateDatabase(database);
  database.run(sql`pragma foreign_keys = on`);

  const commitCount = createStore<number>(() => 0);
  return {
    database,
    openedAtMs: Date.now(),
    pendingPathsAtLaunch: getPendingPaths(database),
    runTransaction(writeRows) {
      const result = executeTransaction(database, writeRows);
      commitCount.setState(count => count + 1);
      return result;
    },
    getCommitCount: commitCount.getState,
    addCommitListener: commitCount.subscribe
  };
}
