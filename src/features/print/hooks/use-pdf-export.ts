import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useFileExport, type FileExport } from '@/components/hooks/use-file-export';
import { showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import type { Project } from '@/db/schema/project-tables';
import type { PrintSettings } from '@/features/print/print-settings';
import { createGuidePdf } from '@/features/print/print.service';
import { TextTooLongError } from '@/features/print/text-too-long-error';

const TEXT_TOO_LONG_MESSAGE = {
  title: 'Too much text for one PDF',
  message:
    'The notes and parts leave no room for the photos. Choose fewer steps, or shorten the longest notes.'
};

export function usePdfExport(
  project: Project,
  settings: PrintSettings,
  onTextTooLong: () => void
): FileExport {
  const services = useAppServices();
  const reportError = useErrorReporter();

  function showExportError(error: unknown): void {
    if (error instanceof TextTooLongError) {
      services.haptics.playHaptic('error');
      onTextTooLong();
      void showMessageDialog(TEXT_TOO_LONG_MESSAGE);
    } else {
      reportError(error);
    }
  }

  return useFileExport({
    createFile: taskOptions => createGuidePdf(services, project, settings, taskOptions),
    mimeType: 'application/pdf',
    savedMessage: 'PDF saved',
    onError: showExportError
  });
}
