import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { showConfirmDialog } from '@/components/ui/dialog';
import { showProgressSnackbar, showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { Project } from '@/db/schema/project-tables';
import { deleteProjectWithShots } from '@/features/capture/pending-shot.service';
import { useUnsavedShots } from '@/features/capture/unsaved-shots';
import { runWithCameraVideoCleanup } from '@/features/recording/recording-deletion.service';
import type { TaskProgress } from '@/lib/long-task';
import { formatCount } from '@/lib/text';

function formatDeletionMessage(unsavedShotCount: number): string {
  const unsavedShotText =
    unsavedShotCount > 0 ? `, along with ${formatCount(unsavedShotCount, 'unsaved photo')}` : '';
  return `Its photos, videos, notes, parts and guide progress will be removed from this phone${unsavedShotText}. This cannot be undone.`;
}

function showDeletionProgress(progress: TaskProgress): void {
  if (progress.totalCount > 1) {
    showProgressSnackbar('Freeing up storage…', progress);
  }
}

/** Returns a function that asks for confirmation, then deletes the project and its files. */
export function useProjectDeletion(): (project: Pick<Project, 'id' | 'title'>) => Promise<void> {
  const services = useAppServices();
  const reportError = useErrorReporter();
  const unsavedShots = useUnsavedShots();

  return async ({ id, title }) => {
    const isConfirmed = await showConfirmDialog({
      title: `Delete “${title}”?`,
      message: formatDeletionMessage(unsavedShots.filter(shot => shot.projectId === id).length),
      confirmLabel: 'Delete project',
      isDestructive: true
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await runWithCameraVideoCleanup(services, () =>
        deleteProjectWithShots(services, id, { onProgress: showDeletionProgress })
      );
      showSnackbar('Project deleted');
    } catch (error) {
      reportError(error);
    }
  };
}
