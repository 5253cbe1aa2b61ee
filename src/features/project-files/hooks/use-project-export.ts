import { useState } from 'react';

import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { showConfirmDialog, showMessageDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { describeExportError } from '@/features/project-files/export-messages';
import { createExportPlan } from '@/features/project-files/export-plan';
import { exportProject } from '@/features/project-files/export.service';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import { PROJECT_FILE_MIME_TYPE } from '@/features/project-files/project-file-format';
import { throwIfAborted, yieldToEventLoop, type TaskOptions } from '@/lib/long-task';

export type ExportDestination = 'shareSheet' | 'device';

interface ProjectExport extends LongTask<[ExportDestination]> {
  /** True while the system shares or copies the finished file, which the app cannot cancel. */
  isDelivering: boolean;
}

function confirmSmallerPhotos(): Promise<boolean> {
  return showConfirmDialog({
    title: 'Export with smaller photos?',
    message:
      'A project file can hold up to 2 GB, and 16 MB for each photo. This project fits if its largest photos are made smaller in the file. The photos in your project stay as they are.',
    confirmLabel: 'Use smaller photos'
  });
}

export function useProjectExport(projectId: string, onDelivered: () => void): ProjectExport {
  const services = useAppServices();
  const { haptics, sharing, store } = services;
  const reportError = useErrorReporter();
  const [isDelivering, setIsDelivering] = useState(false);

  async function deliverFile(uri: string, destination: ExportDestination): Promise<void> {
    if (destination === 'shareSheet') {
      await sharing.shareFile(uri, PROJECT_FILE_MIME_TYPE);
      onDelivered();
    } else if (await sharing.saveToDevice(uri, PROJECT_FILE_MIME_TYPE)) {
      showSnackbar('Project file saved');
      onDelivered();
    }
  }

  async function runExport(options: TaskOptions, destination: ExportDestination): Promise<void> {
    setIsDelivering(false);
    // Planning is synchronous, so the progress view renders first.
    await yieldToEventLoop();
    const plan = createExportPlan(store.database, projectId);
    if (plan.reducesPhotos && !(await confirmSmallerPhotos())) {
      return;
    }
    const uri = await exportProject(services, plan, options);
    throwIfAborted(options.signal);
    setIsDelivering(true);
    await deliverFile(uri, destination);
  }

  function showExportError(error: unknown): void {
    const text =
      error instanceof ProjectFileError && describeExportError(store.database, projectId, error);
    if (text) {
      haptics.playHaptic('error');
      void showMessageDialog(text);
    } else {
      reportError(error);
    }
  }

  return { ...useLongTask(runExport, { onError: showExportError }), isDelivering };
}
