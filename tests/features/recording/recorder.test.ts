import { findDraft } from '@/features/video/draft.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { advanceClock, createSession, settlePromise, startSession } from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  { strategy: "the camera's own pause", canPause: true, segmentCount: 1 },
  { strategy: 'segments', canPause: false, segmentCount: 2 }
])('with $strategy', ({ canPause, segmentCount }) => {
  /** Records for 5 s, pauses for 60 s and records for 4 s, with a marker 2 s into each part. */
  async function recordWithPause(startLatencyMs = 0) {
    const session = await startSession({ canPause, startLatencyMs });
    await session.markAfter(2000);
    await advanceClock(3000);
    await session.recorder.pauseRecording();
    await advanceClock(60_000);
    await session.recorder.resumeRecording(session.camera);
    await session.markAfter(2000);
    await session.stopAfter(2000);

    return session;
  }

  it('excludes paused time from the duration and the marker times', async () => {
    const { readVideo } = await recordWithPause();

    expect(readVideo()).toMatchObject({ durationMs: 9000, markerTimesMs: [2000, 7000] });
  });

  it('excludes paused time from the timer and the ticks', async () => {
    const { recorder, getState } = await recordWithPause();

    expect(recorder.getElapsedMs()).toBe(9000);
    expect(getState().markerTimesMs).toEqual([2000, 7000]);
  });

  it('subtracts the start latency of each segment from the marker times', async () => {
    const { readVideo } = await recordWithPause(400);

    expect(readVideo().markerTimesMs).toEqual([1600, 7000 - 400 * segmentCount]);
  });

  it(`moves ${segmentCount} file(s) from the cache to private storage`, async () => {
    const { services, readVideo } = await recordWithPause();

    expect(readVideo().segments).toHaveLength(segmentCount);
    expect(services.storage.listCachePaths()).toEqual([]);
    expectConsistentStorage(services);
  });

  it('refuses a marker while paused', async () => {
    const { recorder, readVideo } = await startSession({ canPause });
    await advanceClock(2000);
    await recorder.pauseRecording();

    expect(recorder.addMarker()).toBe(false);
    expect(readVideo().markerCount).toBe(0);
  });

  it('saves a session that is stopped while paused', async () => {
    const { recorder, stopAfter, readVideo } = await startSession({ canPause });
    await advanceClock(2000);
    await recorder.pauseRecording();

    await stopAfter(30_000);

    expect(readVideo()).toMatchObject({ durationMs: 2000, problem: null });
  });

  it('ignores a Resume that directly follows Pause', async () => {
    const { recorder, camera, getState } = await startSession({ canPause });
    await advanceClock(2000);

    await Promise.all([recorder.pauseRecording(), recorder.resumeRecording(camera)]);

    expect(getState()).toMatchObject({ status: 'paused', interruption: null });
  });
});

it('ignores Pause until the camera has had time to start', async () => {
  const { recorder, camera, getState } = await startSession();

  await recorder.pauseRecording();

  expect(getState().status).toBe('recording');
  expect(camera.recording?.isPaused).toBe(false);
});

it("ends the segment when the camera's own pause rejects", async () => {
  const { recorder, camera, getState } = await startSession();
  jest.spyOn(camera, 'toggleRecordingPause').mockRejectedValue(new Error('Toggle failed'));
  await advanceClock(2000);

  await recorder.pauseRecording();

  expect(getState().status).toBe('paused');
  expect(camera.recording).toBeNull();
});

it('starts one recording for two Record commands', async () => {
  const { recorder, camera, readVideo } = createSession();

  await Promise.all([
    recorder.startRecording(camera, false),
    recorder.startRecording(camera, false)
  ]);

  expect(readVideo().segments).toHaveLength(1);
});

it('delays a Stop that directly follows Record, so that the file has frames', async () => {
  const { recorder, readVideo } = await startSession({ startLatencyMs: 400 });

  await settlePromise(recorder.stopRecording());

  expect(readVideo()).toMatchObject({ durationMs: 600, problem: null });
});

it('seeds the draft with the sharpen default', async () => {
  const services = createTestAppServices();
  services.keyValueStorage.setValue('sharpenDefault', false);

  const { readVideo } = await startSession({}, services);

  expect(findDraft(services.store.database, readVideo().openDraftId ?? '')?.sharpen).toBe(false);
});

describe('markers', () => {
  it('commits each marker as it is made', async () => {
    const { markAfter, readVideo } = await startSession();

    await markAfter(1000);

    expect(readVideo().markerCount).toBe(1);
  });

  it('refuses a marker before Record', () => {
    const { recorder } = createSession();

    expect(recorder.addMarker()).toBe(false);
  });

  it('puts a marker made before the first frame at 0', async () => {
    const { markAfter, stopAfter, readVideo } = await startSession({ startLatencyMs: 400 });

    await markAfter(0);
    await stopAfter(5000);

    expect(readVideo().markerTimesMs).toEqual([0]);
  });

  it('snaps a marker made at Stop to durationMs − 1', async () => {
    const { markAfter, stopAfter, readVideo } = await startSession();

    await markAfter(5000);
    await stopAfter(0);

    expect(readVideo().markerTimesMs).toEqual([4999]);
  });

  it('shows one tick for markers that are closer than 200 ms', async () => {
    const { markAfter, getState } = await startSession();

    await markAfter(1000);
    await markAfter(199);

    expect(getState().markerTimesMs).toEqual([1000]);
  });

  it("keeps a marker's time when the phone's clock changes", async () => {
    const { markAfter, getState } = await startSession();

    jest.setSystemTime(Date.now() - 3_600_000);
    await markAfter(1000);

    expect(getState().markerTimesMs).toEqual([1000]);
  });

  it('does not take a missing end of the file for start latency', async () => {
    const { recorder, camera, markAfter, stopAfter, readVideo } = createSession();
    camera.videoScript = { durationMs: 20_000 };
    await recorder.startRecording(camera, false);

    await markAfter(15_000);
    await stopAfter(15_000);

    expect(readVideo().markerTimesMs).toEqual([15_000]);
  });
});
