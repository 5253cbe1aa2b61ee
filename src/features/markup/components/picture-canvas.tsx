import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

/** Covers its parent with `picture` and passes touches to the views beneath. */
export function PictureCanvas({ picture }: { picture: DerivedValue<SkPicture> }): ReactElement {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill} testID="markup-canvas">
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
