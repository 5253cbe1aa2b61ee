import { useAsyncAction, type AsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import { PROBLEM_MESSAGES } from '@/features/recording/problem-messages';
import { runWithCameraVideoCleanup } from '@/features/recording/recording-deletion.service';
import { deleteSegmentsWhere } from '@/features/recording/recording.repository';
import { recoverVideo } from '@/features/recording/recovery.service';
import type { VideoListItem } from '@/features/recording/video-list.repository';
import { useVideoDeletion } from '@/features/video/hooks/use-video-deletion';

interface ProblemActions {
  retry: AsyncAction<[]>;
  /** Asks first. The playable segments of a partly unplayable recording are kept. */
  deleteRecording: () => void;
}

export function useProblemActions(video: VideoListItem): ProblemActions {
  const services = useAppServices();
  const videoDeletion = useVideoDeletion();

  const retry = useAsyncAction(async () => {
    const problem = await recoverVideo(services, video.projectId, video.id);
    showSnackbar(problem === null ? 'Recording saved' : PROBLEM_MESSAGES[problem].title);
  });

  const unsavedDeletion = useAsyncAction(() =>
    runWithCameraVideoCleanup(services, () => videoDeletion.run(video.id))
  );

  const unplayableDeletion = useAsyncAction(async () => {
    const noun = video.problem === 'partlyUnplayable' ? 'part' : 'recording';
    const isConfirmed = await showConfirmDialog({
      title: `Delete the ${noun} that won’t play?`,
      message: `That ${noun} and the markers in it will be deleted for good. Everything else stays in the project.`,
      confirmLabel: `Delete ${noun}`,
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction =>
        deleteSegmentsWhere(transaction, video.id, segment => segment.status === 'unplayable')
      );
    }
  });

  return {
    retry,
    deleteRecording: () =>
      void (video.problem === 'unsaved' ? unsavedDeletion.run() : unplayableDeletion.run())
  };
}
