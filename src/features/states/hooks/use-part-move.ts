import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showChoiceDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import {
  moveAllPartsToPreviousStates,
  movePartsToPreviousState
} from '@/features/states/part-move.repository';

/** Returns a function that asks first. Given a `position`, it also offers that state alone. */
export function usePartMove(projectId: string, position?: number): () => void {
  const { store } = useAppServices();

  const partMove = useAsyncAction(async () => {
    const scope = await showChoiceDialog<number | 'all'>({
      title: 'Move parts to previous state?',
      message:
        'For parts that are listed one photo too late. Parts, notes and bag labels join those of the state before, and nothing is overwritten. Pins stay on their photos but lose their links.',
      choices:
        position === undefined
          ? [{ value: 'all', label: 'Move for all states' }]
          : [
              { value: position, label: 'Move for this state' },
              { value: 'all', label: 'Move for all states' }
            ]
    });
    if (scope === null) {
      return;
    }
    store.runTransaction(transaction =>
      scope === 'all'
        ? moveAllPartsToPreviousStates(transaction, projectId)
        : movePartsToPreviousState(transaction, projectId, scope)
    );
    // A state's position equals the displayed number of the state before it.
    showSnackbar(scope === 'all' ? 'Parts moved back one state' : `Parts moved to state ${scope}`);
  });

  return () => void partMove.run();
}
