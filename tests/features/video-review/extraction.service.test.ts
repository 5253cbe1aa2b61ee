import { countStates } from '@/features/states/state-order.repository';
import { getStatePhotos } from '@/features/states/state.repository';
import { extractDraft } from '@/features/video-review/extraction.service';
import { findDraft } from '@/features/video/draft.repository';
import { setUsesExactFrame } from '@/features/video/marker.repository';
import { getExtractedStates, rotateVideoSource } from '@/features/video/video-source.repository';
import { AbortError, type TaskOptions } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import { createVideoFixture } from '@tests/features/video/video-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';

type Fixture = ReturnType<typeof createVideoFixture>;

async function extractStates(
  { services, frameSource, draftId, videoSourceId }: Fixture,
  options?: TaskOptions
) {
  await extractDraft(services, frameSource, draftId, {
    signal: new AbortController().signal,
    ...options
  });

  return getExtractedStates(services.store.database, videoSourceId);
}

function expectNoExtraction({ services, store, projectId, draftId }: Fixture) {
  expect(countStates(store.database, projectId)).toBe(0);
  expect(findDraft(store.database, draftId)?.status).toBe('open');
  expect(services.images.unreleasedCount).toBe(0);
  expect(services.storage.listCachePaths()).toEqual([]);
  expectConsistentStorage(services);
}

it('saves the sharpest frame near each marker at full size', async () => {
  const fixture = createVideoFixture({
    segments: [{ width: 400, height: 100, sharpTimesMs: [1066, 4901] }],
    markerTimesMs: [1000, 5000]
  });

  const states = await extractStates(fixture);

  expect(states.map(state => state.timeMs)).toEqual([1066, 4901]);
  expect(getStatePhotos(fixture.store.database, states[0].id).primary?.width).toBe(400);
  expectConsistentStorage(fixture.services);
});

it.each([
  { turnCount: 1, expectedSize: { width: 54, height: 96 } },
  { turnCount: 4, expectedSize: { width: 96, height: 54 } },
  { turnCount: 7, expectedSize: { width: 54, height: 96 } }
])('rotates the photo by $turnCount quarter turns', async ({ turnCount, expectedSize }) => {
  const fixture = createVideoFixture({ markerTimesMs: [1000], sharpen: false });
  const { store, videoSourceId } = fixture;
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
    store.runTransaction(transaction => rotateVideoSource(transaction, videoSourceId));
  }

  const [state] = await extractStates(fixture);

  expect(getStatePhotos(store.database, state.id).primary).toMatchObject(expectedSize);
});

it('decodes only the marker frames, from the first to the last, with sharpening off', async () => {
  const fixture = createVideoFixture({ markerTimesMs: [0, 60_000], sharpen: false });

  const states = await extractStates(fixture);

  expect(states.map(state => state.timeMs)).toEqual([0, 59_999]);
  expect(fixture.services.video.frameRequests).toMatchObject([
    { timesMs: [8] },
    { timesMs: [59_975] }
  ]);
});

it('saves the exact frame of a marker that is switched to it', async () => {
  const fixture = createVideoFixture({
    segments: [{ sharpTimesMs: [1066, 5066] }],
    markerTimesMs: [1000, 5000]
  });
  fixture.store.runTransaction(transaction =>
    setUsesExactFrame(transaction, fixture.listMarkers()[0], true)
  );

  expect(await extractStates(fixture)).toMatchObject([{ timeMs: 1000 }, { timeMs: 5066 }]);
});

it('stores a timeline time for a frame of a later segment', async () => {
  const fixture = createVideoFixture({
    segments: [{ durationMs: 2000 }, { sharpTimesMs: [116] }],
    markerTimesMs: [2050]
  });

  expect(await extractStates(fixture)).toMatchObject([{ timeMs: 2116 }]);
  expect(fixture.services.video.frameRequests.at(-1)).toEqual({
    uri: fixture.segmentUris[1],
    timesMs: [116]
  });
});

it('holds one batch of native frames at a time and releases them all', async () => {
  const fixture = createVideoFixture({ markerTimesMs: [1000, 2000, 3000, 4000] });

  await extractStates(fixture);

  expect(fixture.services.images).toMatchObject({ peakUnreleasedCount: 19, unreleasedCount: 0 });
});

it('leaves nothing when it is cancelled after the first frame', async () => {
  const fixture = createVideoFixture({ markerTimesMs: [1000, 5000] });
  const controller = new AbortController();

  const extraction = extractStates(fixture, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 1 && controller.abort()
  });

  await expect(extraction).rejects.toThrow(AbortError);
  expectNoExtraction(fixture);
});

it('leaves nothing and names the marker when its frame cannot be decoded', async () => {
  const fixture = createVideoFixture({
    segments: [{ undecodableTimesMs: [5000] }],
    markerTimesMs: [1000, 5000],
    sharpen: false
  });

  await expect(extractStates(fixture)).rejects.toMatchObject({ markerTimeMs: 5000 });
  expectNoExtraction(fixture);
});

it.each([
  { phase: 'scoring', targetPattern: /\.png$/ },
  { phase: 'a photo write', targetPattern: /\.jpg$/ },
  { phase: 'the commit', targetPattern: /^insert into "states"/ }
])('leaves nothing when storage fills during $phase', async ({ targetPattern }) => {
  const fixture = createVideoFixture({ markerTimesMs: [1000, 5000] });
  fixture.services.storage.fillBeforeCall(call => targetPattern.test(call.target));

  await expect(extractStates(fixture)).rejects.toThrow(StorageFullError);
  expectNoExtraction(fixture);
});

it('commits only one of two concurrent extractions', async () => {
  const fixture = createVideoFixture({ markerTimesMs: [1000, 5000], sharpen: false });

  await Promise.allSettled([extractStates(fixture), extractStates(fixture)]);

  expect(countStates(fixture.store.database, fixture.projectId)).toBe(2);
  expectConsistentStorage(fixture.services);
});
