import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/use-app-navigation';

/**
 * Pops the calling screen when `isRowDeleted` is true. A covered screen is popped when it regains
 * focus, which is also when its queries refresh.
 */
export function useRemoveScreenWhen(isRowDeleted: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isRowDeleted && isFocused && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [isRowDeleted, isFocused, navigation]);
}
