import { eq, inArray, sql } from 'drizzle-orm';

import type { PhotoSlot } from '@/db/schema/enums';
import { photos } from '@/db/schema/project-tables';
import { states } from '@/db/schema/state-tables';
import type { Database } from '@/platform/services/database';

export interface CoverChoice {
  photoId: string;
  thumbnailPath: string;
  statePosition: number;
  slot: PhotoSlot;
}

/** Returns the first `rowLimit` photos by state, with each state's primary photo first. */
export function getCoverChoices(
  database: Database,
  projectId: string,
  rowLimit: number
): CoverChoice[] {
  const { primaryPhotoId, detail1PhotoId, detail2PhotoId, trayPhotoId } = states;
  const slot = sql<PhotoSlot>`case ${photos.id}
    when ${primaryPhotoId} then 'primary'
    when ${detail1PhotoId} then 'detail1'
    when ${detail2PhotoId} then 'detail2'
    else 'tray'
  end`;

  return database
    .select({
      photoId: photos.id,
      thumbnailPath: photos.thumbnailPath,
      statePosition: states.position,
      slot
    })
    .from(states)
    .innerJoin(
      photos,
      inArray(photos.id, sql`${[primaryPhotoId, detail1PhotoId, detail2PhotoId, trayPhotoId]}`)
    )
    .where(eq(states.projectId, projectId))
    .orderBy(states.position, sql`${photos.id} <> ${primaryPhotoId}`, slot)
    .limit(rowLimit)
    .all();
}
