import { upperFirst } from 'es-toolkit/string';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { VideoPoster } from '@/features/recording/components/video-poster';
import { VideoProblemCard } from '@/features/recording/components/video-problem-card';
import {
  getVideoListItems,
  hasUnfinishedReview,
  type VideoListItem
} from '@/features/recording/video-list.repository';
import { formatDuration } from '@/features/video/time-format';
import { formatRelativeDay } from '@/lib/relative-day';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsLargeText } from '@/theme/font-scale';

/** The cards are not virtualised, and they push the states down the screen. */
const MAX_VISIBLE_VIDEO_COUNT = 3;

function DraftCard({ video, draftId }: { video: VideoListItem; draftId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const details = [
    formatDuration(video.durationMs),
    formatCount(video.markerCount, 'marker'),
    upperFirst(formatRelativeDay(video.createdAt))
  ];

  return (
    <Card>
      <ListRow
        title="Unfinished video review"
        subtitle={details.join(' · ')}
        aria-label={`Resume unfinished video review, ${details.join(', ')}`}
        className="py-0.5"
        leading={!isLargeText && <VideoPoster video={video} className="h-12 w-12" />}
        trailing={
          !isLargeText && (
            <Text variant="bodyStrong" tone="accent">
              Resume
            </Text>
          )
        }
        hasChevron={isLargeText}
        onPress={() => navigation.navigate('VideoReview', { draftId })}
      />
    </Card>
  );
}

/** The project's unfinished reviews, and its recordings that are unsaved or unplayable. */
export function VideoDraftCards({ projectId }: { projectId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const videos = useQuery(getVideoListItems, projectId).filter(
    video => hasUnfinishedReview(video) || video.problem !== null
  );
  const hiddenCount = videos.length - MAX_VISIBLE_VIDEO_COUNT;

  if (videos.length === 0) {
    return null;
  }

  return (
    <View className="gap-3">
      {videos.slice(0, MAX_VISIBLE_VIDEO_COUNT).map(video => (
        <Fragment key={video.id}>
          {hasUnfinishedReview(video) && <DraftCard video={video} draftId={video.openDraftId} />}
          <VideoProblemCard video={video} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={formatCount(hiddenCount, 'more unfinished video')}
          variant="text"
          size="small"
          trailingIcon={ChevronRight}
          onPress={() => navigation.navigate('SourceVideos', { projectId })}
        />
      )}
    </View>
  );
}
