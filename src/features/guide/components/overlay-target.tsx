import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Photo } from '@/db/schema/project-tables';
import { PhotoView } from '@/features/markup/components/photo-view';
import type { Size } from '@/lib/image-size';
import { useReduceMotion } from '@/theme/use-reduce-motion';

// WCAG allows at most three flashes a second.
const BLINK_INTERVAL_MS = 600;
const REDUCED_MOTION_BLINK_INTERVAL_MS = 1500;

interface OverlayTargetProps {
  photo: Photo;
  opacity: SharedValue<number>;
  /** Clockwise. */
  quarterTurnCount: number;
  /** Alternates between the opaque photo and the live view, in place of `opacity`. */
  isBlinking: boolean;
  isMarkupVisible: boolean;
  onLoadError: () => void;
}

/** Fits the whole photo into the viewfinder, so a photo from this camera fills it exactly. */
export function OverlayTarget({
  photo,
  opacity,
  quarterTurnCount,
  isBlinking,
  isMarkupVisible,
  onLoadError
}: OverlayTargetProps): ReactElement {
  const intervalMs = useReduceMotion() ? REDUCED_MOTION_BLINK_INTERVAL_MS : BLINK_INTERVAL_MS;
  const [blinkOpacity, setBlinkOpacity] = useState(1);
  const [{ width, height }, setViewfinderSize] = useState<Size>({ width: 0, height: 0 });
  const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
  const transform = [{ rotate: `${quarterTurnCount * 90}deg` }];

  useEffect(() => {
    if (isBlinking) {
      const interval = setInterval(() => setBlinkOpacity(value => 1 - value), intervalMs);
      return () => clearInterval(interval);
    }
  }, [intervalMs, isBlinking]);

  const opacityStyle = useAnimatedStyle(() => {
    'worklet';
    return { opacity: isBlinking ? blinkOpacity : opacity.get() };
  });

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={event => setViewfinderSize(event.nativeEvent.layout)}
    >
      <Animated.View testID="overlay-target" style={[size, { transform }, opacityStyle]}>
        <PhotoView
          photo={photo}
          label="Target photo"
          isMarkupVisible={isMarkupVisible}
          className="flex-1"
          onLoadError={onLoadError}
        />
      </Animated.View>
    </View>
  );
}
