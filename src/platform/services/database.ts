import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** `.run()` returns a driver-specific value; use `.returning()` to read affected rows. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseService {
  /** Returns the connection with SQLite's default pragmas. May be called again after it throws. */
  openConnection(): Database;
}
