import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { getStatePosition, type StepSequence } from '@/features/guide/guide-order';
import { findPrimaryPhotoAtPosition } from '@/features/guide/guide-step.repository';

/** Returns the step's primary photo, or undefined when `stepIndex` is outside the guide. */
export function useStepPhoto(
  guide: StepSequence & { projectId: string },
  stepIndex: number
): Photo | undefined {
  return useQuery(findPrimaryPhotoAtPosition, guide.projectId, getStatePosition(guide, stepIndex));
}
