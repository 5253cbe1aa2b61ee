import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';

export function CountdownView({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  useAnnouncement(String(remainingSeconds));

  return (
    <View className="absolute inset-0 items-center justify-center">
      <View className="bg-overlay h-40 w-40 items-center justify-center rounded-full">
        <Text
          role="timer"
          variant="display"
          tone="white"
          isTabular
          allowFontScaling={false}
          style={styles.digit}
        >
          {remainingSeconds}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ digit: { fontSize: 104, lineHeight: 128 } });
