import { and, asc, eq, gte } from 'drizzle-orm';

import { states } from '@/db/schema/state-tables';
import { countStates } from '@/features/states/state-order.repository';
import { findState, getState } from '@/features/states/state.repository';
import type { Database } from '@/platform/services/database';

export interface InsertionPoint {
  countFollowingStates: (database: Database) => number;
}

/**
 * Returns the point before `position`, or the end of the project by default. It stays before the
 * same states when any of them is later deleted, merged or split.
 */
export function createInsertionPoint(
  initialDatabase: Database,
  projectId: string,
  position = countStates(initialDatabase, projectId)
): InsertionPoint {
  const followingStates = initialDatabase
    .select({ id: states.id })
    .from(states)
    .where(and(eq(states.projectId, projectId), gte(states.position, position)))
    .orderBy(asc(states.position))
    .all();

  return {
    countFollowingStates(database) {
      const first = followingStates.find(({ id }) => findState(database, id));
      return first ? countStates(database, projectId) - getState(database, first.id).position : 0;
    }
  };
}
