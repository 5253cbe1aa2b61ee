import * as fileTransactions from '@/db/file-transactions';
import * as pendingDeletions from '@/db/pending-deletions';
import * as transactions from '@/db/transaction';
import { deleteState } from '@/features/states/state.repository';

import { expectAtomicity } from './atomicity';
import { createPopulatedDevice, type PopulatedDevice } from './populated-device';

afterEach(() => jest.restoreAllMocks());

function deleteFirstState({ services, states }: PopulatedDevice) {
  return fileTransactions.commitDeletion(services, transaction =>
    deleteState(transaction, states[0].id)
  );
}

it.each([
  {
    defect: 'startup does not delete the pending files',
    injectDefect: () => jest.spyOn(fileTransactions, 'deletePendingFiles').mockResolvedValue()
  },
  {
    defect: 'a deletion does not record its files',
    injectDefect: () => jest.spyOn(pendingDeletions, 'markFilesObsolete').mockReturnValue()
  },
  {
    defect: 'statements run outside a transaction',
    injectDefect: () =>
      jest
        .spyOn(transactions, 'executeTransaction')
        .mockImplementation((database, writeRows) =>
          writeRows(database as transactions.Transaction)
        )
  }
])('fails when $defect', async ({ injectDefect }) => {
  const device = await createPopulatedDevice();

  injectDefect();

  await expect(expectAtomicity(device, 'a kill', { run: deleteFirstState })).rejects.toThrow(
    'No recovery from a kill'
  );
});
