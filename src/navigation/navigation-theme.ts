import { DefaultTheme, type Theme } from '@react-navigation/native';

import { THEME_COLORS, type ColorScheme } from '@/theme/colors';

export function getNavigationTheme(colorScheme: ColorScheme): Theme {
  const colors = THEME_COLORS[colorScheme];

  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger
    }
  };
}
