import { useEffect, useEffectEvent, useState } from 'react';

import { useLongTask, type LongTask } from '@/components/hooks/use-long-task';
import { showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import {
  describeImportError,
  NOTHING_ADDED_MESSAGE
} from '@/features/project-files/import-messages';
import {
  discardImportFiles,
  validateProjectFile,
  type ValidatedImport
} from '@/features/project-files/import-validation.service';
import { importProject } from '@/features/project-files/import.service';
import type { TaskOptions, TaskProgress } from '@/lib/long-task';
import { StorageFullError } from '@/lib/storage-full-error';
import type { ExternalFile } from '@/platform/services/file-exchange';

interface ProjectImport {
  validationProgress: TaskProgress | null;
  /** Null until the file has passed every check. */
  validatedImport: ValidatedImport | null;
  importTask: LongTask<[validatedImport: ValidatedImport, keepsProgress: boolean]>;
  failure: { error: unknown } | null;
}

/** Validates `file` on mount. Unmounting cancels the work and deletes the cached copy. */
export function useProjectImport(
  file: ExternalFile,
  onImported: (projectId: string) => void
): ProjectImport {
  const services = useAppServices();
  const { files, haptics } = services;
  const [validatedImport, setValidatedImport] = useState<ValidatedImport | null>(null);
  const [failure, setFailure] = useState<ProjectImport['failure']>(null);

  function handleError(error: unknown): void {
    haptics.playHaptic('error');
    if (validatedImport && error instanceof StorageFullError) {
      // The summary stays, so that Confirm works once space is free.
      const { title, message } = describeImportError(error);
      void showMessageDialog({ title, message: `${message} ${NOTHING_ADDED_MESSAGE}` });
    } else {
      setFailure({ error });
    }
  }

  async function runValidation(options: TaskOptions): Promise<void> {
    setValidatedImport(await validateProjectFile(services, file, options));
  }

  async function runImport(
    options: TaskOptions,
    source: ValidatedImport,
    keepsProgress: boolean
  ): Promise<void> {
    const projectId = await importProject(services, source, { ...options, keepsProgress });
    haptics.playHaptic('success');
    onImported(projectId);
  }

  const validationTask = useLongTask(runValidation, { onError: handleError });
  const importTask = useLongTask(runImport, { onError: handleError });

  const startValidation = useEffectEvent(() => void validationTask.run());
  useEffect(() => startValidation(), []);

  useEffect(() => {
    return validatedImport ? () => void discardImportFiles(files, validatedImport) : undefined;
  }, [files, validatedImport]);

  return { validationProgress: validationTask.progress, validatedImport, importTask, failure };
}
