import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture
} from 'react-native-gesture-handler';

import { INITIAL_VIEWPORT, panViewport, zoomViewport } from '@/features/markup/geometry/viewport';
import type { ViewportController } from '@/features/markup/hooks/use-viewport-controller';

const DOUBLE_TAP_ZOOM = 3;
const DOUBLE_TAP_MAX_DISTANCE_PX = 32;

export function createPinchGesture({ viewport, layout }: ViewportController): PinchGesture {
  return Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = viewport.get().zoom * scaleChange;
      viewport.set(zoomViewport(viewport.get(), zoom, { x: focalX, y: focalY }, layout));
    });
}

export function createPanGesture({
  viewport,
  layout,
  flingViewport
}: ViewportController): PanGesture {
  return Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      flingViewport({ x: velocityX, y: velocityY });
    });
}

export function createViewerGesture(controller: ViewportController): ComposedGesture {
  const { viewport, layout, animateViewport } = controller;
  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE_PX)
    .onStart(({ x, y }) => {
      'worklet';
      const zoomedViewport = zoomViewport(INITIAL_VIEWPORT, DOUBLE_TAP_ZOOM, { x, y }, layout);
      animateViewport(viewport.get().zoom > 1 ? INITIAL_VIEWPORT : zoomedViewport);
    });

  return Gesture.Race(
    doubleTap,
    Gesture.Simultaneous(createPinchGesture(controller), createPanGesture(controller))
  );
}
