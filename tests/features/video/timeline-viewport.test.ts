import { centerViewport, listViewportTiles } from '@/features/video/timeline-viewport';

const HOUR_MS = 3_600_000;

it('keeps the viewport inside the timeline', () => {
  expect(centerViewport(60_000, 59_000, 10_000)).toEqual({ startMs: 50_000, spanMs: 10_000 });
});

it('zooms in no further than two seconds', () => {
  expect(centerViewport(HOUR_MS, 5000, 1)).toEqual({ startMs: 4000, spanMs: 2000 });
});

it('shows the whole of a video that is shorter than the minimum span', () => {
  expect(centerViewport(300, 100, 1)).toEqual({ startMs: 0, spanMs: 300 });
});

it.each([HOUR_MS, 700_000, 45_000, 2000])(
  'covers a span of %d ms with at most 13 tiles',
  spanMs => {
    const viewport = centerViewport(HOUR_MS, 1_234_567, spanMs);

    const tiles = listViewportTiles(HOUR_MS, viewport, 8);

    expect(tiles.length).toBeLessThanOrEqual(13);
    expect(tiles[0].startMs).toBeLessThanOrEqual(viewport.startMs);
    expect(tiles.at(-1)!.startMs + tiles[0].spanMs).toBeGreaterThanOrEqual(
      viewport.startMs + spanMs
    );
  }
);
