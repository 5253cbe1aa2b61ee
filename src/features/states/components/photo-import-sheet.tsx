import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { TaskProgressView } from '@/components/ui/task-progress-view';
import type { PhotoImport } from '@/features/states/hooks/use-photo-import';

export function PhotoImportSheet({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  return (
    <Sheet isOpen={photoImport.isImporting} title="Add photos from files">
      <TaskProgressView
        label="Adding photos"
        progress={photoImport.progress}
        onCancel={photoImport.cancel}
      />
    </Sheet>
  );
}
