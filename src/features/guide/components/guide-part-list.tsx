import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit/array';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { END_REACHED_THRESHOLD, useRowLimit } from '@/components/hooks/use-row-limit';
import { CardSegment } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import { useQuery } from '@/db/use-query';
import { getStepIndex, type StepSequence } from '@/features/guide/guide-order';
import { getUncheckedParts, type GuidePart } from '@/features/guide/guide-step.repository';
import { formatPartLabel } from '@/features/parts/part-label';
import { useIsLargeText } from '@/theme/font-scale';

interface GuidePartListProps {
  guide: StepSequence & { projectId: string };
  uncheckedCount: number;
  /** Scrolls with the parts. */
  header: ReactElement;
  /** Makes each row a link to its step. */
  onViewState?: (stateId: string) => void;
}

/** The run's unchecked parts in step order. */
export function GuidePartList({
  guide,
  uncheckedCount,
  header,
  onViewState
}: GuidePartListProps): ReactElement {
  const { rowLimit, loadMoreRows } = useRowLimit();
  const parts = useQuery(getUncheckedParts, guide.projectId, guide.order, rowLimit);

  return (
    <FlashList
      data={parts}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      onEndReached={() => loadMoreRows(parts.length)}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={uncheckedCount}>
          <GuidePartRow guide={guide} part={item} onViewState={onViewState} />
        </CardSegment>
      )}
    />
  );
}

interface GuidePartRowProps extends Pick<GuidePartListProps, 'guide' | 'onViewState'> {
  part: GuidePart;
}

function GuidePartRow({ guide, part, onViewState }: GuidePartRowProps): ReactElement {
  const { containerLabel } = part;
  const isLargeText = useIsLargeText();
  const stepLabel = `Step ${getStepIndex(guide, part.position) + 1}`;
  const hasChip = containerLabel !== null && !isLargeText && onViewState === undefined;

  return (
    <ListRow
      title={formatPartLabel(part)}
      subtitle={hasChip ? stepLabel : compact([stepLabel, containerLabel]).join(' · ')}
      trailing={hasChip && <Chip icon={Tag} label={containerLabel} className="max-w-[45%]" />}
      hasChevron={onViewState !== undefined}
      onPress={onViewState && (() => onViewState(part.stateId))}
    />
  );
}
