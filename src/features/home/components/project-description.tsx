import { useState, type ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const COLLAPSED_LINE_COUNT = 3;
/** About four lines on a phone. */
const MAX_UNCOLLAPSED_LENGTH = 200;

export function ProjectDescription({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    description.length > MAX_UNCOLLAPSED_LENGTH ||
    description.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!isCollapsible) {
    return <Text>{description}</Text>;
  }

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{description}</Text>
      <Text variant="bodyStrong" tone="accent">
        {isExpanded ? 'Show less' : 'Show more'}
      </Text>
    </Touchable>
  );
}
