import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import type { Project } from '@/db/schema/project-tables';
import type { PrintSettings } from '@/features/print/print-settings';
import { createGuidePdf } from '@/features/print/print.service';
import { throwIfAborted } from '@/lib/long-task';

const PDF_MIME_TYPE = 'application/pdf';

type Destination = 'shareSheet' | 'device';

export function usePdfExport(project: Project, settings: PrintSettings): LongTask<[Destination]> {
  const services = useAppServices();

  return useLongTask(async (taskOptions, destination: Destination) => {
    const uri = await createGuidePdf(services, project, settings, taskOptions);
    throwIfAborted(taskOptions.signal);
    if (destination === 'shareSheet') {
      await services.sharing.shareFile(uri, PDF_MIME_TYPE);
    } else if (await services.sharing.saveToDevice(uri, PDF_MIME_TYPE)) {
      showSnackbar('PDF saved');
    }
  });
}
