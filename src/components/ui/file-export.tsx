import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { FileExport } from '@/components/hooks/use-file-export';
import { Button } from '@/components/ui/button';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import { useAppServices } from '@/db/app-services';

interface FileExportProps {
  label: string;
  fileExport: FileExport;
}

/** A share button named `label` and, where the system needs one, Save to device. */
export function FileExportButtons({ label, fileExport }: FileExportProps): ReactElement {
  const { sharing } = useAppServices();

  return (
    <>
      {sharing.canSaveToDevice && (
        <Button
          label="Save to device"
          variant="secondary"
          size="small"
          icon={Download}
          onPress={() => fileExport.run('device')}
        />
      )}
      <Button label={label} icon={Share} onPress={() => fileExport.run('shareSheet')} />
    </>
  );
}

export function FileExportProgress({ label, fileExport }: FileExportProps): ReactElement {
  const { isDelivering, progress, cancel } = fileExport;

  return (
    <TaskProgressView
      label={isDelivering ? 'Finishing' : label}
      progress={progress}
      onCancel={isDelivering ? undefined : cancel}
    />
  );
}
