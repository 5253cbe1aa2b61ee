import { createPicture } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useAppServices } from '@/db/app-services';
import type { Markup } from '@/db/schema/state-tables';
import { PictureCanvas } from '@/features/markup/components/picture-canvas';
import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import { drawHandles, drawSelectionBox } from '@/features/markup/drawing/draw-selection';
import { DRAFT_MARK_ID, type MarkDrag } from '@/features/markup/editing/mark-drag';
import { findTappedMark } from '@/features/markup/editing/touch-targets';
import { getDefaultCoordinates } from '@/features/markup/geometry/mark-transform';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { getEdgeDistance, type Point } from '@/features/markup/geometry/primitives';
import { getPhotoFrame } from '@/features/markup/geometry/viewport';
import { createEditorGesture } from '@/features/markup/gestures/editor-gesture';
import type { MarkupEditor } from '@/features/markup/hooks/use-markup-editor';
import type { ViewportController } from '@/features/markup/hooks/use-viewport-controller';

interface EditorCanvasProps {
  editor: MarkupEditor;
  controller: ViewportController;
}

/** Covers the photo, draws the marks with the selection, and turns touches into edits. */
export function EditorCanvas({ editor, controller }: EditorCanvasProps): ReactElement {
  const { haptics } = useAppServices();
  const { scene } = editor;
  const { layout, viewport } = controller;
  const displayedScene = useSharedValue(scene);
  const activeDrag = useSharedValue<MarkDrag | 'viewport' | null>(null);

  useEffect(() => displayedScene.set(scene), [displayedScene, scene]);

  const picture = useDerivedValue(() => {
    'worklet';
    const { marks, selectedMarkId } = displayedScene.get();
    const selectedMark = marks.find(mark => mark.id === selectedMarkId);
    const frame = getPhotoFrame(layout, viewport.get());

    return createPicture(canvas => {
      if (selectedMark) {
        drawSelectionBox(canvas, selectedMark, frame);
      }
      drawMarkup(canvas, marks, frame);
      if (selectedMark) {
        drawHandles(canvas, selectedMark, frame);
      }
    });
  });

  function handleTap(point: Point, frame: PhotoFrame): void {
    const tappedMark = findTappedMark(scene, point, frame);
    if (tappedMark) {
      editor.selectMark(tappedMark.id);
      haptics.playHaptic('selection');
    } else if (scene.tool === 'pin' && getEdgeDistance(point, frame) >= 0) {
      editor.addMark('pin', getDefaultCoordinates('pin', point, frame));
    } else {
      editor.selectMark(null);
    }
  }

  function handleDragEnd(mark: Markup): void {
    const isSaved =
      mark.id === DRAFT_MARK_ID ? editor.addMark(mark.kind, mark) : editor.saveCoordinates(mark);
    if (!isSaved) {
      displayedScene.set(scene);
    }
  }

  const gesture = createEditorGesture({
    controller,
    scene,
    displayedScene,
    activeDrag,
    onTap: handleTap,
    onDragEnd: handleDragEnd
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} testID="markup-editor-canvas">
        <PictureCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
