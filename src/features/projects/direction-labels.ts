import type { ProjectDirection } from '@/db/schema/enums';

export const DIRECTION_LABELS: Record<ProjectDirection, string> = {
  teardown: 'Teardown',
  build: 'Build'
};
