import { useIsFocused } from '@react-navigation/native';

import { useIsModalOpen } from '@/components/ui/modal-stack';
import { useIsAppActive } from '@/features/capture/hooks/use-is-app-active';

/** Returns true while no screen, sheet, menu, dialog or other app covers the calling screen. */
export function useIsScreenInteractive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isModalOpen = useIsModalOpen();

  return isFocused && isAppActive && !isModalOpen;
}
