import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text, type Tone } from '@/components/ui/text';
import { useIsLargeText } from '@/theme/font-scale';

interface StatusViewProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Hidden at large text sizes, where `message` needs the height. */
  illustration?: ReactNode;
  /** Details or actions below `message`. */
  children?: ReactNode;
}

/** A centred message for a parent that already scrolls, such as an empty list. */
export function StatusMessage({
  title,
  message,
  icon,
  iconTone = 'accent',
  illustration,
  children
}: StatusViewProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="grow items-center justify-center p-6">
      {!isLargeText && illustration}
      {icon && (
        <Card className="h-18 w-18 items-center justify-center rounded-xl">
          <Icon icon={icon} tone={iconTone} size={32} />
        </Card>
      )}
      <View className="mt-4 w-full max-w-80 items-center gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-full text-center">
          {message}
        </Text>
        {children ? <View className="mt-2 w-full items-center gap-3">{children}</View> : null}
      </View>
    </View>
  );
}

/** Fills its parent with a centred message, and scrolls when large text does not fit. */
export function EmptyView(props: StatusViewProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <StatusMessage {...props} />
    </ScrollView>
  );
}

export function ErrorView(props: StatusViewProps): ReactElement {
  useAnnouncement(`${props.title}. ${props.message}`);

  return <EmptyView icon={TriangleAlert} iconTone="danger" {...props} />;
}
