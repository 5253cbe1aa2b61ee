import { check, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { isOneOf } from '@/db/schema/columns';

const DELETION_REASONS = ['uncommitted', 'obsolete'] as const;
export type DeletionReason = (typeof DELETION_REASONS)[number];

/** The only stored files that the app may delete. */
export const pendingFileDeletions = sqliteTable(
  'pending_file_deletions',
  {
    /** Relative to the document directory. */
    path: text('path').primaryKey(),
    /** `uncommitted`: the file's row is not committed yet. `obsolete`: its row is deleted. */
    reason: text('reason', { enum: DELETION_REASONS }).notNull()
  },
  table => [check('pending_file_deletions_reason', isOneOf(table.reason, DELETION_REASONS))]
);
