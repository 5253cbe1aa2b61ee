import { useFileExport, type FileExport } from '@/components/hooks/use-file-export';
import { useAppServices } from '@/db/app-services';
import type { Project } from '@/db/schema/project-tables';
import type { PrintSettings } from '@/features/print/print-settings';
import { createGuidePdf } from '@/features/print/print.service';

export function usePdfExport(project: Project, settings: PrintSettings): FileExport {
  const services = useAppServices();

  return useFileExport({
    createFile: taskOptions => createGuidePdf(services, project, settings, taskOptions),
    mimeType: 'application/pdf',
    savedMessage: 'PDF saved'
  });
}
