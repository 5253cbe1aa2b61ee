import { recoverRecordings } from '@/features/recording/recovery.service';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { relaunchApp, settlePromise, startMarkedSession } from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

type Fault = 'kill' | 'full storage' | 'transient error';

const FAULTS: Fault[] = ['kill', 'full storage', 'transient error'];

/** Returns the services of the next launch, or null when `operation` makes fewer calls. */
async function runWithFault(
  services: TestAppServices,
  { fault, callIndex }: { fault: Fault; callIndex: number },
  operation: () => Promise<void>
) {
  let callCount = 0;
  let killedServices: TestAppServices | undefined;
  services.storage.addCallListener(() => {
    if (callCount++ !== callIndex) {
      return;
    }
    if (fault === 'kill') {
      killedServices = relaunchApp(services);
    } else if (fault === 'full storage') {
      services.storage.setFreeSpace(0);
    }
    throw new Error(`Injected ${fault} at call ${callIndex}`);
  });

  await settlePromise(Promise.allSettled([operation()]));
  services.storage.setFreeSpace(1_000_000_000);

  return callCount > callIndex ? (killedServices ?? relaunchApp(services)) : null;
}

describe.each(['Stop', 'recovery'])('%s', operationName => {
  it.each(FAULTS)('loses nothing to a %s at any file or database call', async fault => {
    let callIndex = 0;
    for (; ; callIndex += 1) {
      jest.clearAllTimers();
      const session = await startMarkedSession();
      const isStop = operationName === 'Stop';
      const services = isStop ? session.services : relaunchApp(session.services);

      const nextServices = await runWithFault(services, { fault, callIndex }, () =>
        isStop ? session.recorder.stopRecording() : recoverRecordings(services)
      );
      if (nextServices === null) {
        break;
      }
      await recoverRecordings(nextServices);

      const expected = { callIndex, problem: null, durationMs: 5000, markerTimesMs: [2000] };
      expect({ callIndex, ...session.readVideo(nextServices) }).toMatchObject(expected);
      expectConsistentStorage(nextServices);
    }
    expect(callIndex).toBeGreaterThan(20);
  });
});
