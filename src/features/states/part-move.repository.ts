import { and, eq, gt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { markup, parts, states } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import { getParts, moveParts } from '@/features/parts/part.repository';
import { clearInvalidPinLinks } from '@/features/states/slot.repository';
import { mergeStateText } from '@/features/states/state-merge.repository';
import { countStates } from '@/features/states/state-order.repository';
import { findStateAtPosition, updateStateText } from '@/features/states/state.repository';

/** Appends the parts, note and label of the state at `position` to those of the state before. */
export function movePartsToPreviousState(
  transaction: Transaction,
  projectId: string,
  position: number
): void {
  const source = findStateAtPosition(transaction, projectId, position);
  const target = findStateAtPosition(transaction, projectId, position - 1);
  if (source === undefined || target === undefined) {
    throw new Error(
      `Project ${projectId} has no states at positions ${position - 1} and ${position}`
    );
  }

  const partIds = getParts(transaction, source.id).map(part => part.id);
  moveParts(transaction, partIds, target.id);
  clearInvalidPinLinks(transaction, source.id);
  updateStateText(transaction, target.id, mergeStateText(target, source));
  updateStateText(transaction, source.id, { changeNote: null, containerLabel: null });
}

/**
 * Moves the content of each state after position 1 back by one. The state at position 1 must have
 * no parts, note or label.
 */
function shiftLaterContent(transaction: Transaction, projectId: string): void {
  const source = alias(states, 'source');
  const isTarget = and(eq(states.projectId, projectId), gt(states.position, 0));
  const isSourceOfTarget = and(
    eq(source.projectId, projectId),
    eq(source.position, sql`${states.position} + 1`)
  );
  const moves = transaction
    .select({
      partId: sql`${parts.id}`.as('moved_part_id'),
      stateId: sql`${states.id}`.as('target_id')
    })
    .from(states)
    .innerJoin(source, isSourceOfTarget)
    .innerJoin(parts, eq(parts.stateId, source.id))
    .where(isTarget)
    .as('moves');

  transaction
    .update(markup)
    .set({ partId: null })
    .from(moves)
    .where(eq(markup.partId, moves.partId))
    .run();
  // SQLite evaluates the FROM clause before it changes the first row.
  transaction
    .update(parts)
    .set({ stateId: sql`${moves.stateId}` })
    .from(moves)
    .where(eq(parts.id, moves.partId))
    .run();
  transaction
    .update(states)
    .set({
      changeNote: source.changeNote,
      containerLabel: source.containerLabel,
      searchText: source.searchText
    })
    .from(source)
    .where(and(isTarget, isSourceOfTarget))
    .run();
  transaction
    .update(states)
    .set({ changeNote: null, containerLabel: null, searchText: '' })
    .where(and(isTarget, eq(states.position, countStates(transaction, projectId) - 1)))
    .run();
}

/** Equals `movePartsToPreviousState` at each position in turn, in a fixed number of statements. */
export function moveAllPartsToPreviousStates(transaction: Transaction, projectId: string): void {
  if (countStates(transaction, projectId) > 1) {
    movePartsToPreviousState(transaction, projectId, 1);
    shiftLaterContent(transaction, projectId);
  }
}
