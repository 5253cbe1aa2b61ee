import type { ReactElement } from 'react';

import { FileExportProgress } from '@/components/ui/file-export';
import { Sheet } from '@/components/ui/sheet';
import { ExportOptions } from '@/features/project-files/components/export-options';
import { useProjectExport } from '@/features/project-files/hooks/use-project-export';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface ExportSheetProps {
  projectId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ExportSheet({ projectId, isOpen, onClose }: ExportSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const fileExport = useProjectExport(projectId, onClose);

  function openPrintGuide(): void {
    onClose();
    navigation.navigate('PrintGuide', { projectId });
  }

  // The scrim does not close a running export, so that a stray tap does not discard it.
  return (
    <Sheet isOpen={isOpen} title="Export" onClose={fileExport.isRunning ? undefined : onClose}>
      {fileExport.isRunning ? (
        <FileExportProgress label="Making the project file" fileExport={fileExport} />
      ) : (
        <ExportOptions projectId={projectId} fileExport={fileExport} onPrint={openPrintGuide} />
      )}
    </Sheet>
  );
}
