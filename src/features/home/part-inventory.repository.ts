import { and, asc, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { photos } from '@/db/schema/project-tables';
import { parts, states, type CapturedState, type PartRow } from '@/db/schema/state-tables';
import { parseSearchTerms } from '@/features/home/search-terms';
import type { Database } from '@/platform/services/database';

type PartUse = Omit<PartRow, 'position'> &
  Pick<CapturedState, 'position' | 'containerLabel'> & { thumbnailPath: string };

/** The rows of a project whose part names are equal apart from case and accents. */
export interface PartGroup {
  name: string;
  totalQuantity: number;
  uses: PartUse[];
}

/** Returns the parts whose name, note or container has every word of `filter`, sorted by name. */
export function getPartGroups(database: Database, projectId: string, filter: string): PartGroup[] {
  // The label is the last line of a state's `searchText`.
  const labelText = sql`coalesce(substr(${states.searchText}, -length(${states.containerLabel})), '')`;
  const termConditions = parseSearchTerms(filter).map(
    term => sql`(instr(${parts.searchText}, ${term}) or instr(${labelText}, ${term}))`
  );
  const uses = database
    .select({
      id: parts.id,
      stateId: parts.stateId,
      name: parts.name,
      quantity: parts.quantity,
      note: parts.note,
      searchText: parts.searchText,
      position: states.position,
      containerLabel: states.containerLabel,
      thumbnailPath: photos.thumbnailPath
    })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .innerJoin(
      photos,
      eq(photos.id, sql`coalesce(${states.trayPhotoId}, ${states.primaryPhotoId})`)
    )
    .where(and(eq(states.projectId, projectId), ...termConditions))
    .orderBy(asc(states.position), asc(parts.position))
    .all();

  const collator = new Intl.Collator(undefined, { numeric: true });
  return Object.values(groupBy(uses, use => use.searchText.split('\n', 1)[0]))
    .map(group => ({
      name: group[0].name,
      totalQuantity: sumBy(group, use => use.quantity),
      uses: group
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
