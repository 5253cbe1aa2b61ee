import { useState } from 'react';

import { useDeletion } from '@/components/hooks/use-deletion';
import { useTransaction } from '@/components/hooks/use-transaction';
import { announceMessage } from '@/components/ui/announcement';
import { hideSnackbar, showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { getMarkerFrame } from '@/features/video-review/marker-frame';
import type { ReviewItem } from '@/features/video-review/review-items';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import {
  addMarker,
  deleteMarker,
  moveMarker,
  setUsesExactFrame,
  type TimelineMarker
} from '@/features/video/marker.repository';
import { formatFrameTime } from '@/features/video/time-format';

/**
 * Nine sharpening intervals are 3 ms shorter than nine frames at 30 fps. From the very start of a
 * frame, the last candidate would therefore miss the frame that starts 300 ms later.
 */
const FRAME_INSET_MS = 3;

export interface MarkerEditing {
  selectedId: string | null;
  /** Also pauses on the frame that extraction would save for `item`. */
  selectItem: (item: ReviewItem) => void;
  addMarkerAtPlayhead: () => void;
  moveMarkerToPlayhead: (marker: TimelineMarker) => void;
  deleteMarkerWithUndo: (marker: TimelineMarker) => void;
  toggleExactFrame: (marker: TimelineMarker) => void;
}

export function useMarkerEditing(
  { player, timeline }: VideoSession,
  draft: ReviewDraft
): MarkerEditing {
  const { crypto, haptics } = useAppServices();
  const runTransaction = useTransaction();
  const runDeletion = useDeletion();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function showMarkerFrame(marker: TimelineMarker): void {
    player.seekTo(getMarkerFrame(timeline, marker, draft.sharpen).timeMs, 'paused');
  }

  function offerUndo(message: string, removedMarker: TimelineMarker): void {
    showSnackbar(message, {
      label: 'Undo',
      onPress: () => runTransaction(transaction => addMarker(transaction, removedMarker))
    });
  }

  function confirmPlacement(message: string): void {
    // The snackbar of an earlier edit would cover the marker's row.
    hideSnackbar();
    haptics.playHaptic('commit');
    announceMessage(message);
  }

  function selectItem(item: ReviewItem): void {
    setSelectedId(item.id);
    if (item.kind === 'marker') {
      showMarkerFrame(item.marker);
    } else {
      player.seekTo(item.timeMs, 'paused');
    }
  }

  function addMarkerAtPlayhead(): void {
    const timeMs = player.getTimeMs() + FRAME_INSET_MS;
    const marker = { id: crypto.createUuid(), draftId: draft.id, timeMs };
    const { result } = runTransaction(transaction => addMarker(transaction, marker));
    if (result === undefined) {
      return;
    }
    setSelectedId(result.markerId);
    if (result.isMerged) {
      showSnackbar('There is already a marker here');
    } else {
      confirmPlacement(`Marker added at ${formatFrameTime(timeline, timeMs)}`);
    }
  }

  function moveMarkerToPlayhead(marker: TimelineMarker): void {
    const timeMs = player.getTimeMs() + FRAME_INSET_MS;
    const { result } = runTransaction(transaction => moveMarker(transaction, marker, timeMs));
    if (result === undefined) {
      return;
    }
    setSelectedId(result.markerId);
    if (result.isMerged) {
      offerUndo('Markers merged', marker);
    } else {
      confirmPlacement(`Marker moved to ${formatFrameTime(timeline, timeMs)}`);
    }
  }

  function deleteMarkerWithUndo(marker: TimelineMarker): void {
    runDeletion(
      transaction => deleteMarker(transaction, marker),
      () => offerUndo('Marker deleted', marker)
    );
  }

  function toggleExactFrame(marker: TimelineMarker): void {
    const usesExactFrame = !marker.usesExactFrame;
    if (
      runTransaction(transaction => setUsesExactFrame(transaction, marker, usesExactFrame)).isSaved
    ) {
      showMarkerFrame({ ...marker, usesExactFrame });
    }
  }

  return {
    selectedId,
    selectItem,
    addMarkerAtPlayhead,
    moveMarkerToPlayhead,
    deleteMarkerWithUndo,
    toggleExactFrame
  };
}
