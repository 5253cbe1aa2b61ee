import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { useQuery } from '@/db/use-query';
import { MarkersHeader } from '@/features/video-review/components/markers-header';
import { ReviewFooter } from '@/features/video-review/components/review-footer';
import { ReviewHeader } from '@/features/video-review/components/review-header';
import { ReviewList } from '@/features/video-review/components/review-list';
import { useBackgroundScoring } from '@/features/video-review/hooks/use-background-scoring';
import { useExtraction } from '@/features/video-review/hooks/use-extraction';
import { useMarkerEditing } from '@/features/video-review/hooks/use-marker-editing';
import { useReviewLayout } from '@/features/video-review/hooks/use-review-layout';
import { useSuggestions } from '@/features/video-review/hooks/use-suggestions';
import { needsScore } from '@/features/video-review/marker-frame';
import { listReviewItems, listReviewTicks } from '@/features/video-review/review-items';
import { PlaybackControls } from '@/features/video/components/playback-controls';
import type { TimelineTick } from '@/features/video/components/timeline-ticks';
import { VideoSurface } from '@/features/video/components/video-surface';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { getMarkers } from '@/features/video/marker.repository';
import { getExtractedStates } from '@/features/video/video-source.repository';
import { formatCount } from '@/lib/text';

interface DraftReviewProps {
  session: VideoSession;
  draft: ReviewDraft;
}

export function DraftReview({ session, draft }: DraftReviewProps): ReactElement {
  const { player, frameSource } = session;
  const [isVideoEnlarged, setIsVideoEnlarged] = useState(false);
  const markers = useQuery(getMarkers, draft.id);
  const extractedStates = useQuery(getExtractedStates, draft.videoSourceId);
  const editing = useMarkerEditing(session, draft);
  const suggestions = useSuggestions(frameSource, draft.id);
  const extraction = useExtraction(session, draft.id);
  // Extraction scores the remaining markers itself.
  const failedScoringTimesMs = useBackgroundScoring(
    frameSource,
    extraction.isRunning ? [] : markers.filter(marker => needsScore(marker, draft.sharpen))
  );
  const { playerHeightPx, canEnlargeVideo, switchPlacement } = useReviewLayout(session);
  const items = listReviewItems(markers, suggestions.timesMs);

  function selectTick(tick: TimelineTick): void {
    const item = items.find(({ id }) => id === tick.id);
    if (item) {
      editing.selectItem(item);
    } else {
      player.seekTo(tick.timeMs);
    }
  }

  function addMarker(): void {
    suggestions.clearEmptyOutcome();
    editing.addMarkerAtPlayhead();
  }

  function startExtraction(): void {
    suggestions.scan.cancel();
    void extraction.run();
  }

  function startScan(): void {
    setIsVideoEnlarged(false);
    void suggestions.scan.run();
  }

  return (
    <Screen
      isFullWidth
      footer={
        <ReviewFooter
          draft={draft}
          markerCount={markers.length}
          switchPlacement={switchPlacement}
          onExtract={startExtraction}
        />
      }
    >
      <ReviewHeader
        draftId={draft.id}
        videoSourceId={draft.videoSourceId}
        isScanning={suggestions.scan.isRunning}
        onSuggest={startScan}
      />
      <View
        className="min-h-30 shrink"
        style={isVideoEnlarged ? { flex: 1 } : { height: playerHeightPx }}
      >
        <VideoSurface session={session} />
        {(canEnlargeVideo || isVideoEnlarged) && (
          <IconButton
            icon={isVideoEnlarged ? Minimize2 : Maximize2}
            label={isVideoEnlarged ? 'Show marker list' : 'Enlarge video'}
            variant="filled"
            className="absolute right-4 bottom-2"
            onPress={() => setIsVideoEnlarged(!isVideoEnlarged)}
          />
        )}
      </View>
      <PlaybackControls
        session={session}
        ticks={listReviewTicks(items, extractedStates, editing.selectedId)}
        onTickPress={selectTick}
      />
      <MarkersHeader onAddMarker={addMarker} />
      {!isVideoEnlarged && (
        <View className="max-w-content min-h-24 w-full flex-1 self-center">
          <ReviewList
            session={session}
            items={items}
            editing={editing}
            suggestions={suggestions}
            draft={draft}
            hasSharpenSwitch={switchPlacement === 'inList'}
            failedScoringTimesMs={failedScoringTimesMs}
          />
        </View>
      )}
      <Sheet
        isOpen={extraction.isRunning}
        title={`Extracting ${formatCount(markers.length, 'state')}`}
      >
        <TaskProgressView
          label="Saving a photo for each marker"
          progress={extraction.progress}
          onCancel={extraction.cancel}
        />
      </Sheet>
    </Screen>
  );
}
