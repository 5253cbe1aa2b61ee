import { useEffect } from 'react';

import { useAppServices, type AppServices } from '@/db/app-services';
import { runStartupCleanup } from '@/db/startup-cleanup';
import { recoverPendingShots } from '@/features/capture/pending-shot.service';
import { recoverRecordings } from '@/features/recording/recovery.service';
import { deleteExpiredExports } from '@/platform/export-cache';

const STARTUP_TASKS: ((services: AppServices) => Promise<unknown>)[] = [
  runStartupCleanup,
  recoverPendingShots,
  deleteExpiredExports,
  recoverRecordings
];

export async function runStartupTasks(services: AppServices): Promise<void> {
  for (const runTask of STARTUP_TASKS) {
    try {
      await runTask(services);
    } catch {
      // Each task is idempotent and runs again at the next launch.
    }
  }
}

/** Runs the startup tasks in order, after the first screen has rendered. */
export function useStartupTasks(): void {
  const services = useAppServices();

  useEffect(() => {
    const timer = setTimeout(() => void runStartupTasks(services), 0);
    return () => clearTimeout(timer);
  }, [services]);
}
