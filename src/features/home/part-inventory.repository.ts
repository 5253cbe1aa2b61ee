import { and, asc, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { photos } from '@/db/schema/project-tables';
import { parts, states, type CapturedState, type PartRow } from '@/db/schema/state-tables';
import { containsTerm, parseSearchTerms } from '@/features/home/search-terms';
import { partNameSearchText } from '@/features/parts/part.repository';
import type { Database } from '@/platform/services/database';

type PartUse = Omit<PartRow, 'position' | 'searchText'> &
  Pick<CapturedState, 'position' | 'containerLabel'> & { thumbnailPath: string };

/** The rows of a project whose part names are equal apart from case and accents. */
export interface PartGroup {
  name: string;
  totalQuantity: number;
  uses: PartUse[];
}

export interface PartTotals {
  groupCount: number;
  totalQuantity: number;
}

// The label is the last line of a state's `searchText`. `rtrim` removes exactly that line.
const noteLines = sql`rtrim(${states.searchText}, replace(${states.searchText}, char(10), ''))`;
const labelSearchText = sql`iif(
  ${states.containerLabel} is null, '', substr(${states.searchText}, length(${noteLines}) + 1)
)`;

/** Matches the project's parts whose name, note or container has every word of `filter`. */
function matchesFilter(projectId: string, filter: string): SQL | undefined {
  const termConditions = parseSearchTerms(filter).map(term =>
    or(containsTerm(parts.searchText, term), containsTerm(labelSearchText, term))
  );
  return and(eq(states.projectId, projectId), ...termConditions);
}

export function getPartTotals(database: Database, projectId: string, filter: string): PartTotals {
  const [totals] = database
    .select({
      groupCount: sql<number>`count(distinct ${partNameSearchText})`,
      totalQuantity: sql<number>`total(${parts.quantity})`
    })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .where(matchesFilter(projectId, filter))
    .all();
  return totals;
}

/** Sorts outside SQLite, which has no collation that puts "M2" before "M10". */
function getFirstGroupKeys(
  database: Database,
  condition: SQL | undefined,
  rowLimit: number
): string[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  const groups = database
    .select({ key: partNameSearchText, rowCount: count() })
    .from(states)
    .innerJoin(parts, eq(parts.stateId, states.id))
    .where(condition)
    .groupBy(partNameSearchText)
    .all()
    .sort((first, second) => collator.compare(first.key, second.key));

  const keys: string[] = [];
  let rowCount = 0;
  for (const group of groups) {
    if (rowCount >= rowLimit) {
      break;
    }
    keys.push(group.key);
    rowCount += group.rowCount;
  }
  return keys;
}

/** Returns whole groups, sorted by name, until they hold `rowLimit` rows. */
export function getPartGroups(
  database: Database,
  projectId: string,
  filter: string,
  rowLimit: number
): PartGroup[] {
  const condition = matchesFilter(projectId, filter);
  const keys = getFirstGroupKeys(database, condition, rowLimit);
  const keyValues = sql`(select value from json_each(${JSON.stringify(keys)}))`;
  const rows = database
    .select({
      key: partNameSearchText,
      id: parts.id,
      stateId: parts.stateId,
      name: parts.name,
      quantity: parts.quantity,
      note: parts.note,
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
    .where(and(condition, inArray(partNameSearchText, keyValues)))
    .orderBy(asc(states.position), asc(parts.position))
    .all();

  const usesByKey = groupBy(rows, row => row.key);
  return keys.map(key => {
    const uses = usesByKey[key];
    return { name: uses[0].name, totalQuantity: sumBy(uses, use => use.quantity), uses };
  });
}
