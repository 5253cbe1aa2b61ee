import { commitDeletion } from '@/db/file-transactions';
import { states } from '@/db/schema/state-tables';
import { splitSlotIntoState } from '@/features/states/state-merge.repository';
import { extractDraft } from '@/features/video-review/extraction.service';
import { FrameSource } from '@/features/video/frame-source';
import { deleteVideoSource, getTimeline } from '@/features/video/video-source.repository';
import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject, createState, type StateOptions } from '@tests/support/factories';
import { createDraft, createVideoDraft } from '@tests/support/video-factories';

let services: TestAppServices;
let projectId: string;

function advanceClock() {
  jest.setSystemTime(Date.now() + 1000);
}

function capturePhoto(changeNote: string, options?: StateOptions) {
  advanceClock();

  return createState(services, projectId, { changeNote, ...options });
}

function captureVideo() {
  advanceClock();

  return createVideoDraft(services, projectId, { sharpen: false }).videoSourceId;
}

async function extractTimes(videoSourceId: string, markerTimesMs: number[]) {
  advanceClock();
  const draftId = createDraft(services, videoSourceId, { markerTimesMs, sharpen: false });
  const frameSource = new FrameSource(
    services,
    getTimeline(services.store.database, videoSourceId)
  );
  await extractDraft(services, frameSource, draftId, new AbortController());
}

/** Identifies a photo by its note and a frame by its time. */
function listStates() {
  const rows = services.store.database.select().from(states).orderBy(states.position).all();

  return rows.map(state => state.changeNote ?? state.sourceTimeMs);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'queueMicrotask'] });
  services = createTestAppServices();
  projectId = createProject(services).id;
});

afterEach(() => jest.useRealTimers());

it('puts a draft extracted late between the photos taken before and after the video', async () => {
  capturePhoto('before');
  const video = captureVideo();
  capturePhoto('after');

  await extractTimes(video, [5000, 1000]);

  expect(listStates()).toEqual(['before', 1000, 5000, 'after']);
});

it('orders two videos by capture time when the second is extracted first', async () => {
  const [firstVideo, secondVideo] = [captureVideo(), captureVideo()];
  await extractTimes(secondVideo, [1000]);

  await extractTimes(firstVideo, [50_000]);

  expect(listStates()).toEqual([50_000, 1000]);
});

it('puts a video after the states of an earlier video that was deleted', async () => {
  const [firstVideo, secondVideo] = [captureVideo(), captureVideo()];
  await extractTimes(firstVideo, [50_000]);
  await commitDeletion(services, transaction => deleteVideoSource(transaction, firstVideo));

  await extractTimes(secondVideo, [1000]);

  expect(listStates()).toEqual([null, 1000]);
});

it('puts a video after an earlier detail photo that later became its own state', async () => {
  const stateId = capturePhoto('before', { slots: ['detail1'] }).id;
  const video = captureVideo();
  advanceClock();
  services.store.runTransaction(transaction =>
    splitSlotIntoState(transaction, { stateId, slot: 'detail1', newStateId: 'split' })
  );

  await extractTimes(video, [1000]);

  expect(listStates()).toEqual(['before', null, 1000]);
});

it('inserts the states of a second draft among the earlier ones by time', async () => {
  capturePhoto('before');
  const video = captureVideo();
  await extractTimes(video, [2000, 6000]);
  capturePhoto('after');

  await extractTimes(video, [1000, 3000, 4000, 9000]);

  expect(listStates()).toEqual(['before', 1000, 2000, 3000, 4000, 6000, 9000, 'after']);
});
