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

/** Ascending order empties each state before it receives the content of the next one. */
export function moveAllPartsToPreviousStates(transaction: Transaction, projectId: string): void {
  const stateCount = countStates(transaction, projectId);
  for (let position = 1; position < stateCount; position += 1) {
    movePartsToPreviousState(transaction, projectId, position);
  }
}
