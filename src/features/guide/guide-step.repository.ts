import { and, asc, count, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';

import type { GuideOrder } from '@/db/schema/enums';
import { checkedParts } from '@/db/schema/guide-tables';
import { photos, type Photo } from '@/db/schema/project-tables';
import { parts, states, type CapturedState, type PartRow } from '@/db/schema/state-tables';
import { sortByStep } from '@/features/guide/guide-progress.repository';
import { findState } from '@/features/states/state.repository';
import type { Database } from '@/platform/services/database';

export interface StepPart extends Pick<PartRow, 'id' | 'stateId' | 'name' | 'quantity' | 'note'> {
  isChecked: boolean;
}

/** `position` and `containerLabel` are those of the part's state. */
export type GuidePart = StepPart & Pick<CapturedState, 'position' | 'containerLabel'>;

const STEP_PART_COLUMNS = {
  id: parts.id,
  stateId: parts.stateId,
  name: parts.name,
  quantity: parts.quantity,
  note: parts.note,
  isChecked: isNotNull(checkedParts.partId).mapWith(Boolean)
};

export function getStepParts(database: Database, stateId: string): StepPart[] {
  return database
    .select(STEP_PART_COLUMNS)
    .from(parts)
    .leftJoin(checkedParts, eq(checkedParts.partId, parts.id))
    .where(eq(parts.stateId, stateId))
    .orderBy(asc(parts.position))
    .all();
}

export function countGuideParts(
  database: Database,
  projectId: string
): { partCount: number; checkedCount: number; totalQuantity: number } {
  const [counts] = database
    .select({
      partCount: count(),
      checkedCount: count(checkedParts.partId),
      totalQuantity: sql<number>`total(${parts.quantity})`
    })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .leftJoin(checkedParts, eq(checkedParts.partId, parts.id))
    .where(eq(states.projectId, projectId))
    .all();
  return counts;
}

/** Returns the first `rowLimit` in step order. Before a run starts, every part is unchecked. */
export function getUncheckedParts(
  database: Database,
  projectId: string,
  order: GuideOrder,
  rowLimit: number
): GuidePart[] {
  return database
    .select({
      ...STEP_PART_COLUMNS,
      position: states.position,
      containerLabel: states.containerLabel
    })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .leftJoin(checkedParts, eq(checkedParts.partId, parts.id))
    .where(and(eq(states.projectId, projectId), isNull(checkedParts.partId)))
    .orderBy(sortByStep(order), asc(parts.position))
    .limit(rowLimit)
    .all();
}

export function findPrimaryPhotoAtPosition(
  database: Database,
  projectId: string,
  position: number
): Photo | undefined {
  return database
    .select({ photo: photos })
    .from(states)
    .innerJoin(photos, eq(photos.id, states.primaryPhotoId))
    .where(and(eq(states.projectId, projectId), eq(states.position, position)))
    .get()?.photo;
}

export function findFirstExistingState(
  database: Database,
  ...stateIds: (string | null | undefined)[]
): CapturedState | undefined {
  return compact(stateIds)
    .map(stateId => findState(database, stateId))
    .find(state => state !== undefined);
}
