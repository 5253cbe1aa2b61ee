import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLongTask } from '@/components/hooks/use-long-task';
import { showMessageDialog } from '@/components/ui/dialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { appendStatesFromFiles } from '@/features/states/photo-import.service';
import type { TaskProgress } from '@/lib/long-task';
import { formatCount } from '@/lib/text';
import type { ExternalFile } from '@/platform/services/file-exchange';

export interface PhotoImport {
  /** Opens the system file picker, then appends the picked images as states. */
  pickPhotos: () => void;
  isImporting: boolean;
  progress: TaskProgress | null;
  cancel: () => void;
}

interface ImportOutcome {
  addedCount: number;
  unreadableNames: string[];
}

function showOutcome({ addedCount, unreadableNames }: ImportOutcome): void {
  const addedText = `${addedCount === 0 ? 'No photos' : formatCount(addedCount, 'photo')} added`;
  if (unreadableNames.length > 0) {
    void showMessageDialog({
      title: `${formatCount(unreadableNames.length, 'file')} could not be read`,
      message: `${addedText}. Each file below is damaged, is not a photo or is not saved on this phone.\n\n${unreadableNames.join('\n')}`
    });
  } else if (addedCount > 0) {
    showSnackbar(addedText);
  }
}

/** Pass the result to `PhotoImportSheet`, which shows the progress. */
export function usePhotoImport(projectId: string): PhotoImport {
  const services = useAppServices();

  const task = useLongTask((taskOptions, files: ExternalFile[]) => {
    const outcome: ImportOutcome = { addedCount: 0, unreadableNames: [] };

    function handleFileSettled(file: ExternalFile, isAdded: boolean): void {
      if (isAdded) {
        outcome.addedCount += 1;
      } else {
        outcome.unreadableNames.push(file.name);
      }
    }

    const options = { ...taskOptions, onFileSettled: handleFileSettled };
    return appendStatesFromFiles(services, projectId, files, options).finally(() =>
      showOutcome(outcome)
    );
  });

  const picker = useAsyncAction(async () => {
    const files = await services.filePicker.pickFiles({
      mimeType: 'image/*',
      allowsMultiple: true
    });
    if (files.length > 0) {
      await task.run(files);
    }
  });

  return {
    pickPhotos: () => void picker.run(),
    isImporting: task.isRunning,
    progress: task.progress,
    cancel: task.cancel
  };
}
