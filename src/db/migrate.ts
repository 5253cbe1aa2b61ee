import { sql } from 'drizzle-orm';

import migrationBundle from '@/db/migrations/migrations';
import { executeTransaction } from '@/db/transaction';
import type { Database } from '@/platform/services/database';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/**
 * Applies the `scripts` after the database's `user_version` in one transaction. Drizzle's migrator
 * commits before foreign keys can be checked, so it cannot undo a migration that breaks one.
 */
export function migrateDatabase(
  database: Database,
  scripts: string[] = Object.values(migrationBundle.migrations)
): void {
  const [[version]] = database.values<[number]>(sql`pragma user_version`);
  if (version > scripts.length) {
    throw new Error(`Database user_version ${version} exceeds supported version ${scripts.length}`);
  }
  if (version === scripts.length) {
    return;
  }

  // With foreign keys on, rebuilding a table cascade-deletes its child rows. The pragma has no
  // effect inside a transaction.
  database.run(sql`pragma foreign_keys = off`);
  executeTransaction(database, transaction => {
    const statements = scripts.slice(version).flatMap(script => script.split(STATEMENT_SEPARATOR));
    for (const statement of statements) {
      transaction.run(sql.raw(statement));
    }
    const violations = transaction.values(sql`pragma foreign_key_check`);
    if (violations.length > 0) {
      throw new Error(`Migration from version ${version} broke ${violations.length} foreign keys`);
    }
    transaction.run(sql.raw(`pragma user_version = ${scripts.length}`));
  });
}
