import { recoverRecordings } from '@/features/recording/recovery.service';
import { StorageFullError } from '@/lib/storage-full-error';
import { failCalls } from '@tests/support/fail-calls';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';

import { advanceClock, createSession, startSession } from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('interruption', () => {
  it('leaves the session paused when the camera stops by itself', async () => {
    const { camera, recorder, getState } = await startSession();
    await advanceClock(5000);

    camera.stopRecording();
    await advanceClock(60_000);

    expect(getState()).toMatchObject({ status: 'paused', interruption: 'complete' });
    expect(recorder.getElapsedMs()).toBe(5000);
  });

  it('resumes in a new segment of the same timeline', async () => {
    const { camera, recorder, markAfter, stopAfter, readVideo } = await startSession();
    await markAfter(2000);
    await advanceClock(3000);
    await recorder.interruptRecording();
    await advanceClock(60_000);

    await recorder.resumeRecording(camera);
    await markAfter(1000);
    await stopAfter(1000);

    expect(readVideo()).toMatchObject({ durationMs: 7000, markerTimesMs: [2000, 6000] });
  });

  it("stores the file when it comes during the camera's own pause", async () => {
    const { services, recorder, readVideo } = await startSession();
    await advanceClock(5000);
    await recorder.pauseRecording();

    await recorder.interruptRecording();

    expect(listMediaPaths(services)).toEqual([readVideo().segments[0].path]);
  });

  it('pauses a recording that was still starting', async () => {
    const { camera, recorder, getState } = createSession();

    await Promise.all([recorder.startRecording(camera, false), recorder.interruptRecording()]);

    expect(getState().status).toBe('paused');
    expect(camera.recording).toBeNull();
  });
});

describe('a rejected recordVideo', () => {
  it('yields a draft with its markers when the file is playable', async () => {
    const { camera, markAfter, stopAfter, readVideo } = await startSession();
    await markAfter(2000);
    await advanceClock(3000);

    camera.failRecording({ isPlayable: true });
    await stopAfter(1000);

    expect(readVideo()).toMatchObject({ problem: null, durationMs: 5000, markerTimesMs: [2000] });
  });

  it('keeps and reports an unplayable file', async () => {
    const { services, camera, stopAfter, getState } = await startSession();
    await advanceClock(2000);

    camera.failRecording({ isPlayable: false });
    await stopAfter(1000);

    expect(getState().outcome?.problem).toBe('unplayable');
    expect(listMediaPaths(services)).toHaveLength(1);
  });

  it('leaves the later segments reviewable', async () => {
    const { camera, recorder, markAfter, stopAfter, readVideo } = await startSession();
    await markAfter(5000);
    camera.failRecording({ isPlayable: false });
    await advanceClock(1000);

    await recorder.resumeRecording(camera);
    await markAfter(1000);
    await stopAfter(1000);

    expect(readVideo()).toMatchObject({ problem: 'partlyUnplayable', markerTimesMs: [1000] });
  });

  it('returns to idle without rows when the camera never started', async () => {
    const { services, camera, recorder, getState, readVideo } = createSession();
    failCalls(services, 'recordVideo');

    await recorder.startRecording(camera, false);
    await advanceClock(100);

    expect(getState()).toMatchObject({ status: 'idle', interruption: 'notStarted' });
    expect(readVideo()).toBeUndefined();
  });

  it('keeps the earlier segment when the camera does not start again', async () => {
    const session = await startSession({ canPause: false });
    await advanceClock(5000);
    await session.recorder.pauseRecording();
    await advanceClock(1000);
    failCalls(session.services, 'recordVideo');

    await session.recorder.resumeRecording(session.camera);
    await session.stopAfter(1000);

    expect(session.readVideo()).toMatchObject({ problem: null, durationMs: 5000 });
    expectConsistentStorage(session.services);
  });
});

describe('storage', () => {
  it('refuses to start when less than a minute fits', async () => {
    const { services, camera, recorder, readVideo } = createSession();
    services.storage.setFreeSpace(300_000_000);

    await expect(recorder.startRecording(camera, false)).rejects.toThrow(StorageFullError);
    expect(readVideo()).toBeUndefined();
  });

  it('stops and saves when storage becomes low', async () => {
    const { services, markAfter, getState, readVideo } = await startSession();
    await markAfter(3000);

    services.storage.setFreeSpace(199_000_000);
    await advanceClock(2000);

    expect(getState().outcome).toMatchObject({ stopReason: 'lowStorage', problem: null });
    expect(readVideo().markerTimesMs).toEqual([3000]);
  });

  it('keeps recording when free space cannot be measured', async () => {
    const { services, getState } = await startSession();

    failCalls(services, 'getFreeSpaceBytes', Infinity);
    await advanceClock(10_000);

    expect(getState().status).toBe('recording');
  });

  it('moves the file out of the cache even when full storage fails the commit', async () => {
    const { services, stopAfter, getState, readVideo } = await startSession();
    services.storage.fillBeforeCall(call => call.operation === 'commit');

    await stopAfter(5000);

    expect(getState().outcome?.problem).toBe('unsaved');
    expect(listMediaPaths(services)).toEqual([readVideo().segments[0].path]);
  });

  it('completes the save later when the move fails', async () => {
    const { services, markAfter, stopAfter, readVideo } = await startSession();
    await markAfter(2000);
    const removeFailure = failCalls(services, 'moveFile', Infinity);
    await stopAfter(3000);
    removeFailure();

    await recoverRecordings(services);

    expect(readVideo()).toMatchObject({ problem: null, markerTimesMs: [2000] });
  });

  it('leaves no timer running after Stop', async () => {
    const { stopAfter } = await startSession();

    await stopAfter(5000);

    expect(jest.getTimerCount()).toBe(0);
  });
});
