import { sumBy } from 'es-toolkit/math';
import Tag from 'lucide-react-native/icons/tag';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { PHOTO_SLOTS } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';
import { useQuery } from '@/db/use-query';
import { StepPartRow } from '@/features/guide/components/step-part-row';
import { getGuideWording } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { getStepParts } from '@/features/guide/guide-step.repository';
import type { StepSelection } from '@/features/guide/hooks/use-step-selection';
import { WatchVideoButton } from '@/features/states/components/watch-video-button';
import { SLOT_LABELS } from '@/features/states/photo-slots';
import { formatCount } from '@/lib/text';

export interface StepDetailsHandle {
  scrollToPart(partId: string): void;
}

interface StepDetailsProps {
  ref: Ref<StepDetailsHandle>;
  progress: GuideProgress;
  state: CapturedState;
  stepIndex: number;
  selection: StepSelection;
}

/** Scrolls when its content is taller than the space that the photo leaves. */
export function StepDetails({
  ref,
  progress,
  state,
  stepIndex,
  selection
}: StepDetailsProps): ReactElement {
  const parts = useQuery(getStepParts, state.id);
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const rowLayoutsRef = useRef(new Map<string, LayoutRectangle>());
  const { partsHeading } = getGuideWording(progress.direction, progress.order);
  const totalQuantity = sumBy(parts, part => part.quantity);
  const headingWithoutParts = stepIndex === 0 ? 'Start here' : 'Match this photo';

  useImperativeHandle(ref, () => ({
    scrollToPart(partId) {
      const row = rowLayoutsRef.current.get(partId);
      if (row) {
        const spaceAbove = Math.max(0, viewportHeightRef.current - row.height);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, row.y - spaceAbove), animated: false });
      }
    }
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      persistentScrollbar
      className="grow-0"
      contentContainerClassName="max-w-content w-full self-center px-4 pt-3"
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      onLayout={event => (viewportHeightRef.current = event.nativeEvent.layout.height)}
    >
      <SegmentedControl
        label="Photo"
        optionRole="tab"
        options={PHOTO_SLOTS.map(slot => ({
          value: slot,
          label: SLOT_LABELS[slot],
          disabled: !selection.photos[slot]
        }))}
        value={selection.slot}
        onChange={selection.selectSlot}
      />
      <View className="py-2">
        <View className="min-h-8 flex-row flex-wrap content-center items-center gap-x-2">
          <View className="shrink grow flex-row items-baseline gap-2">
            <Text role="heading" variant="heading" className="shrink">
              {parts.length > 0 ? partsHeading : headingWithoutParts}
            </Text>
            {/* A long note or a short screen can leave every row below the viewport. */}
            {parts.length > 0 && <Text tone="muted">{formatCount(totalQuantity, 'part')}</Text>}
          </View>
          <WatchVideoButton state={state} />
          {state.containerLabel !== null && (
            <Chip icon={Tag} label={state.containerLabel} variant="accent" size="medium" />
          )}
        </View>
        {state.changeNote === null && parts.length === 0 && (
          <Text tone="muted">This step has no note or parts.</Text>
        )}
        {state.changeNote !== null && (
          <Text tone="muted">
            Your note: <Text>{state.changeNote}</Text>
          </Text>
        )}
      </View>
      {parts.map((part, index) => (
        <CardSegment
          key={part.id}
          index={index}
          count={parts.length}
          onLayout={event => rowLayoutsRef.current.set(part.id, event.nativeEvent.layout)}
        >
          <StepPartRow progress={progress} part={part} selection={selection} />
        </CardSegment>
      ))}
    </ScrollView>
  );
}
