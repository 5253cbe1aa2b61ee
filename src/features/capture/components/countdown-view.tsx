import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';

const DIGIT_STYLE = { fontSize: 104, lineHeight: 128 };

export function CountdownView({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  useAnnouncement(String(remainingSeconds));

  return (
    // The bottom padding clears the zoom slider on a short screen.
    <View className="absolute inset-0 items-center justify-center pb-36">
      <View className="bg-overlay h-40 w-40 items-center justify-center rounded-full">
        <Text
          role="timer"
          variant="display"
          tone="white"
          isTabular
          allowFontScaling={false}
          style={DIGIT_STYLE}
        >
          {remainingSeconds}
        </Text>
      </View>
    </View>
  );
}
