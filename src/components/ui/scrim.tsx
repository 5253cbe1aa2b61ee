import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/motion';

/** Dims and blocks everything behind a sheet or a dialog. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(DURATIONS_MS.enter)}
      exiting={FadeOut.duration(DURATIONS_MS.exit)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable tabIndex={-1} className="bg-scrim flex-1" onPress={() => onPress?.()} />
    </Animated.View>
  );
}
