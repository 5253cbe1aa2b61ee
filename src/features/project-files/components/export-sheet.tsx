import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { TaskProgressView } from '@/components/ui/task-progress-view';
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
  const { run, cancel, progress, isRunning, isDelivering } = useProjectExport(projectId, onClose);

  function openPrintGuide(): void {
    onClose();
    navigation.navigate('PrintGuide', { projectId });
  }

  // A running export ends only through Cancel, so that a stray tap does not discard it.
  return (
    <Sheet isOpen={isOpen} title="Export" onClose={isRunning ? undefined : onClose}>
      {isRunning ? (
        <TaskProgressView
          label={isDelivering ? 'Finishing' : 'Making the project file'}
          progress={progress}
          onCancel={isDelivering ? undefined : cancel}
        />
      ) : (
        <ExportOptions projectId={projectId} onExport={run} onPrint={openPrintGuide} />
      )}
    </Sheet>
  );
}
