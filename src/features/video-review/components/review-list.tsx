import { FlashList, type FlashListRef } from '@shopify/flash-list';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { Card, CardSegment } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import type { ReviewDraft } from '@/db/schema/video-tables';
import { MarkerRow } from '@/features/video-review/components/marker-row';
import { SharpenSwitch } from '@/features/video-review/components/sharpen-switch';
import { SuggestionPanel } from '@/features/video-review/components/suggestion-panel';
import { SuggestionRow } from '@/features/video-review/components/suggestion-row';
import type { MarkerEditing } from '@/features/video-review/hooks/use-marker-editing';
import type { Suggestions } from '@/features/video-review/hooks/use-suggestions';
import type { ReviewItem } from '@/features/video-review/review-items';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { useIsLargeText } from '@/theme/font-scale';
import { useReduceMotion } from '@/theme/use-reduce-motion';

// The last row can scroll clear of the Undo snackbar.
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingBottom: 64 };

function EmptyList(): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <ListRow
        title="No markers yet"
        subtitle="Drag along the timeline to a state and tap Add marker, or tap Suggest to find the states for you."
        leading={!isLargeText && <Icon icon={BookmarkPlus} tone="accent" size={24} />}
      />
    </Card>
  );
}

interface ReviewListProps {
  session: VideoSession;
  items: ReviewItem[];
  editing: MarkerEditing;
  suggestions: Suggestions;
  draft: ReviewDraft;
  hasSharpenSwitch: boolean;
  failedScoringTimesMs: number[];
}

export function ReviewList({
  session,
  items,
  editing,
  suggestions,
  draft,
  hasSharpenSwitch,
  failedScoringTimesMs
}: ReviewListProps): ReactElement {
  const listRef = useRef<FlashListRef<ReviewItem>>(null);
  const isMotionReduced = useReduceMotion();
  const isScanning = suggestions.scan.isRunning;
  const selectedItem = items.find(item => item.id === editing.selectedId);
  const markerCount = items.filter(item => item.kind === 'marker').length;
  // A deletion moves the next row under the finger, and Undo restores only the latest deletion.
  const isDeletionLocked = useDoubleTapGuard(String(markerCount));

  // The selected row can grow by a line when its score arrives.
  const isSelectionScored =
    selectedItem?.kind === 'marker' && selectedItem.marker.sharpestDeltaMs !== null;
  const scrollToSelection = useEffectEvent(() => {
    if (selectedItem) {
      const index = items.indexOf(selectedItem);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    }
  });
  useEffect(() => {
    // A list that has just mounted has no row layouts until the next frame.
    const frameId = requestAnimationFrame(() => scrollToSelection());
    return () => cancelAnimationFrame(frameId);
  }, [selectedItem?.timeMs, isSelectionScored]);

  useEffect(() => {
    if (isScanning) {
      listRef.current?.scrollToTop();
    }
  }, [isScanning]);

  function renderRow(item: ReviewItem): ReactElement {
    return item.kind === 'marker' ? (
      <MarkerRow
        session={session}
        editing={editing}
        marker={item.marker}
        markerNumber={item.markerNumber}
        sharpen={draft.sharpen}
        isDeletionLocked={isDeletionLocked}
        hasScoringFailed={failedScoringTimesMs.includes(item.timeMs)}
        onPress={() => editing.selectItem(item)}
      />
    ) : (
      <SuggestionRow
        session={session}
        timeMs={item.timeMs}
        isSelected={item.id === editing.selectedId}
        onPress={() => editing.selectItem(item)}
        onAccept={() => suggestions.acceptSuggestions([item.timeMs])}
        onDismiss={() => suggestions.dismissSuggestions([item.timeMs])}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.kind}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={items.length}>
          {renderRow(item)}
        </CardSegment>
      )}
      // The default would scroll the panel out of view when it appears above the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={<SuggestionPanel suggestions={suggestions} />}
      ListEmptyComponent={isScanning || suggestions.emptyOutcome ? null : EmptyList}
      ListFooterComponent={
        hasSharpenSwitch ? (
          <View className="pt-4">
            <SharpenSwitch draft={draft} />
          </View>
        ) : null
      }
    />
  );
}
