import Bolt from 'lucide-react-native/icons/bolt';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyView } from '@/components/ui/status-view';
import { useQuery } from '@/db/use-query';
import { NoMatchesView } from '@/features/home/components/no-matches-view';
import { PartInventoryList } from '@/features/home/components/part-inventory-list';
import { getPartTotals } from '@/features/home/part-inventory.repository';
import { findProject } from '@/features/projects/project.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

export function AllPartsScreen({ route }: ScreenProps<'AllParts'>): ReactElement {
  const { projectId } = route.params;
  const [filter, setFilter] = useState('');
  const totals = useQuery(getPartTotals, projectId, filter);
  useRemoveScreenWhen(useQuery(findProject, projectId) === undefined);

  if (totals.groupCount === 0 && filter === '') {
    return (
      <Screen>
        <EmptyView
          icon={Bolt}
          title="No parts yet"
          message="Open a state and tap Add part. Every part you list shows up here."
        />
      </Screen>
    );
  }

  return (
    <Screen scrollsUnderHomeBar>
      <SearchField label="Filter parts" onSearch={setFilter} className="mx-4 my-2" />
      {totals.groupCount === 0 ? (
        <NoMatchesView
          title="No matching parts"
          message="Try another word from a part’s name, note or bag label."
        />
      ) : (
        <PartInventoryList key={filter} projectId={projectId} filter={filter} totals={totals} />
      )}
    </Screen>
  );
}
