import type { AppServices } from '@/db/app-services';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';

function getAnswerKey({ store }: AppServices, projectId: string): string {
  const runCount = findGuideProgress(store.database, projectId)?.runCount;
  return `insertsAtCurrentStep:${projectId}:${runCount}`;
}

/** Returns whether new photos go at the current step; undefined until answered in this run. */
export function findInsertionAnswer(services: AppServices, projectId: string): boolean | undefined {
  return services.keyValueStorage.getBoolean(getAnswerKey(services, projectId));
}

export function saveInsertionAnswer(
  services: AppServices,
  projectId: string,
  isAtCurrentStep: boolean
): void {
  try {
    services.keyValueStorage.setValue(getAnswerKey(services, projectId), isAtCurrentStep);
  } catch {
    // When storage is full, the question is asked again next time.
  }
}
