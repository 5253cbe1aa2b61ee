import { asc, eq, sql, type SQL } from 'drizzle-orm';

import { parts, type PartRow } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { createSearchText } from '@/lib/search-text';
import { trimToNull } from '@/lib/text';
import type { Database } from '@/platform/services/database';

export interface PartDetails {
  name: string;
  quantity: number;
  note?: string | null;
}

function createDetailColumns(
  details: PartDetails
): Pick<PartRow, keyof PartDetails | 'searchText'> {
  const name = details.name.trim();
  const note = trimToNull(details.note);
  return { name, quantity: details.quantity, note, searchText: createSearchText(name, note) };
}

function selectNextPosition(stateId: string): SQL<number> {
  return sql`(select coalesce(max(position) + 1, 0) from ${parts} where state_id = ${stateId})`;
}

export function getParts(database: Database, stateId: string): PartRow[] {
  return database
    .select()
    .from(parts)
    .where(eq(parts.stateId, stateId))
    .orderBy(asc(parts.position))
    .all();
}

/** Adds a part after the state's other parts. */
export function insertPart(
  transaction: Transaction,
  { id, stateId, ...details }: PartDetails & { id: string; stateId: string }
): void {
  transaction
    .insert(parts)
    .values({ id, stateId, position: selectNextPosition(stateId), ...createDetailColumns(details) })
    .run();
}

export function updatePart(transaction: Transaction, partId: string, details: PartDetails): void {
  transaction.update(parts).set(createDetailColumns(details)).where(eq(parts.id, partId)).run();
}

/** Appends the parts, in the order of `partIds`, to another state. Pin links are not changed. */
export function moveParts(transaction: Transaction, partIds: string[], stateId: string): void {
  for (const partId of partIds) {
    transaction
      .update(parts)
      .set({ stateId, position: selectNextPosition(stateId) })
      .where(eq(parts.id, partId))
      .run();
  }
}
