import { eq, inArray, sql } from 'drizzle-orm';

import { pendingFileDeletions, type DeletionReason } from '@/db/schema/file-tables';
import type { Transaction } from '@/db/transaction';
import type { Database } from '@/platform/services/database';

// `json_each` takes any number of paths in one parameter; SQLite limits a statement to 32,766.

export function insertPendingPaths(
  transaction: Transaction,
  paths: string[],
  reason: DeletionReason
): void {
  transaction
    .insert(pendingFileDeletions)
    .select(sql`select value, ${reason} from json_each(${JSON.stringify(paths)})`)
    .run();
}

/** Call in the transaction that deletes the rows which refer to `paths`. */
export function markFilesObsolete(transaction: Transaction, paths: string[]): void {
  insertPendingPaths(transaction, paths, 'obsolete');
}

/** Returns how many of `paths` were pending. */
export function clearPendingPaths(transaction: Transaction, paths: string[]): number {
  const pathValues = sql`(select value from json_each(${JSON.stringify(paths)}))`;
  return transaction
    .delete(pendingFileDeletions)
    .where(inArray(pendingFileDeletions.path, pathValues))
    .returning({ path: pendingFileDeletions.path })
    .all().length;
}

/** Reads one JSON value: mapping thousands of rows would delay the first screen. */
export function getPendingPaths(database: Database, reason?: DeletionReason): string[] {
  const [{ pathsJson }] = database
    .select({ pathsJson: sql<string>`json_group_array(${pendingFileDeletions.path})` })
    .from(pendingFileDeletions)
    .where(reason && eq(pendingFileDeletions.reason, reason))
    .all();
  return JSON.parse(pathsJson);
}
