import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Work that never settles must not trap the user on the screen. */
export const REMOVAL_TIMEOUT_MS = 5000;

/** Delays a request to leave the calling screen until `isBusy` is false. */
export function useDeferRemovalWhile(isBusy: boolean): void {
  const navigation = useAppNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();

  usePreventRemove(isBusy, ({ data }) => setDeferredAction(action => action ?? data.action));

  useEffect(() => {
    if (deferredAction === undefined) {
      return;
    }
    if (!isBusy) {
      navigation.dispatch(deferredAction);
      return;
    }
    const timer = setTimeout(() => navigation.dispatch(deferredAction), REMOVAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [deferredAction, isBusy, navigation]);
}
