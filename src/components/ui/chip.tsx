import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

const VARIANTS = {
  neutral: { className: 'bg-muted', tone: 'default' },
  accent: { className: 'bg-accent-surface', tone: 'accent' },
  overlay: { className: 'bg-overlay', tone: 'white' }
} satisfies Record<string, { className: string; tone: Tone }>;

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium';
  className?: string;
}

export function Chip({
  label,
  icon,
  variant = 'neutral',
  size = 'small',
  className
}: ChipProps): ReactElement {
  const { tone } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <View
      className={mergeClassNames(
        'max-w-full shrink flex-row items-center rounded-full',
        isSmall ? 'gap-1 px-2 py-1' : 'gap-1.5 px-3 py-1.5',
        VARIANTS[variant].className,
        className
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={isSmall ? 14 : 16} />}
      <Text
        variant={isSmall ? 'caption' : 'small'}
        tone={tone}
        numberOfLines={1}
        className="shrink font-medium"
      >
        {label}
      </Text>
    </View>
  );
}

type ChipButtonProps = Omit<ChipProps, 'size'> & Omit<TouchableProps, 'children'>;

/** A chip inside a 48 px touch target. */
export function ChipButton({
  label,
  icon,
  variant,
  className,
  ...props
}: ChipButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames('min-h-12 min-w-12 shrink flex-row items-center', className)}
      {...props}
    >
      <Chip label={label} icon={icon} variant={variant} size="medium" />
    </Touchable>
  );
}
