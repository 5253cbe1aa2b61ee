import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { TaskProgress } from '@/lib/long-task';
import { calculateProgressPercent } from '@/lib/progress-percent';

interface TaskProgressViewProps {
  label: string;
  /** Null until the task reports its first progress. */
  progress: TaskProgress | null;
  onCancel?: () => void;
}

export function TaskProgressView({
  label,
  progress,
  onCancel
}: TaskProgressViewProps): ReactElement {
  const percent = progress
    ? calculateProgressPercent(progress.completedCount, progress.totalCount)
    : 0;
  const isGuarded = useDoubleTapGuard();
  useAnnouncement(label);

  return (
    <View className="w-full gap-3">
      <View className="flex-row items-center gap-3">
        <Spinner />
        <Text variant="bodyStrong" className="flex-1">
          {label}
        </Text>
        {progress && (
          <Text variant="small" tone="muted" isTabular>
            {percent}%
          </Text>
        )}
      </View>
      <ProgressBar label={label} percent={percent} />
      {onCancel && (
        <Button
          label="Cancel"
          variant="secondary"
          isLocked={isGuarded}
          className="mt-1"
          onPress={() => onCancel()}
        />
      )}
    </View>
  );
}
