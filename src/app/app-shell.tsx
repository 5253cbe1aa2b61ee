import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RenderFailureScreen } from '@/app/failure-screens';
import { RootNavigator } from '@/app/root-navigator';
import { useStartupTasks } from '@/app/use-startup-tasks';
import { ModalHost } from '@/components/ui/modal-host';
import { IncomingFileListener } from '@/features/project-files/components/incoming-file-listener';
import { useFocusedColorScheme } from '@/navigation/dark-screen';
import { getNavigationTheme } from '@/navigation/navigation-theme';
import { useScopedColorScheme } from '@/theme/color-scheme';
import { THEME_COLORS } from '@/theme/colors';

export function AppShell(): ReactElement {
  const systemColorScheme = useScopedColorScheme();
  const focusedColorScheme = useFocusedColorScheme();
  useStartupTasks();

  // The native root view is visible behind screen transitions and the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(THEME_COLORS[focusedColorScheme].background);
  }, [focusedColorScheme]);

  return (
    <>
      <StatusBar style={focusedColorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        <NavigationContainer theme={getNavigationTheme(systemColorScheme)}>
          <ModalHost>
            <RootNavigator />
          </ModalHost>
          <IncomingFileListener />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  );
}
