import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { Recorder } from '@/features/recording/recorder';

/** Returns the handler of the Mark button and the volume keys. */
export function useMarkerAction(recorder: Recorder): () => void {
  const { haptics } = useAppServices();

  return () => {
    let isMarked = false;
    try {
      isMarked = recorder.addMarker();
    } catch {
      // A dialog would suspend the volume keys.
      showSnackbar('That marker was not saved. Mark again, or add it in the review.');
    }
    haptics.playHaptic(isMarked ? 'commit' : 'error');
  };
}
