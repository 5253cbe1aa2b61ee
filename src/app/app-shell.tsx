import { NavigationContainer } from '@react-navigation/native';
import { Image } from 'expo-image';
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
import { THEME_COLORS } from '@/theme/colors';

export function AppShell(): ReactElement {
  const focusedColorScheme = useFocusedColorScheme();
  useStartupTasks();

  // The native root view is visible behind screen transitions and the keyboard.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(THEME_COLORS[focusedColorScheme].background);
  }, [focusedColorScheme]);

  // iOS copies each placeholder to this cache, whatever its `cachePolicy`, and the copy would
  // outlive a deleted photo.
  useEffect(() => {
    void Image.clearDiskCache();
  }, []);

  return (
    <>
      <StatusBar style={focusedColorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        {/* iOS takes the appearance of its header buttons from this theme. */}
        <NavigationContainer theme={getNavigationTheme(focusedColorScheme)}>
          <ModalHost>
            <RootNavigator />
          </ModalHost>
          <IncomingFileListener />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  );
}
