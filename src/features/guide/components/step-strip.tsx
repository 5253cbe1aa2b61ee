import { clamp } from 'es-toolkit/math';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useQuery } from '@/db/use-query';
import {
  getCompletedIndexesAfter,
  type GuideProgress
} from '@/features/guide/guide-progress.repository';
import { mergeClassNames } from '@/theme/merge-class-names';
import { useReduceMotion } from '@/theme/use-reduce-motion';

const MIN_ITEM_WIDTH_PX = 48;
/** With each item's own 3 px, this aligns the strip with the 16 px gutters. */
const STRIP_PADDING_PX = 13;
// An item has a fixed size and up to four digits.
const MAX_FONT_SCALE = 1.3;

const STATUS_CLASS_NAMES = {
  done: 'bg-accent-surface',
  current: 'bg-primary',
  'to do': 'bg-muted'
};

type StepStatus = keyof typeof STATUS_CLASS_NAMES;

interface StepStripProps {
  progress: GuideProgress;
  viewedIndex: number;
  onSelectStep: (stepIndex: number) => void;
}

/** Items have a fixed width and no data, so the cost does not depend on the step count. */
export function StepStrip({ progress, viewedIndex, onSelectStep }: StepStripProps): ReactElement {
  const { projectId, order, stepCount, currentIndex } = progress;
  const laterCompletedIndexes = useQuery(getCompletedIndexesAfter, projectId, order, currentIndex);
  const isMotionReduced = useReduceMotion();
  const listRef = useRef<VirtualizedList<number>>(null);

  const contentWidth = useWindowDimensions().width - 2 * STRIP_PADDING_PX;
  const visibleCount = clamp(Math.floor(contentWidth / MIN_ITEM_WIDTH_PX), 1, stepCount);
  const itemWidth = contentWidth / visibleCount;
  const firstIndex = clamp(viewedIndex - Math.floor(visibleCount / 2), 0, stepCount - visibleCount);
  const [initialIndex] = useState(firstIndex);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: firstIndex * itemWidth, animated: !isMotionReduced });
  }, [firstIndex, isMotionReduced, itemWidth]);

  function getStepStatus(index: number): StepStatus {
    if (index < currentIndex || laterCompletedIndexes.includes(index)) {
      return 'done';
    }
    return index === currentIndex ? 'current' : 'to do';
  }

  return (
    <VirtualizedList<number>
      ref={listRef}
      horizontal
      data={stepCount}
      getItemCount={() => stepCount}
      getItem={(_data, index) => index}
      getItemLayout={(_data, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      keyExtractor={index => String(index)}
      initialScrollIndex={Math.min(initialIndex, stepCount - visibleCount)}
      initialNumToRender={visibleCount + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ index }) => (
        <StepStripItem
          index={index}
          status={getStepStatus(index)}
          isViewed={index === viewedIndex}
          width={itemWidth}
          onSelectStep={onSelectStep}
        />
      )}
    />
  );
}

interface StepStripItemProps extends Pick<StepStripProps, 'onSelectStep'> {
  index: number;
  status: StepStatus;
  isViewed: boolean;
  width: number;
}

function StepStripItem({
  index,
  status,
  isViewed,
  width,
  onSelectStep
}: StepStripItemProps): ReactElement {
  const isCurrent = status === 'current';

  return (
    <Touchable
      aria-label={`Step ${index + 1}, ${status}`}
      aria-selected={isViewed}
      className="h-12 justify-center px-0.75"
      style={{ width }}
      onPress={() => onSelectStep(index)}
    >
      <View
        className={mergeClassNames(
          'h-8 items-center justify-center rounded-sm',
          STATUS_CLASS_NAMES[status],
          isViewed && !isCurrent && 'border-accent border-2'
        )}
      >
        {status === 'done' ? (
          <Icon icon={Check} tone="accent" size={16} />
        ) : (
          <Text
            variant="label"
            tone={isCurrent ? 'white' : 'muted'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {index + 1}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, height: 48 },
  content: { paddingHorizontal: STRIP_PADDING_PX }
});
