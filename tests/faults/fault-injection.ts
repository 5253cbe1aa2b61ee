import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { relaunchServices, type TestServices } from '@tests/support/create-test-services';

import { launchServices } from './populated-device';

export const FAULTS = ['full storage', 'a kill', 'an I/O error'] as const;
export type Fault = (typeof FAULTS)[number];

const SQL_WRITES = ['insert', 'update', 'delete', 'commit'];
const FREED_BYTES = 1_000_000_000;

export interface FaultTrial {
  /** The fault occurs during this call. `killSignal` is aborted at the instant of a kill. */
  runOperation: (killSignal: AbortSignal) => Promise<unknown>;
  /** Receives the next launch. `result` is null when the operation was killed. */
  expectRecovery: (services: TestAppServices, result: PromiseSettledResult<unknown> | null) => void;
}

export function copyDevice(services: TestAppServices) {
  return createTestAppServices(relaunchServices(services));
}

/** Fails the file or database call at `callIndex`, counted from now. */
function injectFault(services: TestAppServices, fault: Fault, callIndex: number) {
  const killController = new AbortController();
  const injection: { killSignal: AbortSignal; callText?: string; nextLaunch?: TestServices } = {
    killSignal: killController.signal
  };
  let callCount = 0;

  services.storage.addCallListener(({ kind, operation, target }) => {
    if (callCount++ !== callIndex) {
      return;
    }
    injection.callText = kind === 'file' ? `${operation} ${target}` : target;
    if (fault === 'a kill') {
      injection.nextLaunch = relaunchServices(services);
      killController.abort();
    }
    if (fault !== 'full storage') {
      throw new Error(`Injected ${fault}`);
    }
    // A file write then fails by itself and leaves a partial file.
    services.storage.setFreeSpace(0);
    if (SQL_WRITES.includes(operation)) {
      throw new Error('database or disk is full');
    }
  });

  return injection;
}

/**
 * Runs a trial on a new copy of `device` for each file or database call of its operation. Each run
 * injects `fault` at that call, relaunches the app and checks the recovery.
 */
export async function expectRecoveryAtEveryCall(
  device: TestAppServices,
  fault: Fault,
  createTrial: (services: TestAppServices) => FaultTrial
) {
  for (let callIndex = 0; ; callIndex += 1) {
    const services = copyDevice(device);
    const { runOperation, expectRecovery } = createTrial(services);
    const injection = injectFault(services, fault, callIndex);

    const [result] = await Promise.allSettled([runOperation(injection.killSignal)]);
    if (injection.callText === undefined) {
      expect(callIndex).toBeGreaterThan(0);
      return;
    }
    services.storage.setFreeSpace(FREED_BYTES);
    const nextServices = await launchServices(injection.nextLaunch ?? relaunchServices(services));

    try {
      expectRecovery(nextServices, injection.killSignal.aborted ? null : result);
    } catch (cause) {
      throw new Error(`No recovery from ${fault} at call ${callIndex}: ${injection.callText}`, {
        cause
      });
    }
    services.database.sqlite.close();
    nextServices.database.sqlite.close();
  }
}
