import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

import { getScreenOptions } from '@/navigation/screen-options';
import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';
import type { ColorScheme } from '@/theme/colors';

// A count, because the next screen can gain focus before the previous one loses it.
const useFocusedDarkScreenCount = create<number>(() => 0);

function registerFocusedDarkScreen(): () => void {
  useFocusedDarkScreenCount.setState(count => count + 1);
  return () => useFocusedDarkScreenCount.setState(count => count - 1);
}

function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  useFocusEffect(registerFocusedDarkScreen);

  return <ColorSchemeScope colorScheme="dark">{children}</ColorSchemeScope>;
}

/** Spread on a `RootStack.Group` whose screens are dark in both system schemes. */
export const darkScreenGroupProps = {
  screenOptions: getScreenOptions('dark'),
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <DarkScreen>{children}</DarkScreen>
  )
};

/** Returns the focused screen's scheme, for what is drawn outside the navigator. */
export function useFocusedColorScheme(): ColorScheme {
  const systemColorScheme = useScopedColorScheme();
  return useFocusedDarkScreenCount() > 0 ? 'dark' : systemColorScheme;
}
