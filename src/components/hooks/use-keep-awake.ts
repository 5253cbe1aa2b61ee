import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppServices } from '@/db/app-services';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useAppServices();
  const isFocused = useIsFocused();

  useEffect(() => (isFocused ? keepAwake.acquireWakeLock() : undefined), [isFocused, keepAwake]);
}
