import type { LayoutChangeEvent } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import type { Point } from '@/features/markup/geometry/primitives';
import {
  getPhotoFrame,
  INITIAL_VIEWPORT,
  panViewport,
  type PhotoLayout,
  type Viewport
} from '@/features/markup/geometry/viewport';
import { usePhotoLayout } from '@/features/markup/hooks/use-photo-layout';
import type { Size } from '@/lib/image-size';
import { useReduceMotion } from '@/theme/use-reduce-motion';

const ANIMATION_DURATION_MS = 400;
// A cubic ease-out starts at three times its mean speed, which then equals the release velocity.
const FLING_PROJECTION_SECONDS = ANIMATION_DURATION_MS / 1000 / 3;

/** Every function but `measureContainer` is a worklet. */
export interface ViewportController {
  viewport: SharedValue<Viewport>;
  layout: PhotoLayout;
  measureContainer: (event: LayoutChangeEvent) => void;
  getFrame: () => PhotoFrame;
  animateViewport: (target: Viewport) => void;
  /** Continues a pan that was released at `velocity` pixels per second. */
  flingViewport: (velocity: Point) => void;
}

export function useViewportController(photoSize: Size): ViewportController {
  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const { layout, measureContainer } = usePhotoLayout(photoSize);
  const isMotionReduced = useReduceMotion();

  function getFrame(): PhotoFrame {
    'worklet';
    return getPhotoFrame(layout, viewport.get());
  }

  function animateViewport(target: Viewport): void {
    'worklet';
    const timing = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };
    viewport.set(isMotionReduced ? target : withTiming(target, timing));
  }

  function flingViewport(velocity: Point): void {
    'worklet';
    if (!isMotionReduced) {
      const x = velocity.x * FLING_PROJECTION_SECONDS;
      const y = velocity.y * FLING_PROJECTION_SECONDS;
      animateViewport(panViewport(viewport.get(), { x, y }, layout));
    }
  }

  return { viewport, layout, measureContainer, getFrame, animateViewport, flingViewport };
}
