import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { discardPendingShot, savePendingShot } from '@/features/capture/pending-shot.service';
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

  async function handleFailure(shot: PendingShot, error: unknown): Promise<null> {
    if (error instanceof StorageFullError) {
      await Promise.allSettled([discardPendingShot(services, shot)]);
      reportError(error);
      return null;
    }
    addUnsavedShot(shot);
    services.haptics.playHaptic('error');
    void showMessageDialog({
      title: 'This photo is not saved yet',
      message: 'Something went wrong, but the photo is kept. Save it from the project screen.'
    });
    return null;
  }

  return (shot, target) =>
    savePendingShot(services, shot, target).catch(error => handleFailure(shot, error));
}
