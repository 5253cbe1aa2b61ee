import type { DataStore } from '@/db/data-store';
import { markProjectOpened } from '@/features/projects/project.repository';

export function recordOpenedDate(store: DataStore, projectId: string): void {
  try {
    store.runTransaction(transaction => markProjectOpened(transaction, projectId));
  } catch {
    // The date only orders the projects list, and a project must open when storage is full.
  }
}
