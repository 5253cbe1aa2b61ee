import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { Portal, PortalHost } from '@rn-primitives/portal';
import { createContext, use, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarAnchor } from '@/components/ui/snackbar-anchor';

/** Identifies the enclosing `Sheet`; null outside any sheet. */
export const SheetIdContext = createContext<string | null>(null);

function useFooterHostName(): string {
  return `sheet-footer-${use(SheetIdContext)}`;
}

/** Fixes its children at the bottom of the enclosing `Sheet`, above the keyboard. */
export function SheetFooter({ children }: { children: ReactNode }): ReactElement {
  const portalName = useId();
  const hostName = useFooterHostName();

  return (
    <Portal name={portalName} hostName={hostName}>
      <View key={portalName} className="gap-3 px-4 pt-2 pb-3">
        {children}
      </View>
    </Portal>
  );
}

interface SheetFooterHostProps extends BottomSheetFooterProps {
  onHeightChange: (height: number) => void;
}

export function SheetFooterHost({ onHeightChange, ...props }: SheetFooterHostProps): ReactElement {
  const hostName = useFooterHostName();
  const insets = useSafeAreaInsets();

  return (
    <BottomSheetFooter {...props}>
      <View className="bg-card" onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
        <SnackbarAnchor>
          <PortalHost name={hostName} />
        </SnackbarAnchor>
        <View style={{ height: insets.bottom }} />
      </View>
    </BottomSheetFooter>
  );
}
