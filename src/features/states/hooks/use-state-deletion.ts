import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import { listPhotoIds } from '@/features/states/photo-slots';
import { deleteState, getState } from '@/features/states/state.repository';

/** Returns a function that asks for confirmation, then deletes the state and its photos. */
export function useStateDeletion(): (stateId: string) => void {
  const services = useAppServices();

  const deletion = useAsyncAction(async (stateId: string) => {
    const state = getState(services.store.database, stateId);
    const photoCount = listPhotoIds(state).length;
    const photoText = photoCount === 1 ? 'photo' : `${photoCount} photos`;
    const isConfirmed = await showConfirmDialog({
      title: `Delete state ${state.position + 1}?`,
      message: `Its ${photoText} and any markup, note and parts will be removed. This cannot be undone.`,
      confirmLabel: 'Delete state',
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction => deleteState(transaction, stateId));
      showSnackbar('State deleted');
    }
  });

  return deletion.run;
}
