import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_PART_NAME_LENGTH, MAX_PART_QUANTITY } from '@/db/schema/limits';
import { useIsLargeText } from '@/theme/font-scale';

/** The text field props apply to the name. */
interface PartFieldsProps extends ComponentProps<typeof TextField> {
  /** Shown directly below the name, where the keyboard does not cover it. */
  suggestions: ReactNode;
  quantity: number;
  onQuantityChange: (quantity: number) => void;
}

/** A part's name and quantity. They share a row, clear of the keyboard, unless text is large. */
export function PartFields({
  suggestions,
  quantity,
  onQuantityChange,
  ...nameProps
}: PartFieldsProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <>
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-2'}>
        <TextField
          placeholder="e.g. M2 screw"
          maxLength={MAX_PART_NAME_LENGTH}
          className={isLargeText ? undefined : 'flex-1'}
          {...nameProps}
        />
        {isLargeText && suggestions}
        <View className="items-start gap-1.5">
          <Text variant="label">Quantity</Text>
          <Stepper
            label="Quantity"
            value={quantity}
            min={1}
            max={MAX_PART_QUANTITY}
            className="py-px"
            onChange={onQuantityChange}
          />
        </View>
      </View>
      {!isLargeText && suggestions}
    </>
  );
}
