import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { showMessageDialog } from '@/components/ui/dialog';
import { hideSnackbar, showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { extractDraft } from '@/features/video-review/extraction.service';
import { UnreadableFrameError } from '@/features/video-review/unreadable-frame-error';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { formatFrameTime } from '@/features/video/time-format';
import { formatCount } from '@/lib/text';

export function useExtraction(
  { player, frameSource, timeline }: VideoSession,
  draftId: string
): LongTask<[]> {
  const services = useAppServices();
  const reportError = useErrorReporter();

  function reportFailure(error: unknown): void {
    if (error instanceof UnreadableFrameError) {
      void showMessageDialog({
        title: 'A frame could not be read',
        message: `The video is damaged at ${formatFrameTime(timeline, error.markerTimeMs)}. No states were added and your markers are safe. Move or delete that marker, then extract again.`
      });
    } else {
      reportError(error);
    }
  }

  return useLongTask(
    async options => {
      // Undo would restore a marker that this extraction has not read.
      hideSnackbar();
      player.pause();
      const stateCount = await extractDraft(services, frameSource, draftId, options);
      services.haptics.playHaptic('success');
      showSnackbar(`${formatCount(stateCount, 'state')} added`);
    },
    { onError: reportFailure }
  );
}
