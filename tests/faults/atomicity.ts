import { omit } from 'es-toolkit/object';

import { StorageFullError } from '@/lib/storage-full-error';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';

import { readTables } from './database-content';
import { copyDevice, expectRecoveryAtEveryCall, type Fault } from './fault-injection';
import type { PopulatedDevice } from './populated-device';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const TIMESTAMP = /(?<=_at":)\d+/g;

export interface WriteOperation {
  name: string;
  /** How many transactions change the user's data. Defaults to 1. */
  transactionCount?: number;
  run: (device: PopulatedDevice) => Promise<unknown>;
}

function serializeRows({ database }: TestAppServices) {
  return JSON.stringify(omit(readTables(database.sqlite), ['pending_file_deletions']));
}

/** Zeroes the timestamps and numbers the ids that `initialRows` lacks, so that runs are comparable. */
function normalizeRows(rows: string, initialRows: string) {
  const ids = [...new Set((initialRows + rows).match(UUID))];

  return rows.replace(TIMESTAMP, '0').replace(UUID, id => `id-${ids.indexOf(id)}`);
}

/** Asserts that each file of `initialServices` that still exists has its original content. */
export function expectUnchangedFiles(services: TestAppServices, initialServices: TestAppServices) {
  const changedPaths = listMediaPaths(initialServices).filter(path => {
    const uri = services.storage.documentDirectoryUri + path;
    const file = services.storage.filesByUri.get(uri);

    return file && Buffer.compare(file.bytes, initialServices.storage.getFile(uri).bytes) !== 0;
  });

  expect(changedPaths).toEqual([]);
}

/**
 * Asserts that after `fault` at any call, the rows are those that a run without a fault has between
 * two transactions, that they match the stored files, and that the operation resolved only if
 * every transaction committed.
 */
export async function expectAtomicity(
  device: PopulatedDevice,
  fault: Fault,
  { run, transactionCount = 1 }: Omit<WriteOperation, 'name'>
) {
  const initialRows = serializeRows(device.services);
  const readSnapshot = (services: TestAppServices) =>
    normalizeRows(serializeRows(services), initialRows);

  const reference = copyDevice(device.services);
  const snapshotSet = new Set([readSnapshot(reference)]);
  reference.store.addCommitListener(() => snapshotSet.add(readSnapshot(reference)));
  await run({ ...device, services: reference });
  const snapshots = [...snapshotSet];
  expect({ transactionCount: snapshots.length - 1 }).toEqual({ transactionCount });

  await expectRecoveryAtEveryCall(device.services, fault, services => ({
    runOperation: async () => run({ ...device, services }),
    expectRecovery(nextServices, result) {
      const committedCount = snapshots.indexOf(readSnapshot(nextServices));
      expect(committedCount).not.toBe(-1);
      expectConsistentStorage(nextServices);
      expectUnchangedFiles(nextServices, device.services);
      if (result !== null) {
        expect(result.status).toBe(committedCount === transactionCount ? 'fulfilled' : 'rejected');
      }
      if (result?.status === 'rejected' && fault === 'full storage') {
        expect(result.reason).toBeInstanceOf(StorageFullError);
      }
    }
  }));
}
