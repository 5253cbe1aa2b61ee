import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RotatedView } from '@/components/ui/rotated-view';
import type { Photo } from '@/db/schema/project-tables';
import { PhotoView } from '@/features/markup/components/photo-view';
import type { RotationDegrees } from '@/lib/rotation';
import { useReduceMotion } from '@/theme/use-reduce-motion';

// WCAG allows at most three flashes a second.
const BLINK_INTERVAL_MS = 600;
const REDUCED_MOTION_BLINK_INTERVAL_MS = 1500;

interface OverlayTargetProps {
  photo: Photo;
  opacity: SharedValue<number>;
  rotationDegrees: RotationDegrees;
  /** Alternates between the opaque photo and the live view, in place of `opacity`. */
  isBlinking: boolean;
  isMarkupVisible: boolean;
  onLoadError: () => void;
}

/** Fits the whole photo into the viewfinder, so a photo from this camera fills it exactly. */
export function OverlayTarget({
  photo,
  opacity,
  rotationDegrees,
  isBlinking,
  isMarkupVisible,
  onLoadError
}: OverlayTargetProps): ReactElement {
  const intervalMs = useReduceMotion() ? REDUCED_MOTION_BLINK_INTERVAL_MS : BLINK_INTERVAL_MS;
  const [blinkOpacity, setBlinkOpacity] = useState(1);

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
    <Animated.View testID="overlay-target" style={[StyleSheet.absoluteFill, opacityStyle]}>
      <RotatedView rotationDegrees={rotationDegrees}>
        <PhotoView
          photo={photo}
          label="Target photo"
          isMarkupVisible={isMarkupVisible}
          className="flex-1"
          onLoadError={onLoadError}
        />
      </RotatedView>
    </Animated.View>
  );
}
