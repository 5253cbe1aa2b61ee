import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { useIsLargeText } from '@/theme/font-scale';

interface NoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  children: ReactNode;
}

/** A sentence or two beside an icon: a warning, a hint or a status. */
export function Notice({ icon, tone = 'muted', children }: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row gap-3">
      {!isLargeText && <Icon icon={icon} tone={tone} />}
      <Text tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
