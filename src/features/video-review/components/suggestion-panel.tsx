import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Suggestions } from '@/features/video-review/hooks/use-suggestions';
import type { EmptyScanOutcome } from '@/features/video-review/suggestion-scan.service';
import { calculateProgressPercent } from '@/lib/progress-percent';
import { formatCount } from '@/lib/text';

const SCAN_LABEL = 'Looking for states';

const EMPTY_OUTCOME_TEXT: Record<EmptyScanOutcome, { title: string; message: string }> = {
  completed: {
    title: 'No new states found',
    message: 'Every steady view in this video is already marked.'
  },
  'no-stable-intervals': {
    title: 'No steady moments found',
    message:
      'The picture never holds still, as in a hand-held or very short video. Use Add marker to pick the frames yourself.'
  }
};

interface PanelProps {
  title: string;
  message?: string;
  actions: ReactNode;
  children?: ReactNode;
}

function Panel({ title, message, actions, children }: PanelProps): ReactElement {
  useAnnouncement(title);

  return (
    <Card className="mb-2">
      <View className="flex-row flex-wrap items-center justify-end pl-3.5">
        <View accessible className="grow basis-28 py-2.5">
          <Text variant="bodyStrong" tone="warning">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="small" tone="muted" isTabular>
              {message}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </Card>
  );
}

/** Shows the scan in progress, then the actions for its suggestions or why there are none. */
export function SuggestionPanel({
  suggestions
}: {
  suggestions: Suggestions;
}): ReactElement | null {
  const { scan, timesMs, emptyOutcome } = suggestions;

  if (scan.isRunning) {
    const percent = scan.progress
      ? calculateProgressPercent(scan.progress.completedCount, scan.progress.totalCount)
      : 0;
    return (
      <Panel
        title={SCAN_LABEL}
        message={`${percent}% · ${timesMs.length} found`}
        actions={
          <Button
            label="Cancel"
            variant="text"
            size="small"
            className="mr-1.5"
            onPress={scan.cancel}
          />
        }
      >
        <ProgressBar label={SCAN_LABEL} percent={percent} className="mx-3.5 mb-3" />
      </Panel>
    );
  }

  if (timesMs.length > 0) {
    return (
      <Panel
        title={formatCount(timesMs.length, 'suggestion')}
        actions={
          <View className="mr-1.5 shrink flex-row flex-wrap justify-end">
            <Button
              label="Accept all"
              variant="text"
              size="small"
              onPress={() => suggestions.acceptSuggestions(timesMs)}
            />
            <Button
              label="Dismiss all"
              variant="text"
              size="small"
              onPress={() => suggestions.dismissSuggestions(timesMs)}
            />
          </View>
        }
      />
    );
  }

  return (
    emptyOutcome && (
      <Panel
        {...EMPTY_OUTCOME_TEXT[emptyOutcome]}
        actions={
          <IconButton
            icon={X}
            label="Dismiss notice"
            tone="muted"
            onPress={suggestions.clearEmptyOutcome}
          />
        }
      />
    )
  );
}
