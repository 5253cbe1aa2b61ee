import { sortBy } from 'es-toolkit/array';

import type { TimelineTick } from '@/features/video/components/timeline-ticks';
import type { TimelineMarker } from '@/features/video/marker.repository';
import type { ExtractedState } from '@/features/video/video-source.repository';

/** A row of the review list. */
export type ReviewItem = { id: string; timeMs: number } & (
  { kind: 'marker'; marker: TimelineMarker; markerNumber: number } | { kind: 'suggestion' }
);

/** Merges markers and suggestions in time order. Only markers are numbered. */
export function listReviewItems(
  markers: TimelineMarker[],
  suggestionTimesMs: number[]
): ReviewItem[] {
  const markerItems = markers.map((marker, index): ReviewItem => ({
    kind: 'marker',
    id: marker.id,
    timeMs: marker.timeMs,
    marker,
    markerNumber: index + 1
  }));
  const suggestionItems = suggestionTimesMs.map((timeMs): ReviewItem => ({
    kind: 'suggestion',
    id: `suggestion-${timeMs}`,
    timeMs
  }));
  return sortBy([...markerItems, ...suggestionItems], ['timeMs']);
}

/** The states of earlier drafts get a tick too, so that the user does not mark them again. */
export function listReviewTicks(
  items: ReviewItem[],
  extractedStates: ExtractedState[],
  selectedId: string | null
): TimelineTick[] {
  const itemTicks = items.map((item): TimelineTick => {
    const variant = item.kind === 'marker' ? 'solid' : 'outlined';
    return {
      id: item.id,
      timeMs: item.timeMs,
      label: item.kind === 'marker' ? String(item.markerNumber) : '?',
      variant: item.id === selectedId ? 'selected' : variant
    };
  });
  const stateTicks = extractedStates.map(({ id, timeMs }): TimelineTick => ({
    id,
    timeMs,
    label: '✓',
    variant: 'muted'
  }));
  return [...itemTicks, ...stateTicks];
}
