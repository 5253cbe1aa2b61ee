import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

const getButtonClassName = cva('flex-row items-center justify-center gap-2 rounded-lg py-2', {
  variants: {
    size: {
      small: 'min-h-12 px-4',
      medium: 'min-h-14 px-4',
      large: 'min-h-16 px-4'
    },
    variant: {
      primary: 'bg-primary',
      secondary: 'border-border bg-card border',
      tonal: 'bg-accent-surface',
      danger: 'bg-danger-surface',
      text: 'min-w-12 gap-1.5 px-2'
    }
  }
});

const CONTENT_TONES = {
  primary: 'white',
  secondary: 'default',
  tonal: 'accent',
  danger: 'danger',
  text: 'accent'
} satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof CONTENT_TONES;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** At least 48, 56 or 64 px high. */
  size?: 'small' | 'medium' | 'large';
  /** Hidden at large text sizes, where `label` needs the width. */
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `icon` with a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isBusy = false,
  maxFontSizeMultiplier,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const tone = CONTENT_TONES[variant];
  const isProminent = size === 'large' && variant === 'primary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClassNames(
        getButtonClassName({ size, variant }),
        isBusy && 'opacity-80',
        className
      )}
      {...props}
    >
      {isBusy && <Spinner tone={variant === 'primary' ? 'white' : 'accent'} />}
      {icon && !isBusy && !isLargeText && <Icon icon={icon} tone={tone} />}
      <Text
        variant={isProminent ? 'large' : 'bodyStrong'}
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={18} />}
    </Touchable>
  );
}
