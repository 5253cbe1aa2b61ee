import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

// Four tiles share 328 px on the narrowest screen; larger text would break inside a word.
const MAX_FONT_SCALE = 1.6;

interface TileButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  iconTone?: Tone;
  /** Appearance only: a selectable tile also needs `role` and `aria-checked`. */
  isSelected?: boolean;
}

/** An icon above a label. Tiles share the width of their row equally. */
export function TileButton({
  icon,
  label,
  iconTone,
  isSelected = false,
  className,
  ...props
}: TileButtonProps): ReactElement {
  const tone = isSelected ? 'accent' : 'default';

  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        'min-h-16 flex-1 items-center gap-1 rounded-lg border px-1 py-2.5',
        isSelected ? 'border-accent bg-accent-surface' : 'border-border bg-card',
        className
      )}
      {...props}
    >
      <Icon icon={icon} tone={iconTone ?? tone} size={22} />
      <Text
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center font-medium"
      >
        {label}
      </Text>
    </Touchable>
  );
}
