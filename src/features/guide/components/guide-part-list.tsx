import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { CardSegment } from '@/components/ui/card';
import { LIST_CONTENT_STYLE } from '@/components/ui/screen';
import type { GuidePart } from '@/features/guide/guide-step.repository';

interface GuidePartListProps {
  /** Scrolls with the parts. */
  header: ReactElement;
  parts: GuidePart[];
  renderRow: (part: GuidePart) => ReactElement;
}

export function GuidePartList({ header, parts, renderRow }: GuidePartListProps): ReactElement {
  return (
    <FlashList
      data={parts}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={parts.length}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
