import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { TextInput } from '@/components/ui/text-input';
import { FONT_FAMILIES } from '@/theme/fonts';
import { mergeClassNames } from '@/theme/merge-class-names';

// The input has a fixed width.
const MAX_FONT_SCALE = 1.4;

interface StepperProps {
  /** Names the input. "Quantity" also gives "Decrease quantity" and "Increase quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  /** Always receives an integer from `min` to `max`. */
  onChange: (value: number) => void;
  className?: string;
}

/** An integer that can be stepped or typed. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  className
}: StepperProps): ReactElement {
  // Holds text below `min`, such as an empty input, that more digits can still make valid.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function changeValue(nextValue: number): void {
    setIncompleteText(null);
    onChange(Math.min(nextValue, max));
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setIncompleteText(digits);
    } else {
      changeValue(Number(digits));
    }
  }

  return (
    <View className={mergeClassNames('bg-muted flex-row items-center rounded-md', className)}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={incompleteText ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setIncompleteText(null)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 48,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILIES.semibold,
    textAlign: 'center'
  }
});
