import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

interface CheckboxProps {
  /** The accessible name; it is not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      className="h-12 w-13 items-center justify-center"
      onPress={() => onChange(!value)}
    >
      <View
        className={mergeClassNames(
          'h-7 w-7 items-center justify-center rounded-sm border-2',
          value ? 'border-primary bg-primary' : 'border-muted-foreground'
        )}
      >
        {value && <Icon icon={Check} tone="white" size={18} />}
      </View>
    </Touchable>
  );
}
