import { commitDeletion } from '@/db/file-transactions';
import { runStartupCleanup } from '@/db/startup-cleanup';
import { deleteState } from '@/features/states/state.repository';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

const MEBIBYTE = 1024 * 1024;

/** As on a phone, every commit needs free space for the log, even one that only deletes rows. */
async function launchWithFreeSpace(freeBytes: number) {
  const { services, states } = createProjectFixture(2);
  const { storage } = services;
  storage.addCallListener(({ operation }) => {
    if (operation === 'commit' && storage.freeBytes === 0) {
      throw new Error('database or disk is full');
    }
  });
  storage.setFreeSpace(freeBytes);
  await runStartupCleanup(services);

  function deleteStateAt(index: number) {
    return commitDeletion(services, transaction => deleteState(transaction, states[index].id));
  }

  return { services, storage, deleteStateAt };
}

it('deletes each time that storage fills up', async () => {
  const { services, storage, deleteStateAt } = await launchWithFreeSpace(100 * MEBIBYTE);
  storage.setFreeSpace(0);
  await deleteStateAt(0);
  storage.setFreeSpace(0);

  await deleteStateAt(1);

  expect(getStoredStates(services)).toEqual([]);
  expectConsistentStorage(services);
});

it('deletes on full storage after a launch with less space than a whole reserve', async () => {
  const { services, storage, deleteStateAt } = await launchWithFreeSpace(MEBIBYTE);
  storage.setFreeSpace(0);

  await deleteStateAt(0);

  expect(getStoredStates(services)).toHaveLength(1);
});

it('creates a missing reserve at the next deletion that has space', async () => {
  const { services, storage, deleteStateAt } = await launchWithFreeSpace(0);
  storage.setFreeSpace(MEBIBYTE);
  await deleteStateAt(0);
  storage.setFreeSpace(0);

  await deleteStateAt(1);

  expect(getStoredStates(services)).toEqual([]);
});

it('leaves half of the remaining space for other writes', async () => {
  const { storage } = await launchWithFreeSpace(2 * MEBIBYTE);

  expect(storage.freeBytes).toBe(MEBIBYTE);
});
