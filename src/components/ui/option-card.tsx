import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { useIsLargeText } from '@/theme/font-scale';
import { mergeClassNames } from '@/theme/merge-class-names';

interface OptionCardProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  title: string;
  description: string;
  isSelected: boolean;
  /** Puts the icon beside the text or above it. Large text always uses `column`. */
  layout?: 'row' | 'column';
}

/** A radio button with an icon. `disabled` does not dim `description`, which can give the reason. */
export function OptionCard({
  icon,
  title,
  description,
  isSelected,
  layout = 'row',
  disabled,
  className,
  ...props
}: OptionCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isRow = layout === 'row' && !isLargeText;
  const tone = isSelected ? 'accent' : 'default';

  return (
    <Touchable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      className={mergeClassNames(
        'rounded-lg border p-3',
        isRow ? 'flex-row items-center gap-3' : 'gap-1.5',
        isSelected ? 'border-accent bg-accent-surface' : 'border-border bg-card',
        disabled && 'opacity-100',
        className
      )}
      {...props}
    >
      <View
        className={mergeClassNames(
          isRow && 'h-12 w-12 items-center justify-center rounded-md',
          isRow && (isSelected ? 'bg-card' : 'bg-accent-surface'),
          disabled && 'opacity-40'
        )}
      >
        <Icon icon={icon} tone={isRow ? 'accent' : tone} size={24} />
      </View>
      <View className={mergeClassNames('gap-0.5', isRow && 'flex-1')}>
        <Text variant="bodyStrong" tone={tone} className={disabled ? 'opacity-40' : undefined}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {description}
        </Text>
      </View>
      <View className={isRow ? 'w-5.5' : 'absolute top-3 right-3'}>
        {isSelected && <Icon icon={CircleCheck} tone="accent" size={22} />}
      </View>
    </Touchable>
  );
}
