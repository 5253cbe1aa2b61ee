import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalHost } from '@/components/ui/modal-host';
import { AppServicesContext } from '@/db/app-services';
import { RootStack } from '@/navigation/root-stack';

import { createTestAppServices } from './create-test-app-services';
import { enableFakeTimers } from './user-actions';

/** Renders `element` as the only screen, without loading the features. Enables fake timers. */
export function renderComponent(element: ReactElement, services = createTestAppServices()) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <AppServicesContext value={services}>
            <NavigationContainer>
              <ModalHost>
                <RootStack.Navigator>
                  <RootStack.Screen name="Projects">{() => children}</RootStack.Screen>
                </RootStack.Navigator>
              </ModalHost>
            </NavigationContainer>
          </AppServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  enableFakeTimers();
  render(element, { wrapper: Providers });

  return services;
}
