import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { useQuery } from '@/db/use-query';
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
import { updateOpenDraft } from '@/features/video/draft.repository';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { getMarkers } from '@/features/video/marker.repository';
import { getExtractedStates } from '@/features/video/video-source.repository';
import { formatCount } from '@/lib/text';

interface DraftReviewProps {
  session: VideoSession;
  draft: ReviewDraft;
}

export function DraftReview({ session, draft }: DraftReviewProps): ReactElement {
  const { player, frameSource, timeline } = session;
  const runTransaction = useTransaction();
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
  const { playerHeightPx, isCompact } = useReviewLayout(timeline.segments[0].aspectRatio);
  const items = listReviewItems(markers, suggestions.timesMs);
  const stateCountText = formatCount(markers.length, 'state');

  function selectTick(tick: TimelineTick): void {
    const item = items.find(({ id }) => id === tick.id);
    if (item) {
      editing.selectItem(item);
    } else {
      player.seekTo(tick.timeMs);
    }
  }

  function startExtraction(): void {
    suggestions.scan.cancel();
    void extraction.run();
  }

  const sharpenSwitch = (
    <SwitchRow
      label="Sharpen frames"
      description="Use the clearest frame near each marker"
      value={draft.sharpen}
      className={isCompact ? '-mx-3.5 mt-2' : '-mx-3.5 -my-2.5'}
      onChange={sharpen =>
        runTransaction(transaction => updateOpenDraft(transaction, draft.id, { sharpen }))
      }
    />
  );

  return (
    <Screen
      footer={
        <>
          {!isCompact && sharpenSwitch}
          <Button
            label={markers.length === 0 ? 'Extract states' : `Extract ${stateCountText}`}
            disabled={markers.length === 0}
            onPress={startExtraction}
          />
        </>
      }
    >
      <ReviewHeader
        draftId={draft.id}
        videoSourceId={draft.videoSourceId}
        isScanning={suggestions.scan.isRunning}
        onSuggest={suggestions.scan.run}
      />
      <View style={{ height: playerHeightPx }}>
        <VideoSurface session={session} />
      </View>
      <PlaybackControls
        session={session}
        ticks={listReviewTicks(items, extractedStates, editing.selectedId)}
        onTickPress={selectTick}
      />
      <SectionHeader title="Markers" className="mt-0 pr-2 pl-4">
        <Button
          label="Add marker"
          variant="text"
          size="small"
          icon={Plus}
          onPress={editing.addMarkerAtPlayhead}
        />
      </SectionHeader>
      <ReviewList
        session={session}
        items={items}
        editing={editing}
        suggestions={suggestions}
        sharpen={draft.sharpen}
        failedScoringTimesMs={failedScoringTimesMs}
        footer={isCompact ? sharpenSwitch : null}
      />
      <Sheet
        isOpen={extraction.isRunning}
        title={`Extracting ${stateCountText}`}
        canSwipeToClose={false}
        onClose={extraction.cancel}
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
