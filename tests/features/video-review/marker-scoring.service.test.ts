import { scoreMarker } from '@/features/video-review/marker-scoring.service';
import { createVideoFixture } from '@tests/features/video/video-fixture';
import type { VideoScript } from '@tests/support/test-videos';

async function scoreMarkerAt(timeMs: number, ...segments: Partial<VideoScript>[]) {
  const { services, frameSource, listMarkers } = createVideoFixture({
    segments,
    markerTimesMs: [timeMs]
  });
  await scoreMarker(services, frameSource, listMarkers()[0], new AbortController().signal);
  const [marker] = listMarkers();

  return { services, sharpestTimeMs: marker.timeMs + (marker.sharpestDeltaMs ?? NaN) };
}

it('requests one batch of 19 candidates, 33 ms apart, at 320 px', async () => {
  const { services } = await scoreMarkerAt(1000, {});

  expect(services.video.frameRequests).toMatchObject([
    { timesMs: Array.from({ length: 19 }, (_, index) => 703 + 33 * index), maxEdgePx: 320 }
  ]);
});

it('saves the candidate with the highest variance of Laplacian', async () => {
  expect((await scoreMarkerAt(1000, { sharpTimesMs: [868] })).sharpestTimeMs).toBe(868);
});

it('ignores a sharper frame more than 300 ms away', async () => {
  expect((await scoreMarkerAt(1000, { sharpTimesMs: [1310] })).sharpestTimeMs).toBe(1000);
});

it('scores a marker at 0', async () => {
  expect((await scoreMarkerAt(0, { sharpTimesMs: [99] })).sharpestTimeMs).toBe(99);
});

it('reaches the last frame for a marker at the end', async () => {
  const { sharpestTimeMs } = await scoreMarkerAt(2000, { durationMs: 2000, sharpTimesMs: [1999] });

  expect(sharpestTimeMs).toBe(1975);
});

it.each([
  { side: 'before', timeMs: 1900, segments: [{ durationMs: 2000 }, { sharpTimesMs: [20] }] },
  { side: 'after', timeMs: 2100, segments: [{ durationMs: 2000, sharpTimesMs: [1950] }, {}] }
])('ignores the other segment for a marker just $side a boundary', async ({ timeMs, segments }) => {
  expect((await scoreMarkerAt(timeMs, ...segments)).sharpestTimeMs).toBe(timeMs);
});

it('requests each time once in a video shorter than the window', async () => {
  const { services } = await scoreMarkerAt(34, { durationMs: 100 });

  expect(services.video.frameRequests).toMatchObject([{ timesMs: [0, 1, 34, 67, 75] }]);
});

it('scores the other candidates when one cannot be decoded', async () => {
  const script = { sharpTimesMs: [1066], undecodableTimesMs: [1000] };

  expect((await scoreMarkerAt(1000, script)).sharpestTimeMs).toBe(1066);
});
