import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { mergeClassNames } from '@/theme/merge-class-names';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  children: ReactNode;
  className?: string;
}

/** A sentence or two beside an icon: a warning, a hint or a status. */
export function Notice({ icon, tone = 'muted', children, className }: NoticeProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row gap-3', className)}>
      <Icon icon={icon} tone={tone} />
      <Text tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
