import type { CSSProperties, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

interface ElementViewProps {
  element: HTMLCanvasElement | HTMLVideoElement;
  objectFit: CSSProperties['objectFit'];
  style?: StyleProp<ViewStyle>;
}

/** Shows a DOM `element` that lives outside React, as a native camera or player view does. */
export function ElementView({ element, objectFit, style }: ElementViewProps): ReactNode {
  return (
    <View style={style}>
      <div
        className="element-view"
        style={{ objectFit }}
        ref={container => container?.replaceChildren(element)}
      />
    </View>
  );
}
