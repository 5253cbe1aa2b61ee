import { useEffect } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { hideSnackbar, showSnackbar } from '@/components/ui/snackbar';
import type { StateSummary } from '@/features/home/state-list.repository';
import { moveState } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

/** Returns true when the move was saved. */
export type StateMover = (state: StateSummary, position: number) => boolean;

/** Returns a function that moves a state and offers Undo until the screen loses focus. */
export function useStateMover(): StateMover {
  const navigation = useAppNavigation();
  const runTransaction = useTransaction();
  useEffect(() => navigation.addListener('blur', hideSnackbar), [navigation]);

  function savePosition(stateId: string, position: number): boolean {
    return runTransaction(transaction => moveState(transaction, stateId, position)).isSaved;
  }

  return (state, position) => {
    const isSaved = savePosition(state.id, position);
    if (isSaved) {
      showSnackbar(`Moved to position ${position + 1}`, {
        label: 'Undo',
        onPress: () => savePosition(state.id, state.position)
      });
    }
    return isSaved;
  };
}
