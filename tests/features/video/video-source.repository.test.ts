import { commitDeletion } from '@/db/file-transactions';
import { getState } from '@/features/states/state.repository';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { getMarkers } from '@/features/video/marker.repository';
import { appendPendingSegment, markSegmentPlayable } from '@/features/video/segment.repository';
import {
  deleteVideoSource,
  getExtractedStates,
  getVideoSourceSummaries
} from '@/features/video/video-source.repository';
import { createState } from '@tests/support/factories';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { createDraft, createVideoDraft } from '@tests/support/video-factories';

import { createVideoFixture } from './video-fixture';

const TWO_SEGMENTS = [{ durationMs: 3000 }, { durationMs: 4000 }];

it('summarizes each source from its own segments, states and markers', () => {
  const { services, store, projectId, videoSourceId, draftId, segmentUris } = createVideoFixture({
    segments: TWO_SEGMENTS,
    markerTimesMs: [0, 1000, 5000]
  });
  createState(services, projectId, { sourceVideoId: videoSourceId, sourceTimeMs: 0 });
  createVideoDraft(services, projectId, { markerTimesMs: [0] });
  const [firstSize, secondSize] = segmentUris.map(uri => services.storage.getFile(uri).sizeBytes);

  const summaries = getVideoSourceSummaries(store.database, projectId);

  expect(summaries.find(({ id }) => id === videoSourceId)).toMatchObject({
    durationMs: 7000,
    sizeBytes: firstSize + secondSize,
    stateCount: 1,
    pendingSegmentCount: 0,
    openDraftId: draftId,
    markerCount: 3
  });
});

it('deletes the file of every segment with the source', async () => {
  const { services, videoSourceId } = createVideoFixture({ segments: TWO_SEGMENTS });

  await commitDeletion(services, transaction => deleteVideoSource(transaction, videoSourceId));

  expect(listMediaPaths(services)).toEqual([]);
});

it('keeps the states of a deleted source', async () => {
  const { services, store, projectId, videoSourceId } = createVideoFixture();
  const state = createState(services, projectId, {
    sourceVideoId: videoSourceId,
    sourceTimeMs: 500
  });

  await commitDeletion(services, transaction => deleteVideoSource(transaction, videoSourceId));

  expect(getState(store.database, state.id)).toMatchObject({
    sourceVideoId: null,
    sourceTimeMs: null
  });
  expectConsistentStorage(services);
});

it('returns the open draft instead of creating a second one', () => {
  const { services, videoSourceId, draftId } = createVideoFixture();

  expect(createDraft(services, videoSourceId)).toBe(draftId);
});

it('opens a new draft without markers after an extraction', () => {
  const { services, store, videoSourceId, draftId } = createVideoFixture({ markerTimesMs: [1000] });
  store.runTransaction(transaction =>
    updateOpenDraft(transaction, draftId, { status: 'extracted' })
  );

  const newDraftId = createDraft(services, videoSourceId);

  expect(newDraftId).not.toBe(draftId);
  expect(getMarkers(store.database, newDraftId)).toEqual([]);
});

it('keeps each state on its frame when an earlier segment is recovered late', () => {
  const { services, store, projectId, videoSourceId } = createVideoFixture({
    segments: [{ durationMs: 3000 }]
  });
  const file = { durationMs: 4000, frameRate: 30, aspectRatio: 1, bytes: 1 };
  store.runTransaction(transaction => {
    for (const id of ['second', 'third']) {
      appendPendingSegment(transaction, { id, videoSourceId, path: `videos/${id}.mp4` });
    }
    markSegmentPlayable(transaction, 'third', file);
  });
  for (const sourceTimeMs of [2999, 3000]) {
    createState(services, projectId, { sourceVideoId: videoSourceId, sourceTimeMs });
  }

  store.runTransaction(transaction => markSegmentPlayable(transaction, 'second', file));

  expect(getExtractedStates(store.database, videoSourceId)).toMatchObject([
    { timeMs: 2999 },
    { timeMs: 7000 }
  ]);
});
