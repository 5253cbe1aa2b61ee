import { asc, eq, getTableColumns, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import isDeepEqual from 'fast-deep-equal';

import type { PhotoSlot } from '@/db/schema/enums';
import { markup, parts, states, type Markup } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { findPhoto } from '@/features/photos/photo.repository';
import { markProjectUpdated } from '@/features/projects/project.repository';
import type { Database } from '@/platform/services/database';

/** A pin that is linked to a part, with the slot of its photo. */
export type LinkedPin = Markup & { slot: PhotoSlot };

/** Selects the slot in which a state holds `photoId`. */
function selectSlot(photoId: SQLWrapper | string): SQL<PhotoSlot> {
  return sql`case ${photoId}
    when ${states.primaryPhotoId} then 'primary'
    when ${states.detail1PhotoId} then 'detail1'
    when ${states.detail2PhotoId} then 'detail2'
    else 'tray' end`;
}

function hasPhoto(photoId: string): SQL | undefined {
  const { primaryPhotoId, detail1PhotoId, detail2PhotoId, trayPhotoId } = states;
  const slotColumns = [primaryPhotoId, detail1PhotoId, detail2PhotoId, trayPhotoId];
  return or(...slotColumns.map(column => eq(column, photoId)));
}

export function findPhotoSlot(
  database: Database,
  photoId: string
): { stateId: string; slot: PhotoSlot } | undefined {
  return database
    .select({ stateId: states.id, slot: selectSlot(photoId) })
    .from(states)
    .where(hasPhoto(photoId))
    .get();
}

/** Returns the photo's marks in drawing order, lowest `z` first. */
export function getMarks(database: Database, photoId: string): Markup[] {
  return database
    .select()
    .from(markup)
    .where(eq(markup.photoId, photoId))
    .orderBy(asc(markup.z), asc(markup.id))
    .all();
}

/** Returns the pins that are linked to the state's parts, ordered by slot and then by number. */
export function getLinkedPins(database: Database, stateId: string): LinkedPin[] {
  const slot = selectSlot(markup.photoId);

  return database
    .select({ ...getTableColumns(markup), slot })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .innerJoin(markup, eq(markup.partId, parts.id))
    .where(eq(states.id, stateId))
    .orderBy(sql`${slot} <> 'primary'`, slot, asc(markup.pinNumber))
    .all();
}

/** Returns the ids of the parts of the state that owns the photo. */
function getLinkablePartIds(database: Database, photoId: string): string[] {
  return database
    .select({ id: parts.id })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .where(hasPhoto(photoId))
    .all()
    .map(part => part.id);
}

/**
 * Replaces the photo's marks with `marks`, writing only the rows that differ. A `partId` that is
 * not a part of the photo's state is stored as null.
 */
export function saveMarks(
  transaction: Transaction,
  photoId: string,
  marks: Omit<Markup, 'photoId'>[]
): void {
  const photo = findPhoto(transaction, photoId);
  if (photo === undefined) {
    throw new Error(`No photo has photoId ${photoId}`);
  }
  const partIds = getLinkablePartIds(transaction, photoId);
  const unmatchedRows = new Map(getMarks(transaction, photoId).map(row => [row.id, row]));

  for (const mark of marks) {
    const row = { ...mark, photoId, partId: partIds.find(id => id === mark.partId) ?? null };
    if (!isDeepEqual(row, unmatchedRows.get(row.id))) {
      transaction
        .insert(markup)
        .values(row)
        .onConflictDoUpdate({ target: markup.id, set: row })
        .run();
    }
    unmatchedRows.delete(row.id);
  }
  for (const id of unmatchedRows.keys()) {
    transaction.delete(markup).where(eq(markup.id, id)).run();
  }
  markProjectUpdated(transaction, photo.projectId);
}

/** Rotates the marks by 90°. Call it in the transaction that stores the rotated photo. */
export function rotateMarksClockwise(transaction: Transaction, photoId: string): void {
  // SQLite evaluates every assignment against the row as it was before the update.
  transaction
    .update(markup)
    .set({
      x1: sql`1 - ${markup.y1}`,
      y1: sql`${markup.x1}`,
      x2: sql`1 - ${markup.y2}`,
      y2: sql`${markup.x2}`
    })
    .where(eq(markup.photoId, photoId))
    .run();
}
