import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { usePreference } from '@/features/preferences/preferences';

/** Holds the dragged value itself, so that a drag renders no other part of the screen. */
export function OpacitySlider({ onChange }: { onChange: (opacity: number) => void }): ReactElement {
  const reportError = useErrorReporter();
  const [savedOpacity, setSavedOpacity] = usePreference('overlayOpacity');
  const [opacity, setOpacity] = useState(savedOpacity);

  function changeOpacity(value: number): void {
    setOpacity(value);
    onChange(value);
  }

  function saveOpacity(value: number): void {
    try {
      setSavedOpacity(value);
    } catch (error) {
      reportError(error);
    }
  }

  return (
    <View className="pt-3">
      <View aria-hidden className="flex-row justify-between">
        <Text>Photo opacity</Text>
        <Text variant="bodyStrong" isTabular>{`${Math.round(opacity * 100)}%`}</Text>
      </View>
      <Slider
        label="Photo opacity"
        value={opacity}
        onChange={changeOpacity}
        onChangeEnd={saveOpacity}
      />
    </View>
  );
}
