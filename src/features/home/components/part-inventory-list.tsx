import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { useInsetListContentStyle } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useQuery } from '@/db/use-query';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import { PartInventoryRow } from '@/features/home/components/part-inventory-row';
import { getPartGroups, type PartTotals } from '@/features/home/part-inventory.repository';
import { formatCount } from '@/lib/text';

interface PartInventoryListProps {
  projectId: string;
  filter: string;
  totals: PartTotals;
}

export function PartInventoryList({
  projectId,
  filter,
  totals
}: PartInventoryListProps): ReactElement {
  const contentStyle = useInsetListContentStyle();
  const progress = useQuery(findGuideProgress, projectId);
  const guide = progress?.status === 'notStarted' ? undefined : progress;
  const { rowLimit, loadMoreRows } = useRowLimit();
  const groups = useQuery(getPartGroups, projectId, filter, rowLimit);
  const rows = groups.flatMap(group => group.uses.map((_, useIndex) => ({ group, useIndex })));
  const { totalQuantity, groupCount } = totals;
  const summary = `${formatCount(totalQuantity, 'part')} · ${formatCount(groupCount, 'kind')}`;

  return (
    <FlashList
      data={rows}
      keyExtractor={({ group, useIndex }) => group.uses[useIndex].id}
      renderItem={({ item }) => <PartInventoryRow guide={guide} {...item} />}
      ListHeaderComponent={<SectionHeader title={summary} className="mt-0" />}
      onEndReached={() => loadMoreRows(rows.length)}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
