import { commitDeletion } from '@/db/file-transactions';
import { deleteState, insertStates, moveState } from '@/features/states/state.repository';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

const STATE_OPTIONS = [...'ABCD'].map(changeNote => ({ changeNote }));

function formatOrder(services: TestAppServices) {
  return getStoredStates(services)
    .map(state => `${state.position}${state.changeNote}`)
    .join(' ');
}

it.each([
  [0, 2, '0B 1C 2A 3D'],
  [3, 1, '0A 1D 2B 3C'],
  [1, 1, '0A 1B 2C 3D'],
  [0, 99, '0B 1C 2D 3A']
])('moves the state at position %i to %i', (source, target, expectedOrder) => {
  const { services, runTransaction, states } = createProjectFixture(STATE_OPTIONS);

  runTransaction(transaction => moveState(transaction, states[source].id, target));

  expect(formatOrder(services)).toBe(expectedOrder);
});

it('closes the gap in positions after a deletion', async () => {
  const { services, states } = createProjectFixture(STATE_OPTIONS);

  await commitDeletion(services, transaction => deleteState(transaction, states[1].id));

  expect(formatOrder(services)).toBe('0A 1C 2D');
});

it('deletes the files of every slot with the state', async () => {
  const { services, states } = createProjectFixture([{ slots: ['detail1', 'tray'] }, {}]);

  await commitDeletion(services, transaction => deleteState(transaction, states[0].id));

  expectConsistentStorage(services);
});

it('refuses a state without a primary photo', () => {
  const { runTransaction, projectId } = createProjectFixture();
  const newStates = [{ id: 'state', primaryPhotoId: 'missing' }];

  expect(() =>
    runTransaction(transaction => insertStates(transaction, projectId, newStates))
  ).toThrow('FOREIGN KEY');
});
