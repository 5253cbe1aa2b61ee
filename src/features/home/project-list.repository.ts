import { desc, eq, sql } from 'drizzle-orm';

import { completedSteps, guideRuns } from '@/db/schema/guide-tables';
import { photos, projects, type Project } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import { isCoverPhoto } from '@/features/projects/project-cover.repository';
import type { Database } from '@/platform/services/database';

export interface ProjectSummary extends Pick<
  Project,
  'id' | 'title' | 'direction' | 'lastOpenedAt'
> {
  coverThumbnailPath: string | null;
  stepCount: number;
  completedCount: number;
  /** True when the guide has been started and has an incomplete step. */
  isInProgress: boolean;
}

/** Returns every project, most recently opened first, in one statement. */
export function getProjectSummaries(database: Database): ProjectSummary[] {
  return database
    .select({
      id: projects.id,
      title: projects.title,
      direction: projects.direction,
      lastOpenedAt: projects.lastOpenedAt,
      coverThumbnailPath: photos.thumbnailPath,
      startedAt: guideRuns.startedAt,
      // Positions have no gaps, so this is one index lookup at any project size.
      stepCount: sql<number>`(
        select coalesce(max(${states.position}) + 1, 0) from ${states}
        where ${states.projectId} = ${projects.id}
      )`,
      completedCount: database.$count(completedSteps, eq(completedSteps.guideRunId, guideRuns.id))
    })
    .from(projects)
    .leftJoin(photos, isCoverPhoto)
    .leftJoin(guideRuns, eq(guideRuns.projectId, projects.id))
    .orderBy(desc(projects.lastOpenedAt))
    .all()
    .map(({ startedAt, ...summary }) => ({
      ...summary,
      isInProgress: startedAt !== null && summary.completedCount < summary.stepCount
    }));
}
