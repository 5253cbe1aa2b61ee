import { asc, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';

import { photos } from '@/db/schema/project-tables';
import { markup, parts, states } from '@/db/schema/state-tables';
import { findGuideRunSnapshot } from '@/features/guide/guide-run.repository';
import type { Manifest, ManifestState } from '@/features/project-files/manifest/manifest.schema';
import { FORMAT_VERSION } from '@/features/project-files/project-file-format';
import { findProject } from '@/features/projects/project.repository';
import { countStates } from '@/features/states/state-order.repository';
import type { Database } from '@/platform/services/database';

export interface ProjectFileSummary {
  stepCount: number;
  photoCount: number;
  sizeBytes: number;
}

export interface ProjectSnapshot {
  /** Its photos are in ascending order of size. */
  manifest: Manifest;
  /** Each photo's path in the document directory. */
  storedPathsByPhotoId: Record<string, string>;
}

/** `sizeBytes` counts the photos only; the manifest and the headers add little. */
export function getExportSummary(database: Database, projectId: string): ProjectFileSummary {
  const [photoTotals] = database
    .select({ photoCount: count(), sizeBytes: sql<number>`total(${photos.bytes})` })
    .from(photos)
    .where(eq(photos.projectId, projectId))
    .all();
  return { stepCount: countStates(database, projectId), ...photoTotals };
}

function getManifestStates(database: Database, projectId: string): ManifestState[] {
  return database
    .select()
    .from(states)
    .where(eq(states.projectId, projectId))
    .orderBy(asc(states.position))
    .all()
    .map(state => ({
      ...pick(state, ['id', 'position', 'changeNote', 'containerLabel', 'createdAt']),
      primaryPhotoId: state.primaryPhotoId,
      detailPhotoIds: [state.detail1PhotoId, state.detail2PhotoId].filter(id => id !== null),
      trayPhotoId: state.trayPhotoId
    }));
}

function getManifestParts(database: Database, projectId: string): Manifest['parts'] {
  return database
    .select(pick(getTableColumns(parts), ['id', 'stateId', 'name', 'quantity', 'note']))
    .from(parts)
    .innerJoin(states, eq(states.id, parts.stateId))
    .where(eq(states.projectId, projectId))
    .orderBy(asc(states.position), asc(parts.position))
    .all();
}

function getManifestMarkup(database: Database, projectId: string): Manifest['markup'] {
  return database
    .select(getTableColumns(markup))
    .from(markup)
    .innerJoin(photos, eq(photos.id, markup.photoId))
    .where(eq(photos.projectId, projectId))
    .orderBy(asc(markup.photoId), asc(markup.z))
    .all();
}

export function getProjectSnapshot(database: Database, projectId: string): ProjectSnapshot {
  const project = findProject(database, projectId);
  if (project === undefined) {
    throw new Error(`No project has projectId ${projectId}`);
  }
  const photoRows = database
    .select()
    .from(photos)
    .where(eq(photos.projectId, projectId))
    .orderBy(asc(photos.bytes))
    .all();

  return {
    manifest: {
      formatVersion: FORMAT_VERSION,
      project: pick(project, [
        'id',
        'title',
        'description',
        'direction',
        'createdAt',
        'updatedAt',
        'coverPhotoId'
      ]),
      states: getManifestStates(database, projectId),
      parts: getManifestParts(database, projectId),
      markup: getManifestMarkup(database, projectId),
      photos: photoRows.map(photo => ({
        ...pick(photo, ['id', 'width', 'height', 'sha256', 'bytes', 'createdAt']),
        path: `photos/${photo.id}.jpg`
      })),
      guideRun: findGuideRunSnapshot(database, projectId) ?? null
    },
    storedPathsByPhotoId: Object.fromEntries(photoRows.map(photo => [photo.id, photo.path]))
  };
}
