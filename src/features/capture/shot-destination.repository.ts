import { and, asc, eq, gte } from 'drizzle-orm';

import { states, type CapturedState } from '@/db/schema/state-tables';
import type { ShotDestination } from '@/features/capture/shot-file.service';
import { countStates } from '@/features/states/state-order.repository';
import { findState, getState } from '@/features/states/state.repository';
import type { Database } from '@/platform/services/database';

interface InsertionPoint {
  countFollowingStates: (database: Database) => number;
}

/** Counts the state and those after it. */
function countStatesFrom(database: Database, stateId: string): number {
  const { projectId, position } = getState(database, stateId);
  return countStates(database, projectId) - position;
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
      return first ? countStatesFrom(database, first.id) : 0;
    }
  };
}

/** If the state is deleted before its shot is saved, the shot can take the state's position. */
export function getSlotDestination(database: Database, stateId: string): ShotDestination {
  const { projectId } = getState(database, stateId);
  return { projectId, stateId, followingStateCount: countStatesFrom(database, stateId) - 1 };
}

export function findTargetState(
  database: Database,
  stateId: ShotDestination['stateId']
): CapturedState | undefined {
  return stateId === undefined ? undefined : findState(database, stateId);
}
