import { recoverRecordings } from '@/features/recording/recovery.service';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { StorageFullError } from '@/lib/storage-full-error';
import { runAcrossAppSwitch } from '@tests/features/video/background-decoder';
import { failCalls } from '@tests/support/fail-calls';

import {
  advanceClock,
  relaunchAndRecover,
  relaunchApp,
  settlePromise,
  startMarkedSession
} from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function relaunchWithProbeFailures(failureCount: number) {
  const session = await startMarkedSession();
  const services = relaunchApp(session.services);
  failCalls(services, 'openPlayer', failureCount);

  return { ...session, services };
}

it('retries a failed probe', async () => {
  const { services, readVideo } = await relaunchWithProbeFailures(2);

  await settlePromise(recoverRecordings(services));

  expect(readVideo(services).problem).toBeNull();
});

it('leaves the segment pending when its probe fails on full storage', async () => {
  const { services, readVideo } = await relaunchWithProbeFailures(0);
  services.storage.fillBeforeCall(call => call.operation === 'openPlayer');
  failCalls(services, 'openPlayer', Infinity);

  await expect(recoverRecordings(services)).rejects.toThrow(StorageFullError);
  expect(readVideo(services).problem).toBe('unsaved');
});

it('repeats a failed probe when the app returns from the background', async () => {
  const { services, readVideo } = await relaunchWithProbeFailures(0);

  await runAcrossAppSwitch(services, () => recoverRecordings(services));

  expect(readVideo(services).problem).toBeNull();
});

it('probes a file that was reported as unplayable again at the next launch', async () => {
  const { services, readVideo } = await relaunchWithProbeFailures(Infinity);
  await settlePromise(recoverRecordings(services));

  const nextServices = await relaunchAndRecover(services);

  expect(readVideo(nextServices)).toMatchObject({ problem: null, markerTimesMs: [2000] });
});

it('offers the markers of a segment that is recovered after the rest was extracted', async () => {
  const session = await startMarkedSession({ canPause: false });
  const { services, recorder, readVideo } = session;
  await recorder.pauseRecording();
  await advanceClock(1000);
  await recorder.resumeRecording(session.camera);
  await session.markAfter(1000);
  // Every attempt on the first segment fails.
  failCalls(services, 'openPlayer', 3);
  await session.stopAfter(1000);
  services.store.runTransaction(transaction =>
    updateOpenDraft(transaction, readVideo().openDraftId!, { status: 'extracted' })
  );

  await recoverRecordings(services);

  expect(readVideo().markerTimesMs).toEqual([2000]);
});
