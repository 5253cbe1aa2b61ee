import { sql } from 'drizzle-orm';

import type { AppServices } from '@/db/app-services';
import { projects, type Project } from '@/db/schema/project-tables';
import { createSafeFileName } from '@/lib/file-name';
import { getExportUri } from '@/platform/export-cache';

/**
 * Returns the cache URI from which to share a file of `project`, named after `name`. A recipient
 * may read the file late, so projects with equal titles get a number and never share a URI.
 */
export function getProjectExportUri(
  { files, store }: Pick<AppServices, 'files' | 'store'>,
  project: Pick<Project, 'id' | 'title'>,
  extension: string,
  name = project.title
): string {
  const getNameKey = (title: string): string => createSafeFileName(title, extension).toLowerCase();
  const nameKey = getNameKey(project.title);
  const duplicateIndex = store.database
    .select({ id: projects.id, title: projects.title })
    .from(projects)
    .orderBy(sql`rowid`)
    .all()
    .filter(({ title }) => getNameKey(title) === nameKey)
    .findIndex(({ id }) => id === project.id);

  const suffix = duplicateIndex > 0 ? ` (${duplicateIndex + 1})` : '';
  return getExportUri(files, createSafeFileName(name, extension, suffix));
}
