import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { Portal } from '@rn-primitives/portal';
import { use, useId, type ReactElement, type ReactNode } from 'react';

import { ColorSchemeScope, useScopedColorScheme } from '@/theme/color-scheme';

/** Renders above the navigator, with the calling screen's navigation and colour scheme. */
export function ScreenPortal({ children }: { children: ReactNode }): ReactElement {
  const portalName = useId();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const colorScheme = useScopedColorScheme();

  // The key keeps the content mounted when an earlier portal is removed from the host's list.
  return (
    <Portal name={portalName}>
      <NavigationContext key={portalName} value={navigation}>
        <NavigationRouteContext value={route}>
          <ColorSchemeScope colorScheme={colorScheme}>{children}</ColorSchemeScope>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
