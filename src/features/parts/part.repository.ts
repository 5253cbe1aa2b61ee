import { and, asc, count, desc, eq, gt, ne, sql, type SQL } from 'drizzle-orm';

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

type PartValues = PartDetails & Pick<PartRow, 'id' | 'stateId'>;

const MAX_SUGGESTION_COUNT = 3;

/** The first line of a part's `searchText`, whose length can differ from that of the name. */
export const partNameSearchText = sql<string>`substr(
  ${parts.searchText}, 1, instr(${parts.searchText} || char(10), char(10)) - 1
)`;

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

export function findPartStateId(
  database: Database,
  partId: string | undefined
): string | undefined {
  return partId && database.select().from(parts).where(eq(parts.id, partId)).get()?.stateId;
}

/** Adds a part after the state's other parts. */
export function insertPart(
  transaction: Transaction,
  { id, stateId, ...details }: PartValues
): void {
  const columns = createDetailColumns(details);
  transaction
    .insert(parts)
    .values({ id, stateId, position: selectNextPosition(stateId), ...columns })
    .run();
}

/** Updates the part with this `id`, or inserts it when none exists. */
export function upsertPart(transaction: Transaction, part: PartValues): void {
  const updatedRows = transaction
    .update(parts)
    .set(createDetailColumns(part))
    .where(eq(parts.id, part.id))
    .returning({ id: parts.id })
    .all();
  if (updatedRows.length === 0) {
    insertPart(transaction, part);
  }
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

/** Returns names from any project that contain `text`: prefix matches first, then by frequency. */
export function getPartNameSuggestions(
  database: Database,
  text: string,
  excludedPartId: string
): string[] {
  const name = text.trim();
  if (name === '') {
    return [];
  }
  const matchIndex = sql`instr(${partNameSearchText}, ${createSearchText(name)})`;
  return database
    .select({ name: parts.name })
    .from(parts)
    .where(and(gt(matchIndex, 0), ne(parts.name, name), ne(parts.id, excludedPartId)))
    .groupBy(parts.name)
    .orderBy(gt(matchIndex, 1), desc(count()), asc(parts.name))
    .limit(MAX_SUGGESTION_COUNT)
    .all()
    .map(part => part.name);
}
