import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Photo } from '@/db/schema/project-tables';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { useStepPhoto } from '@/features/guide/hooks/use-step-photo';
import { useStepSwipe } from '@/features/guide/hooks/use-step-swipe';
import { PhotoView } from '@/features/markup/components/photo-view';

interface StepPagerProps {
  progress: GuideProgress;
  stepIndex: number;
  photo: Photo;
  photoLabel: string;
  previousPhoto: Photo | undefined;
  highlightedPartId: string | null;
  recoveryActions: ReactNode;
  onPhotoPress: () => void;
  onLoadError: (path: string) => void;
  onPinPress: (partId: string) => void;
  onSelectStep: (stepIndex: number) => void;
}

/**
 * The viewed photo between its two neighbours. Mounting the next photo off screen prefetches it at
 * display size, whereas `Image.prefetch` decodes it at full size. The previous one is a thumbnail.
 */
export function StepPager({
  progress,
  stepIndex,
  photo,
  photoLabel,
  previousPhoto,
  onPhotoPress,
  onLoadError,
  onSelectStep,
  ...photoViewProps
}: StepPagerProps): ReactElement {
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const nextPhoto = useStepPhoto(progress, stepIndex + 1);
  const { stepCount } = progress;
  const { gesture, scrollIndex, hasSwiped } = useStepSwipe({
    stepIndex,
    stepCount,
    pageWidth,
    onSelectStep
  });
  const previousThumbnail = previousPhoto && {
    ...previousPhoto,
    path: previousPhoto.thumbnailPath
  };
  const pages = [
    { index: stepIndex - 1, photo: previousThumbnail },
    { index: stepIndex, photo },
    { index: stepIndex + 1, photo: nextPhoto }
  ];

  function handlePhotoPress(): void {
    if (!hasSwiped.get()) {
      onPhotoPress();
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.pager}
        onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
      >
        {pages.map(
          ({ index, photo: pagePhoto }) =>
            pagePhoto && (
              <Page
                key={index}
                index={index}
                isViewed={index === stepIndex}
                scrollIndex={scrollIndex}
                width={pageWidth}
              >
                <PhotoView
                  {...photoViewProps}
                  photo={pagePhoto}
                  label={photoLabel}
                  isMarkupVisible={index === stepIndex}
                  onPress={handlePhotoPress}
                  onLoadError={() => onLoadError(pagePhoto.path)}
                  className="flex-1"
                />
              </Page>
            )
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  isViewed: boolean;
  scrollIndex: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function Page({ index, isViewed, scrollIndex, width, children }: PageProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    'worklet';
    return { transform: [{ translateX: (index - scrollIndex.get()) * width }] };
  });

  return (
    <Animated.View aria-hidden={!isViewed} style={[StyleSheet.absoluteFill, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
