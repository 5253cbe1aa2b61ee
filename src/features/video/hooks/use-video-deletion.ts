import { useAsyncAction, type AsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import { deleteVideoSource } from '@/features/video/video-source.repository';

/** Asks for confirmation, then deletes the source. */
export function useVideoDeletion(): AsyncAction<[videoSourceId: string]> {
  const services = useAppServices();

  return useAsyncAction(async (videoSourceId: string) => {
    const isConfirmed = await showConfirmDialog({
      title: 'Delete this video?',
      message:
        'The video and its markers will be deleted for good. States you already extracted from it stay in the project.',
      confirmLabel: 'Delete video',
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction => deleteVideoSource(transaction, videoSourceId));
      showSnackbar('Video deleted');
    }
  });
}
