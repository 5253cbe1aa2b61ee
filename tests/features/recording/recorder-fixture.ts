import { Recorder } from '@/features/recording/recorder';
import { recoverRecordings } from '@/features/recording/recovery.service';
import { getVideoListItems } from '@/features/recording/video-list.repository';
import { getMarkers } from '@/features/video/marker.repository';
import { getSegments } from '@/features/video/video-source.repository';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { relaunchServices, type RelaunchOptions } from '@tests/support/create-test-services';
import { createProject } from '@tests/support/factories';

/** Longer than the toggle lock and the probe's retries together. */
const SETTLE_TIMEOUT_MS = 3000;

export function advanceClock(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs the fake timers that `promise` waits for. */
export async function settlePromise<TResult>(promise: Promise<TResult>) {
  await Promise.allSettled([promise, advanceClock(SETTLE_TIMEOUT_MS)]);

  return promise;
}

/** Returns the project's videos, newest first, with their segments and marker times. */
export function readVideos({ store: { database } }: TestAppServices, projectId: string) {
  return getVideoListItems(database, projectId).map(video => ({
    ...video,
    segments: getSegments(database, video.id),
    markerTimesMs: getMarkers(database, video.openDraftId ?? '').map(marker => marker.timeMs)
  }));
}

/** Needs fake timers. */
export function createSession(services = createTestAppServices()) {
  const { camera } = services;
  const projectId = createProject(services).id;
  const recorder = new Recorder(services, projectId);

  return {
    services,
    camera,
    projectId,
    recorder,
    getState: recorder.store.getState,
    readVideo: (launchServices = services) => readVideos(launchServices, projectId)[0],
    async markAfter(durationMs: number) {
      await advanceClock(durationMs);
      recorder.addMarker();
    },
    async stopAfter(durationMs: number) {
      await advanceClock(durationMs);
      await settlePromise(recorder.stopRecording());
    }
  };
}

export async function startSession(
  cameraSettings: { canPause?: boolean; startLatencyMs?: number } = {},
  services?: TestAppServices
) {
  const session = createSession(services);
  Object.assign(session.camera, cameraSettings);
  await session.recorder.startRecording(session.camera, false);

  return session;
}

/** Returns a session that has recorded for 5 s, with a marker at 2 s. */
export async function startMarkedSession(...args: Parameters<typeof startSession>) {
  const session = await startSession(...args);
  await session.markAfter(2000);
  await advanceClock(3000);

  return session;
}

export function relaunchApp(services: TestAppServices, options?: RelaunchOptions) {
  return createTestAppServices(relaunchServices(services, options));
}

export async function relaunchAndRecover(services: TestAppServices, options?: RelaunchOptions) {
  const nextServices = relaunchApp(services, options);
  await settlePromise(recoverRecordings(nextServices));

  return nextServices;
}
