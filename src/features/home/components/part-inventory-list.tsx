import { FlashList } from '@shopify/flash-list';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { CardSegment } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { useInsetListContentStyle } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { getStepIndex } from '@/features/guide/guide-order';
import { findGuideProgress, type GuideProgress } from '@/features/guide/guide-progress.repository';
import {
  getPartGroups,
  type PartGroup,
  type PartTotals
} from '@/features/home/part-inventory.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';

interface PartUseRowProps {
  projectId: string;
  group: PartGroup;
  useIndex: number;
  /** Undefined until the guide is started; the row then opens the state in place of its step. */
  guide: GuideProgress | undefined;
}

function PartUseRow({ projectId, group, useIndex, guide }: PartUseRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { stateId, position, quantity, note, containerLabel, thumbnailPath } = group.uses[useIndex];
  const location = guide ? `step ${getStepIndex(guide, position) + 1}` : `state ${position + 1}`;

  return (
    <CardSegment
      index={useIndex}
      count={group.uses.length}
      className={useIndex === group.uses.length - 1 ? 'mb-3' : undefined}
    >
      {useIndex === 0 && (
        <View className="flex-row gap-3 px-3.5 pt-3">
          <Text role="heading" variant="large" className="flex-1">
            {group.name}
          </Text>
          <Text variant="large" aria-label={`${group.totalQuantity} in total`}>
            × {group.totalQuantity}
          </Text>
        </View>
      )}
      <ListRow
        title={`${quantity} in ${location}`}
        subtitle={note}
        aria-label={[`${quantity} × ${group.name}`, location, containerLabel]
          .filter(Boolean)
          .join(', ')}
        numberOfLines={2}
        leading={<PhotoThumbnail thumbnailPath={thumbnailPath} className="h-12 w-12 rounded-sm" />}
        trailing={containerLabel && <Chip label={containerLabel} icon={Tag} className="max-w-28" />}
        hasChevron
        onPress={() =>
          guide
            ? navigation.navigate('Guide', { projectId, stateId })
            : navigation.navigate('StateEditor', { stateId })
        }
      />
    </CardSegment>
  );
}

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
      renderItem={({ item }) => <PartUseRow projectId={projectId} guide={guide} {...item} />}
      ListHeaderComponent={<SectionHeader title={summary} className="mt-0" />}
      onEndReached={() => loadMoreRows(rows.length)}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
