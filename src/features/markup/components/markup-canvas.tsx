import { createPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Markup } from '@/db/schema/state-tables';
import { PictureCanvas } from '@/features/markup/components/picture-canvas';
import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import {
  getPhotoFrame,
  type PhotoLayout,
  type Viewport
} from '@/features/markup/geometry/viewport';

interface MarkupCanvasProps {
  marks: Markup[];
  layout: PhotoLayout;
  viewport: SharedValue<Viewport>;
  highlightedPartId: string | null;
}

/** Keeps the container's size at every zoom and redraws the marks, so that they stay sharp. */
export function MarkupCanvas({
  marks,
  layout,
  viewport,
  highlightedPartId
}: MarkupCanvasProps): ReactElement {
  const picture = useDerivedValue(() => {
    'worklet';
    const frame = getPhotoFrame(layout, viewport.get());
    return createPicture(canvas => drawMarkup(canvas, marks, frame, highlightedPartId));
  });

  return <PictureCanvas picture={picture} />;
}
