import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/theme/font-scale';

interface StatementListProps {
  statements: { icon: LucideIcon; title: string; body: string }[];
}

export function StatementList({ statements }: StatementListProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-4">
      {statements.map(({ icon, title, body }) => (
        <View key={title} accessible className="flex-row gap-3">
          {!isLargeText && (
            <View className="bg-accent-surface h-10 w-10 items-center justify-center rounded-md">
              <Icon icon={icon} tone="accent" />
            </View>
          )}
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text tone="muted">{body}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
