import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/ui/search-field';
import { ProjectList } from '@/features/home/components/project-list';
import { SearchResults } from '@/features/home/components/search-results';
import type { ProjectSummary } from '@/features/home/project-list.repository';
import { parseSearchTerms } from '@/features/home/search-terms';
import { EditProjectSheet } from '@/features/projects/components/edit-project-sheet';

export function SearchableProjectList({ projects }: { projects: ProjectSummary[] }): ReactElement {
  const [query, setQuery] = useState('');
  const [renamedProjectId, setRenamedProjectId] = useState<string | null>(null);

  return (
    <>
      <SearchField
        label="Search projects, notes and parts"
        onSearch={setQuery}
        className="mx-4 mb-1"
      />
      {parseSearchTerms(query).length > 0 ? (
        <SearchResults query={query} />
      ) : (
        <ProjectList projects={projects} onRename={setRenamedProjectId} />
      )}
      {renamedProjectId !== null && (
        <EditProjectSheet
          projectId={renamedProjectId}
          isTitleOnly
          onClose={() => setRenamedProjectId(null)}
        />
      )}
    </>
  );
}
