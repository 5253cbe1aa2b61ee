import { range } from 'es-toolkit/math';

import type { Transaction } from '@/db/transaction';
import { getMarks } from '@/features/markup/markup.repository';
import {
  moveAllPartsToPreviousStates,
  movePartsToPreviousState
} from '@/features/states/part-move.repository';
import { createMark, createProject, type StateOptions } from '@tests/support/factories';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';

const STATES: StateOptions[] = [
  { changeNote: 'Closed', containerLabel: 'Bag A', parts: [{ name: 'Foot' }] },
  { changeNote: 'Lid off', containerLabel: 'Bag B', parts: [{ name: 'Screw' }, { name: 'Lid' }] },
  { containerLabel: 'Bag C', parts: [{ name: 'Clip' }, { name: 'Battery' }] },
  {},
  { changeNote: 'Board out', parts: [{ name: 'Board' }] },
  { changeNote: 'Empty', containerLabel: 'Tin', parts: [{ name: 'Speaker' }] }
];

function getContentAfterMove(
  stateCount: number,
  moveParts: (transaction: Transaction, projectId: string) => void
) {
  const { services, database, projectId, states } = createProjectFixture(
    STATES.slice(0, stateCount)
  );
  for (const { primaryPhotoId, parts } of states) {
    createMark(services, primaryPhotoId, { pinNumber: 1, partId: parts.at(0)?.id });
  }

  services.store.runTransaction(transaction => moveParts(transaction, projectId));

  return getStoredStates(services).map(state => ({
    texts: [state.changeNote, state.containerLabel, state.searchText],
    partNames: state.parts.map(part => part.name),
    isPinLinked: getMarks(database, state.primaryPhotoId)[0].partId !== null
  }));
}

function countMoveStatements(stateCount: number) {
  const { services, projectId } = createProjectFixture(Array(stateCount).fill(STATES[1]));
  services.database.statements.length = 0;
  services.store.runTransaction(transaction =>
    moveAllPartsToPreviousStates(transaction, projectId)
  );

  return services.database.statements.length;
}

it.each([1, 2, 3, 6])('moves all of %i states as one move per state does', stateCount => {
  const expectedContent = getContentAfterMove(stateCount, (transaction, projectId) =>
    range(1, stateCount).forEach(position =>
      movePartsToPreviousState(transaction, projectId, position)
    )
  );

  expect(getContentAfterMove(stateCount, moveAllPartsToPreviousStates)).toEqual(expectedContent);
});

it('leaves other projects unchanged', () => {
  const { services, projectId } = createProjectFixture(STATES);
  const otherProject = createProject(services, { states: STATES });

  services.store.runTransaction(transaction =>
    moveAllPartsToPreviousStates(transaction, projectId)
  );

  const otherStates = getStoredStates(services).filter(state => state.projectId !== projectId);
  expect(otherStates).toEqual(otherProject.states);
});

it('runs as many statements for 40 states as for 4', () => {
  expect(countMoveStatements(40)).toBe(countMoveStatements(4));
});
