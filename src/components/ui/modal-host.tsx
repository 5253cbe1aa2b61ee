import { PortalHost } from '@rn-primitives/portal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DialogHost } from '@/components/ui/dialog-host';
import { useIsModalOpen } from '@/components/ui/modal-stack';
import { SnackbarHost } from '@/components/ui/snackbar';
import { useFocusedColorScheme } from '@/navigation/dark-screen';
import { ColorSchemeScope } from '@/theme/color-scheme';

/**
 * Renders sheets, menus, the snackbar and dialogs above `children`, which screen readers cannot
 * reach while one of the modal ones is open.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const isModalOpen = useIsModalOpen();
  const colorScheme = useFocusedColorScheme();

  return (
    <View className="flex-1 overflow-hidden">
      <View aria-hidden={isModalOpen} collapsable={false} className="flex-1">
        {children}
      </View>
      <ColorSchemeScope colorScheme={colorScheme}>
        <PortalHost />
        <SnackbarHost />
        <DialogHost />
      </ColorSchemeScope>
    </View>
  );
}
