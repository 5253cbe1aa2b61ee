import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { THEME_COLORS, type ColorScheme } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/fonts';

export function getScreenOptions(colorScheme: ColorScheme): NativeStackNavigationOptions {
  const colors = THEME_COLORS[colorScheme];

  return {
    contentStyle: { backgroundColor: colors.background },
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.foreground,
    headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17 },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // iOS 26 swipes back from anywhere on the screen, which conflicts with drawing and scrubbing.
    fullScreenGestureEnabled: false
  };
}
