import { Recorder } from '@/features/recording/recorder';
import { resolveDocumentUri } from '@/platform/file-locations';
import {
  advanceClock,
  readVideos,
  settlePromise
} from '@tests/features/recording/recorder-fixture';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

import { expectUnchangedFiles } from './atomicity';
import { readTables } from './database-content';
import { expectRecoveryAtEveryCall, FAULTS } from './fault-injection';
import { createPopulatedDevice } from './populated-device';

// The recovery of a truncated file waits between its probes.
jest.mock('es-toolkit/promise', () => ({
  ...jest.requireActual('es-toolkit/promise'),
  delay: async () => undefined
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const STEP_DURATION_MS = 1500;

function encodeHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

/** Stores in `contentByUri` what the camera has written to each of its files before the kill. */
function observeCameraFiles(
  { storage, camera }: TestAppServices,
  killSignal: AbortSignal,
  contentByUri: Map<string, string>
) {
  const writeAvailableBytes = storage.writeAvailableBytes.bind(storage);
  storage.writeAvailableBytes = (uri, ...content) => {
    const isComplete = writeAvailableBytes(uri, ...content);
    if (uri.startsWith(camera.recordingDirectoryUri) && !killSignal.aborted) {
      contentByUri.set(uri, encodeHex(storage.getFile(uri).bytes));
    }

    return isComplete;
  };
}

function readSegmentContents(services: TestAppServices, projectId: string) {
  return readVideos(services, projectId)
    .flatMap(video => video.segments)
    .flatMap(
      ({ path }) => services.storage.filesByUri.get(resolveDocumentUri(services.files, path)) ?? []
    )
    .map(file => encodeHex(file.bytes));
}

/** Presses Record, Mark, Pause, Resume, Mark and Stop. Like a user, it continues after an error. */
async function recordSession(
  services: TestAppServices,
  projectId: string,
  killSignal: AbortSignal
) {
  const recorder = new Recorder(services, projectId);
  let markerCount = 0;
  const addMarker = async () => (markerCount += Number(recorder.addMarker()));
  const steps = [
    () => recorder.startRecording(services.camera, false),
    addMarker,
    () => recorder.pauseRecording(),
    () => recorder.resumeRecording(services.camera),
    addMarker
  ];

  for (const runStep of steps) {
    if (!killSignal.aborted) {
      await Promise.allSettled([runStep()]);
      await advanceClock(STEP_DURATION_MS);
    }
  }
  await settlePromise(recorder.stopRecording());

  return markerCount;
}

describe.each([
  { strategy: "the camera's own pause", canPause: true },
  { strategy: 'a segment per pause', canPause: false }
])('a recording with $strategy', ({ canPause }) => {
  it.each(FAULTS)(
    'keeps its video, its markers and earlier data after %s at any call',
    async fault => {
      const device = (await createPopulatedDevice()).services;
      const projectId = createProject(device).id;
      const initialTables = readTables(device.database.sqlite);

      await expectRecoveryAtEveryCall(device, fault, services => {
        const contentByUri = new Map<string, string>();
        let markerCount = 0;
        Object.assign(services.camera, { canPause, videoScript: { width: 32, height: 18 } });

        return {
          async runOperation(killSignal) {
            observeCameraFiles(services, killSignal, contentByUri);
            markerCount = await recordSession(services, projectId, killSignal);
          },
          expectRecovery(nextServices) {
            const tables = readTables(nextServices.database.sqlite);
            const problems = readVideos(nextServices, projectId).map(video => video.problem);
            expect(readSegmentContents(nextServices, projectId)).toEqual([
              ...contentByUri.values()
            ]);
            expect(problems).not.toContain('unsaved');
            expect(tables.markers).toHaveLength(initialTables.markers.length + markerCount);
            for (const [name, initialRows] of Object.entries(initialTables)) {
              expect(tables[name].slice(0, initialRows.length)).toEqual(initialRows);
            }
            expectConsistentStorage(nextServices);
            expectUnchangedFiles(nextServices, device);
          }
        };
      });
    }
  );
});
