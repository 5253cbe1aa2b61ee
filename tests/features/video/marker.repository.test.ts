import { updateOpenDraft } from '@/features/video/draft.repository';
import {
  addMarker,
  addRecordingMarker,
  moveMarker,
  saveMarkerScore
} from '@/features/video/marker.repository';
import {
  appendPendingSegment,
  markSegmentPlayable,
  markSegmentUnplayable
} from '@/features/video/segment.repository';

import { createVideoFixture } from './video-fixture';

describe('markers on the timeline', () => {
  it('lists markers in time order across segments', () => {
    const { listMarkerTimes } = createVideoFixture({
      segments: [{ durationMs: 5000 }, { durationMs: 5000 }],
      markerTimesMs: [6000, 4000, 0]
    });

    expect(listMarkerTimes()).toEqual([0, 4000, 6000]);
  });

  it('merges a marker 199 ms from another into the existing one', () => {
    expect(createVideoFixture({ markerTimesMs: [1000, 1199, 801] }).listMarkerTimes()).toEqual([
      1000
    ]);
  });

  it('keeps markers that are 200 ms apart', () => {
    expect(createVideoFixture({ markerTimesMs: [1000, 1200] }).listMarkerTimes()).toEqual([
      1000, 1200
    ]);
  });

  it('snaps a marker past the end to durationMs − 1', () => {
    expect(createVideoFixture({ markerTimesMs: [61_000] }).listMarkerTimes()).toEqual([59_999]);
  });

  it('merges markers that snap to the same time', () => {
    expect(createVideoFixture({ markerTimesMs: [61_000, 70_000] }).listMarkers()).toHaveLength(1);
  });

  it('moves a marker by less than the merge threshold', () => {
    const { store, listMarkers, listMarkerTimes } = createVideoFixture({ markerTimesMs: [1000] });

    store.runTransaction(transaction => moveMarker(transaction, listMarkers()[0], 1034));

    expect(listMarkerTimes()).toEqual([1034]);
  });

  it('merges a marker that is moved beside another', () => {
    const { store, listMarkers, listMarkerTimes } = createVideoFixture({
      markerTimesMs: [1000, 5000]
    });

    store.runTransaction(transaction => moveMarker(transaction, listMarkers()[0], 5100));

    expect(listMarkerTimes()).toEqual([5000]);
  });

  it('discards the score of a moved marker', () => {
    const { store, listMarkers } = createVideoFixture({ markerTimesMs: [1000] });
    store.runTransaction(transaction => saveMarkerScore(transaction, listMarkers()[0], 66));

    store.runTransaction(transaction => moveMarker(transaction, listMarkers()[0], 3000));

    expect(listMarkers()[0].sharpestDeltaMs).toBeNull();
  });

  it('ignores a score that was computed before the marker moved', () => {
    const { store, listMarkers } = createVideoFixture({ markerTimesMs: [1000] });
    const [marker] = listMarkers();
    store.runTransaction(transaction => moveMarker(transaction, marker, 3000));

    store.runTransaction(transaction => saveMarkerScore(transaction, marker, 66));

    expect(listMarkers()[0].sharpestDeltaMs).toBeNull();
  });

  it('refuses a marker in an extracted draft', () => {
    const { store, draftId } = createVideoFixture();
    store.runTransaction(transaction =>
      updateOpenDraft(transaction, draftId, { status: 'extracted' })
    );

    expect(() =>
      store.runTransaction(transaction =>
        addMarker(transaction, { id: 'late', draftId, timeMs: 0 })
      )
    ).toThrow('No open draft');
  });
});

describe('markers in a pending segment that follows 5 seconds of video', () => {
  const segmentId = 'pending';
  const FILE = { durationMs: 4000, frameRate: 30, aspectRatio: 1, bytes: 1 };

  function createRecording(offsetsMs: number[], markerTimesMs: number[] = []) {
    const fixture = createVideoFixture({ segments: [{ durationMs: 5000 }], markerTimesMs });
    const { store, draftId, videoSourceId } = fixture;
    const placements = store.runTransaction(transaction => {
      appendPendingSegment(transaction, {
        id: segmentId,
        videoSourceId,
        path: 'videos/pending.mp4'
      });
      return offsetsMs.map(offsetMs =>
        addRecordingMarker(transaction, { id: `marker-${offsetMs}`, draftId, segmentId, offsetMs })
      );
    });

    return { ...fixture, placements };
  }

  it('merges a second press within 200 ms', () => {
    const { placements } = createRecording([1000, 1100]);

    expect(placements[1]).toEqual({ markerId: 'marker-1000', isMerged: true });
  });

  it('subtracts the start latency without leaving the segment', () => {
    const { store, listMarkerTimes } = createRecording([100, 2000]);

    store.runTransaction(transaction =>
      markSegmentPlayable(transaction, segmentId, { ...FILE, startLatencyMs: 400 })
    );

    expect(listMarkerTimes()).toEqual([5000, 6600]);
  });

  it('snaps the markers of a missing tail to one marker at the end', () => {
    const { store, listMarkerTimes } = createRecording([1000, 6000, 8000]);

    store.runTransaction(transaction => markSegmentPlayable(transaction, segmentId, FILE));

    expect(listMarkerTimes()).toEqual([6000, 8999]);
  });

  it('merges markers on either side of the boundary', () => {
    const { store, listMarkerTimes } = createRecording([50], [4950]);

    store.runTransaction(transaction => markSegmentPlayable(transaction, segmentId, FILE));

    expect(listMarkerTimes()).toEqual([4950]);
  });

  it('leaves out the markers of an unplayable segment', () => {
    const { store, listMarkerTimes } = createRecording([1000], [2000]);

    store.runTransaction(transaction => markSegmentUnplayable(transaction, segmentId, 1));

    expect(listMarkerTimes()).toEqual([2000]);
  });
});
