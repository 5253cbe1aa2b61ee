import { commitDeletion } from '@/db/file-transactions';
import { deleteProject } from '@/features/projects/project.repository';
import { recoverRecordings } from '@/features/recording/recovery.service';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { failCalls } from '@tests/support/fail-calls';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { createTestVideo } from '@tests/support/test-videos';

import {
  advanceClock,
  relaunchAndRecover,
  relaunchApp,
  settlePromise,
  startMarkedSession,
  startSession
} from './recorder-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a kill', () => {
  it('turns a playable file into a draft with its markers', async () => {
    const { services, readVideo } = await startMarkedSession();

    const nextServices = await relaunchAndRecover(services, { movesDocumentDirectory: true });

    expect(readVideo(nextServices)).toMatchObject({ problem: null, markerTimesMs: [2000] });
    expectConsistentStorage(nextServices);
  });

  it('corrects the start latency of a complete segment, but not of the interrupted one', async () => {
    const session = await startMarkedSession({ canPause: false, startLatencyMs: 400 });
    await session.recorder.pauseRecording();
    await advanceClock(1000);
    await session.recorder.resumeRecording(session.camera);
    await session.markAfter(1000);
    await advanceClock(2000);

    const nextServices = await relaunchAndRecover(session.services);

    expect(session.readVideo(nextServices).markerTimesMs).toEqual([1600, 4600 + 1000]);
  });

  it('reports an unplayable file and keeps it', async () => {
    const { services, readVideo } = await startMarkedSession();

    const nextServices = await relaunchAndRecover(services, { isRecordingPlayable: false });

    expect(readVideo(nextServices).problem).toBe('unplayable');
    expect(listMediaPaths(nextServices)).toHaveLength(1);
  });

  it('does not take a photo in the camera directory for the recording', async () => {
    const { services, camera, readVideo } = await startMarkedSession();
    const nextServices = relaunchApp(services);
    await advanceClock(1000);
    nextServices.storage.writeFile(`${camera.recordingDirectoryUri}shot.jpg`, Uint8Array.of(1));

    await recoverRecordings(nextServices);

    expect(readVideo(nextServices).durationMs).toBe(5000);
    expect(nextServices.storage.listCachePaths()).toEqual(['Camera/shot.jpg']);
  });
});

describe('file ownership', () => {
  it('does not touch the recording in progress', async () => {
    const { services, stopAfter, readVideo } = await startMarkedSession();

    await recoverRecordings(services);
    await stopAfter(4000);

    expect(readVideo()).toMatchObject({ problem: null, durationMs: 9000 });
  });

  it("does not give a later session's file to a session whose own file is gone", async () => {
    const first = await startMarkedSession();
    const secondServices = relaunchApp(first.services);
    secondServices.storage.removeFile(first.camera.recording?.uri ?? '');
    const second = await startMarkedSession({}, secondServices);

    const nextServices = await relaunchAndRecover(secondServices);

    expect(first.readVideo(nextServices)).toMatchObject({ problem: 'unplayable', sizeBytes: 0 });
    expect(second.readVideo(nextServices)).toMatchObject({ problem: null, durationMs: 5000 });
  });

  it('gives two killed sessions their own files when no recovery ran between them', async () => {
    const first = await startMarkedSession();
    const second = await startSession({}, relaunchApp(first.services));
    await advanceClock(8000);

    const nextServices = await relaunchAndRecover(second.services);

    expect(first.readVideo(nextServices).durationMs).toBe(5000);
    expect(second.readVideo(nextServices).durationMs).toBe(8000);
  });

  it("does not give a deleted project's file to a later session", async () => {
    const first = await startMarkedSession();
    const services = relaunchApp(first.services);
    await commitDeletion(services, transaction => deleteProject(transaction, first.projectId));
    failCalls(services, 'recordVideo');

    const second = await startSession({}, services);
    await second.stopAfter(1000);

    expect(second.readVideo()).toBeUndefined();
  });

  it('keeps a video whose rows were lost', async () => {
    const services = createTestAppServices();
    services.storage.writeFile(`${services.camera.recordingDirectoryUri}a.mp4`, createTestVideo());

    await recoverRecordings(services);

    expect(services.storage.listCachePaths()).toEqual(['orphaned-recordings/a.mp4']);
  });

  it('corrects the markers once when two recoveries overlap', async () => {
    const { services, recorder, readVideo } = await startMarkedSession({ startLatencyMs: 400 });
    await recorder.interruptRecording();
    const nextServices = relaunchApp(services);
    failCalls(nextServices, 'openPlayer');
    const firstRecovery = recoverRecordings(nextServices);
    await advanceClock(0);

    await settlePromise(Promise.all([firstRecovery, recoverRecordings(nextServices)]));

    expect(readVideo(nextServices).markerTimesMs).toEqual([1600]);
  });
});
