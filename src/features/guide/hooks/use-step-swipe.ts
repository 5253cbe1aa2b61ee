import { useLayoutEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRINGS } from '@/theme/motion';
import { useReduceMotion } from '@/theme/use-reduce-motion';

const ACTIVATION_DISTANCE_PX = 12;
/** A release counts as the distance that it would reach at its velocity after this time. */
const PROJECTION_SECONDS = 0.15;
const MIN_SWIPE_FRACTION = 0.25;
const MAX_OVERSCROLL_FRACTION = 0.1;

interface StepSwipeOptions {
  stepIndex: number;
  stepCount: number;
  pageWidth: number;
  onSelectStep: (stepIndex: number) => void;
}

interface StepSwipe {
  gesture: PanGesture;
  /** The fractional step index at the centre of the view. */
  scrollIndex: SharedValue<number>;
  /** True from the activation of a swipe until the next touch, which is then not a tap. */
  hasSwiped: SharedValue<boolean>;
}

export function useStepSwipe({
  stepIndex,
  stepCount,
  pageWidth,
  onSelectStep
}: StepSwipeOptions): StepSwipe {
  const isMotionReduced = useReduceMotion();
  const scrollIndex = useSharedValue(stepIndex);
  const hasSwiped = useSharedValue(false);

  useLayoutEffect(() => {
    // Only adjacent pages are mounted, so a longer move has nothing to slide past.
    const isAnimated = !isMotionReduced && Math.abs(scrollIndex.get() - stepIndex) < 1.5;
    scrollIndex.set(isAnimated ? withSpring(stepIndex, SPRINGS.surface) : stepIndex);
  }, [isMotionReduced, scrollIndex, stepIndex]);

  const gesture = Gesture.Pan()
    .withTestId('step-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onBegin(() => {
      'worklet';
      hasSwiped.set(false);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      hasSwiped.set(true);
      const maxIndex = stepCount - 1 + MAX_OVERSCROLL_FRACTION;
      scrollIndex.set(
        clamp(stepIndex - translationX / pageWidth, -MAX_OVERSCROLL_FRACTION, maxIndex)
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const fraction = (translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const delta =
        isCompleted && Math.abs(fraction) >= MIN_SWIPE_FRACTION ? Math.sign(fraction) : 0;
      const targetIndex = clamp(stepIndex - delta, 0, stepCount - 1);
      scrollIndex.set(isMotionReduced ? targetIndex : withSpring(targetIndex, SPRINGS.surface));
      if (targetIndex !== stepIndex) {
        scheduleOnRN(onSelectStep, targetIndex);
      }
    });

  return { gesture, scrollIndex, hasSwiped };
}
