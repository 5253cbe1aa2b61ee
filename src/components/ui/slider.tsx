import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@/theme/color-scheme';

interface SliderProps {
  /** The accessible name; it is not displayed. */
  label: string;
  /** From 0 to 1. */
  value: number;
  /** Called continuously during a drag. */
  onChange: (value: number) => void;
  /** Called once, on release. */
  onChangeEnd?: (value: number) => void;
  className?: string;
}

export function Slider({
  label,
  value,
  onChange,
  onChangeEnd,
  className
}: SliderProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View className={className}>
      <NativeSlider
        accessible
        role="slider"
        aria-label={label}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors['muted-foreground']}
        thumbTintColor={colors.foreground}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // This styles a wrapper. Android's control is only as high as its thumb unless a row stretches it.
  slider: { height: 48, ...Platform.select({ android: { flexDirection: 'row' } }) }
});
