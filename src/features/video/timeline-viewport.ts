import { clamp, range } from 'es-toolkit/math';

/** At this span a frame is about 6 px wide on a phone. */
const MIN_SPAN_MS = 2000;
/** The viewport scrolls when the playhead comes this close to an edge. */
const EDGE_FRACTION = 0.08;

/** The part of a timeline that the filmstrip displays. */
export interface TimelineViewport {
  startMs: number;
  spanMs: number;
}

/** Returns the viewport of `spanMs` around `centerMs`, kept within the timeline and zoom limits. */
export function centerViewport(
  durationMs: number,
  centerMs: number,
  requestedSpanMs: number
): TimelineViewport {
  const spanMs = Math.min(durationMs, Math.max(MIN_SPAN_MS, requestedSpanMs));
  return { startMs: clamp(centerMs - spanMs / 2, 0, durationMs - spanMs), spanMs };
}

/** Returns 0 at the start of `viewport` and 1 at its end. */
export function getViewportFraction({ startMs, spanMs }: TimelineViewport, timeMs: number): number {
  return (timeMs - startMs) / spanMs;
}

export function isNearViewportEdge(viewport: TimelineViewport, timeMs: number): boolean {
  const fraction = getViewportFraction(viewport, timeMs);
  return fraction < EDGE_FRACTION || fraction > 1 - EDGE_FRACTION;
}

/**
 * Covers `viewport` with about `targetCount` tiles. They lie on a fixed grid that halves at each
 * doubling of the zoom, so scrolling and pinching reuse the frames that are already decoded.
 */
export function listViewportTiles(
  durationMs: number,
  viewport: TimelineViewport,
  targetCount: number
): TimelineViewport[] {
  const gridTileCount = targetCount * 2 ** Math.round(Math.log2(durationMs / viewport.spanMs));
  const spanMs = durationMs / gridTileCount;
  const firstIndex = Math.floor(viewport.startMs / spanMs);
  const endIndex = Math.min(
    gridTileCount,
    Math.ceil((viewport.startMs + viewport.spanMs) / spanMs)
  );
  return range(firstIndex, endIndex).map(index => ({ startMs: index * spanMs, spanMs }));
}
