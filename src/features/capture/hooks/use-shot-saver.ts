import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { InterruptedWriteError } from '@/db/file-transactions';
import {
  discardPendingShot,
  isShotPending,
  savePendingShot
} from '@/features/capture/pending-shot.service';
import type { PendingShot } from '@/features/capture/shot-file.service';
import { addUnsavedShot } from '@/features/capture/unsaved-shots';
import type { SlotTarget } from '@/features/states/state-photo.service';
import { StorageFullError } from '@/lib/storage-full-error';

type ShotSaver = (shot: PendingShot, target?: SlotTarget) => Promise<string | null>;

/**
 * Returns `savePendingShot` for a shot that was just taken; it resolves with null after it reports
 * a failure. Full storage discards the shot, and any other failure keeps it as an unsaved shot.
 */
export function useShotSaver(): ShotSaver {
  const services = useAppServices();
  const reportError = useErrorReporter();

  function keepShot(shot: PendingShot): void {
    addUnsavedShot(shot);
    services.haptics.playHaptic('error');
    void showMessageDialog({
      title: 'This photo is not saved yet',
      message:
        'It is kept on the project screen. Save it there, or take it again, before you carry on.'
    });
  }

  return (shot, target) =>
    savePendingShot(services, shot, target).catch(async (error: unknown) => {
      // After an interrupted write, the restarted app recovers the shot.
      if (error instanceof InterruptedWriteError || !isShotPending(services.store.database, shot)) {
        return null;
      }
      if (error instanceof StorageFullError) {
        await Promise.allSettled([discardPendingShot(services, shot)]);
        reportError(error);
      } else {
        keepShot(shot);
      }
      return null;
    });
}
