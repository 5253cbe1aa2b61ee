import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/color-scheme';

/** Three fanned photos; the front one frames a screw head. */
export function PhotoStackIllustration(): ReactElement {
  const { accent, card, 'accent-surface': surface } = useThemeColors();

  return (
    <View aria-hidden>
      <Svg width={180} height={112} viewBox="0 0 180 112">
        <G stroke={accent} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
          <G transform="rotate(-13 48 62)">
            <Rect x={16} y={20} width={64} height={82} rx={10} fill={surface} />
          </G>
          <G transform="rotate(13 132 62)">
            <Rect
              x={100}
              y={20}
              width={64}
              height={82}
              rx={10}
              fill="none"
              strokeDasharray="0.5 6.5"
            />
          </G>
          <Rect x={52} y={6} width={76} height={98} rx={12} fill={card} />
          <Path
            d="M64 39v-6a4 4 0 0 1 4-4h6M106 29h6a4 4 0 0 1 4 4v6M116 71v6a4 4 0 0 1-4 4h-6M74 81h-6a4 4 0 0 1-4-4v-6"
            fill="none"
          />
          <Circle cx={90} cy={55} r={15} fill={surface} />
          <Path d="M83.5 52.5l13 5M92.5 48.5l-5 13" strokeWidth={3.2} />
        </G>
      </Svg>
    </View>
  );
}
