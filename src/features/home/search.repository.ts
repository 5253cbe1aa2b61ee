import { and, desc, eq, or, sql } from 'drizzle-orm';

import type { ProjectDirection } from '@/db/schema/enums';
import { photos, projects } from '@/db/schema/project-tables';
import { parts, states } from '@/db/schema/state-tables';
import { containsTerm, findExcerpt, parseSearchTerms } from '@/features/home/search-terms';
import { firstPartName } from '@/features/home/state-list.repository';
import { isCoverPhoto } from '@/features/projects/project-cover.repository';
import { formatStateTitle } from '@/features/states/state-title';
import type { Database } from '@/platform/services/database';

export const MAX_STATE_MATCH_COUNT = 200;

interface Match {
  id: string;
  title: string;
  /** The matching text, when it is not the title. */
  excerpt: string | undefined;
}

interface ProjectMatch extends Match {
  kind: 'project';
  direction: ProjectDirection;
  thumbnailPath: string | null;
}

interface StateMatch extends Match {
  kind: 'state';
  position: number;
  projectTitle: string;
  thumbnailPath: string;
}

export type SearchMatch = ProjectMatch | StateMatch;

/** Finds the projects whose title and description contain every word of `query`. */
export function searchProjects(database: Database, query: string): ProjectMatch[] {
  const terms = parseSearchTerms(query);

  return database
    .select({
      id: projects.id,
      title: projects.title,
      description: projects.description,
      direction: projects.direction,
      thumbnailPath: photos.thumbnailPath
    })
    .from(projects)
    .leftJoin(photos, isCoverPhoto)
    .where(and(...terms.map(term => containsTerm(projects.searchText, term))))
    .orderBy(desc(projects.lastOpenedAt))
    .all()
    .map(({ description, ...project }) => ({
      kind: 'project',
      ...project,
      excerpt: findExcerpt([description], terms, project.title)
    }));
}

/**
 * Finds the states whose note, label or parts contain a word of `query`. Every other word must
 * occur there too, or in the project's title or description.
 */
export function searchStates(database: Database, query: string): StateMatch[] {
  const terms = parseSearchTerms(query);
  const stateConditions = terms.map(
    term => sql`(${containsTerm(states.searchText, term)} or ${states.id} in (
      select ${parts.stateId} from ${parts} where ${containsTerm(parts.searchText, term)}
    ))`
  );
  const hasEveryTerm = and(
    ...terms.map((term, index) =>
      or(containsTerm(projects.searchText, term), stateConditions[index])
    )
  );
  const isMatchingPart = and(
    eq(parts.stateId, states.id),
    or(...terms.map(term => containsTerm(parts.searchText, term)))
  );

  return database
    .select({
      id: states.id,
      position: states.position,
      changeNote: states.changeNote,
      containerLabel: states.containerLabel,
      firstPartName,
      partLines: sql<string | null>`(
        select group_concat(
          ${parts.quantity} || ' × ' || ${parts.name} || coalesce(' · ' || ${parts.note}, ''),
          char(10)
        ) from ${parts} where ${isMatchingPart}
      )`,
      projectTitle: projects.title,
      thumbnailPath: photos.thumbnailPath
    })
    .from(states)
    .innerJoin(projects, eq(projects.id, states.projectId))
    .innerJoin(photos, eq(photos.id, states.primaryPhotoId))
    .where(and(or(...stateConditions), hasEveryTerm))
    .orderBy(desc(projects.lastOpenedAt), states.projectId, states.position)
    .limit(MAX_STATE_MATCH_COUNT)
    .all()
    .map(row => {
      const { id, position, projectTitle, thumbnailPath } = row;
      const title = formatStateTitle(row);
      const excerpt = findExcerpt(
        [row.containerLabel, row.partLines, row.changeNote],
        terms,
        title
      );
      return { kind: 'state', id, position, projectTitle, thumbnailPath, title, excerpt };
    });
}
