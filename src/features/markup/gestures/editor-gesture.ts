import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type TapGesture
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Markup } from '@/db/schema/state-tables';
import {
  applyDrag,
  beginDrag,
  previewDraggedMark,
  type MarkDrag
} from '@/features/markup/editing/mark-drag';
import type { EditorScene } from '@/features/markup/editing/touch-targets';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import type { Point } from '@/features/markup/geometry/primitives';
import { panViewport } from '@/features/markup/geometry/viewport';
import { createPanGesture, createPinchGesture } from '@/features/markup/gestures/viewport-gestures';
import type { ViewportController } from '@/features/markup/hooks/use-viewport-controller';

const DRAG_THRESHOLD_PX = 8;
const TAP_TIMEOUT_MS = 2000;

interface EditorGestureOptions {
  controller: ViewportController;
  /** The scene as it is stored. */
  scene: EditorScene;
  /** The scene on the canvas. It differs from `scene` from the start of a drag until its save. */
  displayedScene: SharedValue<EditorScene>;
  /** What the finger drags; null when there is no drag or it has been cancelled. */
  activeDrag: SharedValue<MarkDrag | 'viewport' | null>;
  onTap: (point: Point, frame: PhotoFrame) => void;
  onDragEnd: (mark: Markup) => void;
}

function createTapGesture({ controller, onTap }: EditorGestureOptions): TapGesture {
  const { getFrame } = controller;

  return Gesture.Tap()
    .withTestId('markup-tap')
    .maxDuration(TAP_TIMEOUT_MS)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      'worklet';
      // Android recognises a tap with any number of fingers.
      if (numberOfTouches > 1) {
        stateManager.fail();
      }
    })
    .onStart(({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y }, getFrame());
    });
}

function createDragGesture(options: EditorGestureOptions): PanGesture {
  const { scene, displayedScene, activeDrag, onDragEnd } = options;
  const { viewport, layout, getFrame } = options.controller;

  return Gesture.Pan()
    .withTestId('markup-drag')
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_PX)
    .onBegin(({ x, y }) => {
      'worklet';
      activeDrag.set(beginDrag(scene, { x, y }, getFrame()) ?? 'viewport');
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      const drag = activeDrag.get();
      if (drag === 'viewport') {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, layout));
      } else if (drag !== null) {
        const mark = applyDrag(drag, { x, y }, getFrame());
        displayedScene.set(mark ? previewDraggedMark(scene, mark) : scene);
      }
    })
    .onEnd(({ x, y }, hasSucceeded) => {
      'worklet';
      const drag = activeDrag.get();
      const isMarkReleased = hasSucceeded && drag !== null && drag !== 'viewport';
      const mark = isMarkReleased ? applyDrag(drag, { x, y }, getFrame()) : null;
      if (mark) {
        scheduleOnRN(onDragEnd, mark);
      } else {
        displayedScene.set(scene);
      }
    });
}

/** One finger edits marks and two fingers zoom and pan. Only a release leaves the UI thread. */
export function createEditorGesture(options: EditorGestureOptions): ComposedGesture {
  const { controller, scene, displayedScene, activeDrag } = options;

  // iOS continues a one-finger pan when a second finger lands.
  function cancelDrag(): void {
    'worklet';
    activeDrag.set(null);
    displayedScene.set(scene);
  }

  return Gesture.Race(
    createTapGesture(options),
    Gesture.Simultaneous(
      createDragGesture(options),
      createPinchGesture(controller).onStart(cancelDrag),
      createPanGesture(controller).minPointers(2).onStart(cancelDrag)
    )
  );
}
