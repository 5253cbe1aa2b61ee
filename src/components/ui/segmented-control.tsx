import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

// Four segments share 328 px on the narrowest screen; larger text would break inside a word.
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<TValue extends string> {
  /** The group's accessible name; it is not displayed. */
  label: string;
  options: readonly { value: TValue; label: string; disabled?: boolean }[];
  value: TValue;
  onChange: (value: TValue) => void;
  /** `tab` when the options switch a view, `radio` when they set a value. */
  optionRole?: 'radio' | 'tab';
  className?: string;
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  className
}: SegmentedControlProps<TValue>): ReactElement {
  const isTabList = optionRole === 'tab';

  function selectValue(nextValue: TValue): void {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={mergeClassNames('bg-muted flex-row rounded-md', className)}
    >
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={option.disabled}
            className="min-h-12 flex-1 flex-row p-0.75"
            onPress={() => selectValue(option.value)}
          >
            <View
              className={mergeClassNames(
                'flex-1 items-center justify-center rounded-[9px] p-1',
                isSelected && 'bg-raised'
              )}
            >
              <Text
                variant="label"
                tone={isSelected ? 'default' : 'muted'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
