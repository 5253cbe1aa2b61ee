import { eq, getTableColumns, sql } from 'drizzle-orm';

import { photos, projects, type Photo } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import type { Database } from '@/platform/services/database';

const primaryPhotoIdsByPosition = sql`
  select ${states.primaryPhotoId} from ${states}
  where ${states.projectId} = ${projects.id}
  order by ${states.position}`;

/**
 * Joins `photos` to `projects` on the chosen cover. The default shows the whole object: the first
 * state of a teardown or the last state of a build.
 */
export const isCoverPhoto = sql`${photos.id} = coalesce(
  ${projects.coverPhotoId},
  case ${projects.direction}
    when 'teardown' then (${primaryPhotoIdsByPosition} asc limit 1)
    else (${primaryPhotoIdsByPosition} desc limit 1)
  end
)`;

/** Returns undefined for a project without states. */
export function findCoverPhoto(database: Database, projectId: string): Photo | undefined {
  return database
    .select(getTableColumns(photos))
    .from(projects)
    .innerJoin(photos, isCoverPhoto)
    .where(eq(projects.id, projectId))
    .get();
}
