import { sql } from 'drizzle-orm';

import { StorageFullError } from '@/lib/storage-full-error';
import type { Database } from '@/platform/services/database';

declare const transactionBrand: unique symbol;

/** A connection inside a transaction. Repository writes require one. */
export type Transaction = Database & { readonly [transactionBrand]: true };

/** A callback that returned a promise would commit at its first `await`, so the type forbids it. */
export type TransactionCallback<TResult> = (
  transaction: Transaction
) => TResult extends PromiseLike<unknown> ? never : TResult;

// Android reports no usable error code, and Drizzle wraps some driver errors.
function isDatabaseFullError(error: unknown): boolean {
  if (String(error).includes('database or disk is full')) {
    return true;
  }
  return error instanceof Error && isDatabaseFullError(error.cause);
}

function rollBackTransaction(database: Database): void {
  try {
    database.run(sql`rollback`);
  } catch {
    // SQLite has already rolled back after a full disk or an I/O error.
  }
}

/** Unlike Drizzle's `transaction`, throws the first error even when the rollback fails too. */
export function executeTransaction<TResult>(
  database: Database,
  writeRows: (transaction: Transaction) => TResult
): TResult {
  try {
    database.run(sql`begin immediate`);
    const result = writeRows(database as Transaction);
    database.run(sql`commit`);
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw isDatabaseFullError(error)
      ? new StorageFullError('SQLite returned SQLITE_FULL', { cause: error })
      : error;
  }
}
