import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from '@/theme/merge-class-names';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'border-border bg-card overflow-hidden rounded-lg border',
        className
      )}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View className="bg-border h-px" />;
}

interface CardSegmentProps extends ViewProps {
  index: number;
  count: number;
}

/** One of `count` items of a virtualised list that together look like a single `Card`. */
export function CardSegment({ index, count, className, ...props }: CardSegmentProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'border-border bg-card overflow-hidden border-r border-b border-l',
        index === 0 && 'rounded-t-lg border-t',
        index === count - 1 && 'rounded-b-lg',
        className
      )}
      {...props}
    />
  );
}
