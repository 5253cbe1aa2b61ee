import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/color-scheme';

/** Projects a square centred on the origin onto a horizontal plane at height `y`. */
function getPlaneTransform(y: number): string {
  return `matrix(0.88 0.42 -0.88 0.42 110 ${y})`;
}

/** A lid, a circuit board and a case, lifted apart along their screws. */
export function ExplodedViewIllustration(): ReactElement {
  const { accent, card, muted, 'accent-surface': surface } = useThemeColors();

  return (
    <View aria-hidden>
      <Svg width={220} height={200} viewBox="0 0 220 200">
        <Ellipse cx={110} cy={168} rx={104} ry={31} fill={muted} />
        <G stroke={accent} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
          <G transform={getPlaneTransform(156)}>
            <Rect x={-45} y={-45} width={90} height={90} rx={12} fill={surface} />
          </G>
          <Rect x={37} y={140} width={146} height={16} fill={surface} stroke="none" />
          <Path d="M37 140v16M183 140v16" />
          <G transform={getPlaneTransform(140)}>
            <Rect x={-45} y={-45} width={90} height={90} rx={12} fill={surface} />
            <Rect x={-37} y={-37} width={74} height={74} rx={7} fill={card} strokeWidth={1.6} />
          </G>
          <Path d="M58 64v76M162 64v76" strokeWidth={2} strokeDasharray="0.5 6.5" />
          <G transform={getPlaneTransform(106)}>
            <Rect x={-34} y={-34} width={68} height={68} rx={6} fill={card} />
            <Rect x={2} y={2} width={22} height={22} rx={2} fill={accent} />
            <Path d="M2 8h-14M2 18h-24M8 2v-14M18 2v-24" strokeWidth={2} />
          </G>
          <G transform={getPlaneTransform(62)}>
            <Rect x={-45} y={-45} width={90} height={90} rx={12} fill={surface} />
            <Path d="M-12 -16v32M0 -16v32M12 -16v32" />
            <Circle cx={-29.5} cy={29.5} r={3} fill={accent} />
            <Circle cx={29.5} cy={-29.5} r={3} fill={accent} />
          </G>
          <Path d="M58 38v18M162 38v18" strokeWidth={2} strokeDasharray="0.5 6.5" />
          {[58, 162].map(x => (
            <G key={x} transform={`translate(${x} 5)`}>
              <Path d="M-7 4a7 4 0 0 1 14 0z" fill={accent} />
              <Path d="M0 4v21M-3.5 12l7-2M-3.5 17l7-2M-3.5 22l7-2" />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
