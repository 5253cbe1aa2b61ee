import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/theme/merge-class-names';

interface SectionHeaderProps {
  title: string;
  /** A chip or a text button at the trailing edge. */
  children?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, children, className }: SectionHeaderProps): ReactElement {
  return (
    <View className={mergeClassNames('mt-2 min-h-10 flex-row items-center gap-3', className)}>
      <Text role="heading" variant="overline" tone="muted" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
