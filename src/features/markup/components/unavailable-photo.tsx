import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** The photo's box has a fixed height, and the recovery button must stay visible in it. */
export const MAX_PLACEHOLDER_FONT_SCALE = 1.2;

/** Replaces a photo whose file cannot be decoded. `children` are recovery buttons. */
export function UnavailablePhoto({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      className="bg-muted flex-1"
      contentContainerClassName="grow items-center justify-center gap-1 p-4"
    >
      <Icon icon={ImageOff} tone="muted" size={32} />
      <Text
        maxFontSizeMultiplier={MAX_PLACEHOLDER_FONT_SCALE}
        variant="bodyStrong"
        className="mt-2 text-center"
      >
        This photo cannot be shown
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_PLACEHOLDER_FONT_SCALE}
        variant="small"
        tone="muted"
        className="max-w-64 text-center"
      >
        Its file is missing or damaged. Your notes and parts are safe.
      </Text>
      {children ? (
        <View className="mt-2 flex-row flex-wrap justify-center gap-2">{children}</View>
      ) : null}
    </ScrollView>
  );
}
