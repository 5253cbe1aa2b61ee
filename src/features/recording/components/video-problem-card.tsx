import { compact } from 'es-toolkit/array';
import Trash2 from 'lucide-react-native/icons/trash-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useProblemActions } from '@/features/recording/hooks/use-problem-actions';
import { PROBLEM_MESSAGES } from '@/features/recording/problem-messages';
import type { VideoListItem } from '@/features/recording/video-list.repository';
import { formatVideoTitle } from '@/features/recording/video-title';
import { useDetailSeparator, useIsLargeText } from '@/theme/font-scale';

/** Renders nothing for a video without a problem. */
export function VideoProblemCard({ video }: { video: VideoListItem }): ReactElement | null {
  const { retry, deleteRecording } = useProblemActions(video);
  const isLargeText = useIsLargeText();
  const separator = useDetailSeparator();

  if (video.problem === null) {
    return null;
  }

  const { title, message } = PROBLEM_MESSAGES[video.problem];
  const hasFile = video.problemSizeBytes > 0;
  const details = compact([
    formatVideoTitle(video),
    hasFile && prettyBytes(video.problemSizeBytes)
  ]);

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={details.join(separator)}
        className="pt-1 pr-1"
        leading={
          !isLargeText && (
            <View className="bg-muted h-12 w-12 items-center justify-center rounded-sm">
              <Icon icon={VideoOff} tone="warning" />
            </View>
          )
        }
        actions={
          <IconButton
            icon={Trash2}
            label={`Delete: ${title}`}
            tone="muted"
            onPress={deleteRecording}
          />
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        <Text variant="small" tone="muted">
          {message}
        </Text>
        {(hasFile || video.problem === 'unsaved') && (
          <Button
            label="Try again"
            variant="tonal"
            size="small"
            isBusy={retry.isRunning}
            onPress={() => retry.run()}
          />
        )}
      </View>
    </Card>
  );
}
