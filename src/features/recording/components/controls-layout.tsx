import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ControlsLayoutProps {
  /** Shown above the buttons. */
  status: ReactNode;
  children: ReactNode;
}

/** Has the same height before and after Record, so that the viewfinder keeps its size. */
export function ControlsLayout({ status, children }: ControlsLayoutProps): ReactElement {
  return (
    <View className="pb-1">
      <View className="min-h-20 justify-center py-2">{status}</View>
      <View className="min-h-19 flex-row items-center justify-center gap-3">{children}</View>
    </View>
  );
}
