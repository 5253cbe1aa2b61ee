import { useState } from 'react';

import type { AsyncActionOptions } from '@/components/hooks/use-async-action';
import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { throwIfAborted, type TaskOptions } from '@/lib/long-task';

type ExportDestination = 'shareSheet' | 'device';

interface FileExportOptions extends AsyncActionOptions {
  /** Resolves with the URI of the new file, or with null when the user declines to make it. */
  createFile: (options: TaskOptions) => Promise<string | null>;
  mimeType: string;
  /** Confirms a save to the device. The share sheet reports no result. */
  savedMessage: string;
  onDelivered?: () => void;
}

export interface FileExport extends LongTask<[ExportDestination]> {
  /** True while the system shares or copies the finished file, which the app cannot cancel. */
  isDelivering: boolean;
}

/** Creates a file, then opens the share sheet for it or saves it to the device. */
export function useFileExport({
  createFile,
  mimeType,
  savedMessage,
  onDelivered,
  onError
}: FileExportOptions): FileExport {
  const { sharing } = useAppServices();
  const [isDelivering, setIsDelivering] = useState(false);

  async function exportFile(options: TaskOptions, destination: ExportDestination): Promise<void> {
    setIsDelivering(false);
    const uri = await createFile(options);
    if (uri === null) {
      return;
    }
    throwIfAborted(options.signal);

    setIsDelivering(true);
    if (destination === 'shareSheet') {
      await sharing.shareFile(uri, mimeType);
      onDelivered?.();
    } else if (await sharing.saveToDevice(uri, mimeType)) {
      showSnackbar(savedMessage);
      onDelivered?.();
    }
  }

  return { ...useLongTask(exportFile, { onError }), isDelivering };
}
