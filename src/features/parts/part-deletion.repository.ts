import { and, eq, inArray, isNull } from 'drizzle-orm';

import { checkedParts } from '@/db/schema/guide-tables';
import { markup, parts, type PartRow } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';

/** Everything that `restorePart` needs to undo a deletion. */
export interface DeletedPart {
  part: PartRow;
  pinIds: string[];
  checkedRow: typeof checkedParts.$inferSelect | undefined;
}

/** Deletes the part and unlinks its pins. Returns undefined when the part does not exist. */
export function deletePart(transaction: Transaction, partId: string): DeletedPart | undefined {
  const pins = transaction.select().from(markup).where(eq(markup.partId, partId)).all();
  const checkedRow = transaction
    .select()
    .from(checkedParts)
    .where(eq(checkedParts.partId, partId))
    .get();
  const [part] = transaction.delete(parts).where(eq(parts.id, partId)).returning().all();
  return part && { part, pinIds: pins.map(pin => pin.id), checkedRow };
}

export function restorePart(
  transaction: Transaction,
  { part, pinIds, checkedRow }: DeletedPart
): void {
  transaction.insert(parts).values(part).run();
  transaction
    .update(markup)
    .set({ partId: part.id })
    .where(and(inArray(markup.id, pinIds), isNull(markup.partId)))
    .run();
  if (checkedRow) {
    transaction.insert(checkedParts).values(checkedRow).run();
  }
}
