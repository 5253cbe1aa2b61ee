import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { mergeClassNames } from '@/theme/merge-class-names';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  /** Truncates `title` and `subtitle`. By default they wrap without limit. */
  numberOfLines?: number;
  /** For a `title` that has a fixed width. */
  maxTitleFontScale?: number;
  leading?: ReactNode;
  /** Non-interactive content inside the pressable area. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, where a screen reader can reach them. */
  actions?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
}

/** A row of a `Card` or `CardSegment`. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  numberOfLines,
  maxTitleFontScale,
  leading,
  trailing,
  actions,
  hasChevron,
  isHighlighted,
  className,
  ...touchableProps
}: ListRowProps): ReactElement {
  const contentClassName = mergeClassNames(
    'min-h-14 flex-1 flex-row items-center gap-3 py-2.5 pl-3.5',
    actions ? 'pr-1' : 'pr-3.5'
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text
          variant="bodyStrong"
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={maxTitleFontScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" />}
    </>
  );

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center',
        isHighlighted && 'bg-accent-surface',
        className
      )}
    >
      {touchableProps.onPress ? (
        <Touchable className={contentClassName} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={touchableProps['aria-label']} className={contentClassName}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}
