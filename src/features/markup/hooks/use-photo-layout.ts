import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { PhotoLayout } from '@/features/markup/geometry/viewport';
import { fitInside, type Size } from '@/lib/image-size';

interface MeasuredPhotoLayout {
  /** Every size is 0 until the container has been measured. */
  layout: PhotoLayout;
  measureContainer: (event: LayoutChangeEvent) => void;
}

export function usePhotoLayout(photoSize: Size): MeasuredPhotoLayout {
  const [container, setContainer] = useState<Size>({ width: 0, height: 0 });

  function measureContainer(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setContainer({ width, height });
  }

  return { layout: { container, fitted: fitInside(photoSize, container) }, measureContainer };
}
