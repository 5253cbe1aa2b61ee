import '../../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppServicesProvider } from '@/app/app-services-provider';
import { AppShell } from '@/app/app-shell';
import type { PlatformServices } from '@/platform/platform-services';
import { FONT_ASSETS } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // The app is usable in the system font, so a font error does not block it.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppServicesProvider services={services}>
            <AppShell />
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
