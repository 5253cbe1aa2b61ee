import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useFileExport, type FileExport } from '@/components/hooks/use-file-export';
import { showConfirmDialog, showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { describeExportError } from '@/features/project-files/export-messages';
import { createExportPlan } from '@/features/project-files/export-plan';
import { exportProject } from '@/features/project-files/export.service';
import { PROJECT_FILE_MIME_TYPE } from '@/features/project-files/project-file-format';
import { yieldToEventLoop, type TaskOptions } from '@/lib/long-task';
import { NO_BREAK_SPACE } from '@/lib/text';

function confirmSmallerPhotos(): Promise<boolean> {
  return showConfirmDialog({
    title: 'Export with smaller photos?',
    message: `A project file can hold up to 2${NO_BREAK_SPACE}GB, and 16${NO_BREAK_SPACE}MB for each photo. This project fits if some photos are made smaller in the file. The photos in your project stay as they are.`,
    confirmLabel: 'Use smaller photos'
  });
}

export function useProjectExport(projectId: string, onDelivered: () => void): FileExport {
  const services = useAppServices();
  const { haptics, store } = services;
  const reportError = useErrorReporter();

  async function createFile(options: TaskOptions): Promise<string | null> {
    // Planning is synchronous, so the progress view renders first.
    await yieldToEventLoop();
    const plan = createExportPlan(store.database, projectId);
    if (plan.reducesPhotos && !(await confirmSmallerPhotos())) {
      return null;
    }
    return exportProject(services, plan, options);
  }

  function showExportError(error: unknown): void {
    const text = describeExportError(store.database, projectId, error);
    if (text) {
      haptics.playHaptic('error');
      void showMessageDialog(text);
    } else {
      reportError(error);
    }
  }

  return useFileExport({
    createFile,
    mimeType: PROJECT_FILE_MIME_TYPE,
    savedMessage: 'Project file saved',
    onDelivered,
    onError: showExportError
  });
}
