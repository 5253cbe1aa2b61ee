import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { CardSegment } from '@/components/ui/card';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import type { GuideOrder } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { getUncheckedParts, type GuidePart } from '@/features/guide/guide-step.repository';

interface GuidePartListProps {
  projectId: string;
  order: GuideOrder;
  /** The number of unchecked parts, or 0 to list none of them. */
  partCount: number;
  /** Scrolls with the parts. */
  header: ReactElement;
  renderRow: (part: GuidePart) => ReactElement;
}

export function GuidePartList({
  projectId,
  order,
  partCount,
  header,
  renderRow
}: GuidePartListProps): ReactElement {
  const { rowLimit, loadMoreRows } = useRowLimit();
  const parts = useQuery(getUncheckedParts, projectId, order, Math.min(rowLimit, partCount));

  return (
    <FlashList
      data={parts}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      onEndReached={() => loadMoreRows(parts.length)}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={partCount}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
