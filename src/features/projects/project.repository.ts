import { eq } from 'drizzle-orm';

import { markFilesObsolete } from '@/db/pending-deletions';
import type { ProjectDirection } from '@/db/schema/enums';
import { photos, projects, type Project } from '@/db/schema/project-tables';
import { videoSegments, videoSources } from '@/db/schema/video-tables';
import type { Transaction } from '@/db/transaction';
import { createSearchText } from '@/lib/search-text';
import { trimToNull } from '@/lib/text';
import type { Database } from '@/platform/services/database';

export interface ProjectDetails {
  title: string;
  description?: string | null;
  direction: ProjectDirection;
}

function createDetailColumns(
  details: ProjectDetails
): Pick<Project, keyof ProjectDetails | 'searchText' | 'updatedAt'> {
  const title = details.title.trim();
  const description = trimToNull(details.description);
  return {
    title,
    description,
    direction: details.direction,
    searchText: createSearchText(title, description),
    updatedAt: new Date()
  };
}

function updateProject(
  transaction: Transaction,
  projectId: string,
  values: Partial<Project>
): void {
  transaction.update(projects).set(values).where(eq(projects.id, projectId)).run();
}

export function findProject(database: Database, projectId: string): Project | undefined {
  return database.select().from(projects).where(eq(projects.id, projectId)).get();
}

/** Unlike `findProject`, its result does not change with each edit of the project's content. */
export function findProjectDirection(
  database: Database,
  projectId: string
): ProjectDirection | undefined {
  return findProject(database, projectId)?.direction;
}

export function insertProject(
  transaction: Transaction,
  { id, ...details }: ProjectDetails & { id: string }
): void {
  const columns = createDetailColumns(details);
  transaction
    .insert(projects)
    .values({ id, ...columns, createdAt: columns.updatedAt, lastOpenedAt: columns.updatedAt })
    .run();
}

export function updateProjectDetails(
  transaction: Transaction,
  projectId: string,
  details: ProjectDetails
): void {
  updateProject(transaction, projectId, createDetailColumns(details));
}

/** A null `coverPhotoId` restores the default cover. */
export function setProjectCover(
  transaction: Transaction,
  projectId: string,
  coverPhotoId: string | null
): void {
  updateProject(transaction, projectId, { coverPhotoId, updatedAt: new Date() });
}

export function markProjectUpdated(transaction: Transaction, projectId: string): void {
  updateProject(transaction, projectId, { updatedAt: new Date() });
}

export function markProjectOpened(transaction: Transaction, projectId: string): void {
  updateProject(transaction, projectId, { lastOpenedAt: new Date() });
}

export function markProjectExported(transaction: Transaction, projectId: string): void {
  updateProject(transaction, projectId, { lastExportedAt: new Date() });
}

/** Deletes the project with its states, photos and videos. Run it through `commitDeletion`. */
export function deleteProject(transaction: Transaction, projectId: string): void {
  const photoPaths = transaction
    .select({ path: photos.path, thumbnailPath: photos.thumbnailPath })
    .from(photos)
    .where(eq(photos.projectId, projectId))
    .all()
    .flatMap(photo => [photo.path, photo.thumbnailPath]);
  const videoPaths = transaction
    .select({ path: videoSegments.path })
    .from(videoSegments)
    .innerJoin(videoSources, eq(videoSources.id, videoSegments.videoSourceId))
    .where(eq(videoSources.projectId, projectId))
    .all()
    .map(segment => segment.path);

  markFilesObsolete(transaction, [...photoPaths, ...videoPaths]);
  transaction.delete(projects).where(eq(projects.id, projectId)).run();
}
