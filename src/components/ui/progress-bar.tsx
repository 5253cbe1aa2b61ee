import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/theme/merge-class-names';

interface ProgressBarProps {
  /** The accessible name; it is not displayed. */
  label: string;
  /** From 0 to 100. */
  percent: number;
  className?: string;
}

export function ProgressBar({ label, percent, className }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={mergeClassNames('bg-border h-1.5 overflow-hidden rounded-full', className)}
    >
      <View className="bg-accent h-full rounded-full" style={{ width: `${percent}%` }} />
    </View>
  );
}
