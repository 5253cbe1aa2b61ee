import { VariableContextProvider } from 'nativewind';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/theme/colors';

const ColorSchemeContext = createContext<ColorScheme | null>(null);

interface ColorSchemeScopeProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Applies `colorScheme` to the class names and `useThemeColors` calls below it. */
export function ColorSchemeScope({ colorScheme, children }: ColorSchemeScopeProps): ReactElement {
  const variables = Object.fromEntries(
    Object.entries(THEME_COLORS[colorScheme]).map(([token, color]) => [`--color-${token}`, color])
  );

  return (
    <ColorSchemeContext value={colorScheme}>
      <VariableContextProvider value={variables}>{children}</VariableContextProvider>
    </ColorSchemeContext>
  );
}

/** Returns the scheme of the nearest `ColorSchemeScope`, or the system's outside any scope. */
export function useScopedColorScheme(): ColorScheme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(ColorSchemeContext) ?? systemColorScheme;
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useScopedColorScheme()];
}
