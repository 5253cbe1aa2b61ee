import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '@/lib/image-size';
import { isQuarterTurn, type RotationDegrees } from '@/lib/rotation';

const FULL_SIZE = { width: '100%', height: '100%' } as const;

interface RotatedViewProps {
  rotationDegrees: RotationDegrees;
  children: ReactNode;
}

/** Lays out `children` in a box that fills the parent after it is rotated. */
export function RotatedView({ rotationDegrees, children }: RotatedViewProps): ReactElement {
  const [{ width, height }, setParentSize] = useState<Size>({ width: 0, height: 0 });
  const size = isQuarterTurn(rotationDegrees) ? { width: height, height: width } : FULL_SIZE;

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={event => setParentSize(event.nativeEvent.layout)}
    >
      <View
        testID="rotated-view"
        style={{ ...size, transform: [{ rotate: `${rotationDegrees}deg` }] }}
      >
        {children}
      </View>
    </View>
  );
}
