import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

const getIconButtonClassName = cva('items-center justify-center rounded-full', {
  variants: {
    variant: { plain: '', filled: 'bg-muted', overlay: 'bg-overlay' },
    size: { medium: 'h-12 w-12', large: 'h-16 w-16' }
  },
  defaultVariants: { variant: 'plain', size: 'medium' }
});

interface IconButtonProps
  extends Omit<TouchableProps, 'children'>, VariantProps<typeof getIconButtonClassName> {
  icon: LucideIcon;
  /** The accessible name; it is not displayed. */
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant,
  size,
  tone,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const defaultTone = variant === 'overlay' ? 'white' : 'default';

  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(getIconButtonClassName({ variant, size }), className)}
      {...props}
    >
      <Icon icon={icon} tone={tone ?? defaultTone} size={size === 'large' ? 26 : 22} />
    </Touchable>
  );
}
