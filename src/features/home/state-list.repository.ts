import { eq, sql } from 'drizzle-orm';

import { photos } from '@/db/schema/project-tables';
import { parts, states, type CapturedState } from '@/db/schema/state-tables';
import type { Database } from '@/platform/services/database';

// A row shows two lines at most, and a note can have 10,000 characters.
const NOTE_PREFIX_LENGTH = 200;

export interface StateSummary extends Pick<
  CapturedState,
  'id' | 'position' | 'containerLabel' | 'sourceTimeMs'
> {
  /** The start of the note. */
  changeNote: string | null;
  firstPartName: string | null;
  thumbnailPath: string;
  photoCount: number;
  /** The sum of the parts' quantities. */
  totalQuantity: number;
}

export const firstPartName = sql<string | null>`(
  select ${parts.name} from ${parts}
  where ${parts.stateId} = ${states.id}
  order by ${parts.position} limit 1
)`;

/** Returns the project's first `rowLimit` states in captured order, in one statement. */
export function getStateSummaries(
  database: Database,
  projectId: string,
  rowLimit: number
): StateSummary[] {
  return database
    .select({
      id: states.id,
      position: states.position,
      containerLabel: states.containerLabel,
      sourceTimeMs: states.sourceTimeMs,
      changeNote: sql<string | null>`substr(${states.changeNote}, 1, ${NOTE_PREFIX_LENGTH})`,
      firstPartName,
      thumbnailPath: photos.thumbnailPath,
      photoCount: sql<number>`1
        + (${states.detail1PhotoId} is not null)
        + (${states.detail2PhotoId} is not null)
        + (${states.trayPhotoId} is not null)`,
      totalQuantity: sql<number>`(
        select total(${parts.quantity}) from ${parts} where ${parts.stateId} = ${states.id}
      )`
    })
    .from(states)
    .innerJoin(photos, eq(photos.id, states.primaryPhotoId))
    .where(eq(states.projectId, projectId))
    .orderBy(states.position)
    .limit(rowLimit)
    .all();
}
