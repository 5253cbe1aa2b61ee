import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';

// The native header has a fixed height.
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps extends Omit<TouchableProps, 'children' | 'className'> {
  /** The accessible name. It is also displayed when there is no `icon`. */
  label: string;
  icon?: LucideIcon;
  /** Short text beside `icon`, such as "3s". */
  caption?: string;
  tone?: Tone;
}

export function HeaderButton({
  label,
  icon,
  caption,
  tone,
  ...props
}: HeaderButtonProps): ReactElement {
  const visibleText = icon ? caption : label;

  return (
    <Touchable
      aria-label={label}
      {...props}
      className="h-12 min-w-12 flex-row items-center justify-center gap-1 px-3"
    >
      {icon && <Icon icon={icon} tone={tone} size={24} />}
      {visibleText !== undefined && (
        <Text
          variant={icon ? 'label' : 'bodyStrong'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {visibleText}
        </Text>
      )}
    </Touchable>
  );
}
