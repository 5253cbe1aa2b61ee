import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';

import type { Transaction } from '@/db/transaction';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export function insertRows<TTable extends SQLiteTable>(
  transaction: Transaction,
  table: TTable,
  rows: SQLiteInsertValue<TTable>[]
): void {
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) {
    transaction.insert(table).values(batch).run();
  }
}
