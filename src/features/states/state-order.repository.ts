import { and, between, desc, eq, gt, gte, lte, max, or, sql } from 'drizzle-orm';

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

/**
 * Returns the position for a photo that had `followingStateCount` states after it at `takenAt`.
 * States created since then are not counted, so a photo that is saved late comes before them.
 */
export function getInsertPosition(
  database: Database,
  projectId: string,
  { followingStateCount, takenAt }: { followingStateCount: number; takenAt: Date }
): number {
  // A `createdAt` in the future is from another phone, or from before the clock was set back.
  const isOlder = or(lte(states.createdAt, takenAt), gt(states.createdAt, new Date()));
  const precedingState = database
    .select({ position: states.position })
    .from(states)
    .where(and(eq(states.projectId, projectId), isOlder))
    .orderBy(desc(states.position))
    .limit(1)
    .offset(followingStateCount)
    .get();
  return (precedingState?.position ?? -1) + 1;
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
