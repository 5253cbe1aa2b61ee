import { and, between, eq, gte, max, sql } from 'drizzle-orm';

import { states } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import type { Database } from '@/platform/services/database';

// SQLite checks UNIQUE after each row of an UPDATE, so rows move through this unused range.
export const TEMPORARY_POSITION = 1_000_000_000;

/** Positions have no gaps, so the count is one index lookup. */
export function countStates(database: Database, projectId: string): number {
  const [{ lastPosition }] = database
    .select({ lastPosition: max(states.position) })
    .from(states)
    .where(eq(states.projectId, projectId))
    .all();
  return (lastPosition ?? -1) + 1;
}

/** Adds `delta` to every position from `first` to `last` inclusive. */
export function shiftPositions(
  transaction: Transaction,
  projectId: string,
  { first, last, delta }: { first: number; last: number; delta: number }
): void {
  if (first > last) {
    return;
  }
  const isInProject = eq(states.projectId, projectId);
  transaction
    .update(states)
    .set({ position: sql`${states.position} + ${TEMPORARY_POSITION}` })
    .where(and(isInProject, between(states.position, first, last)))
    .run();
  transaction
    .update(states)
    .set({ position: sql`${states.position} + ${delta - TEMPORARY_POSITION}` })
    .where(and(isInProject, gte(states.position, TEMPORARY_POSITION)))
    .run();
}
