import Trash2 from 'lucide-react-native/icons/trash-2';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useAppServices } from '@/db/app-services';
import { getPreference } from '@/features/preferences/preferences';
import { VideoPoster } from '@/features/recording/components/video-poster';
import {
  hasUnfinishedReview,
  type VideoListItem
} from '@/features/recording/video-list.repository';
import { formatVideoTitle } from '@/features/recording/video-title';
import { openDraft } from '@/features/video/draft.repository';
import { useVideoDeletion } from '@/features/video/hooks/use-video-deletion';
import { formatDuration } from '@/features/video/time-format';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useIsLargeText } from '@/theme/font-scale';

function formatDetails({ durationMs, sizeBytes, hasAudio, stateCount }: VideoListItem): string {
  const file = [formatDuration(durationMs), prettyBytes(sizeBytes), hasAudio ? 'Audio' : 'Silent'];
  const states = stateCount === 0 ? 'No states' : formatCount(stateCount, 'state');
  return `${file.join(' · ')}\n${states} extracted`;
}

export function SourceVideoCard({ video }: { video: VideoListItem }): ReactElement {
  const { crypto, keyValueStorage } = useAppServices();
  const navigation = useAppNavigation();
  const runTransaction = useTransaction();
  const deletion = useVideoDeletion();
  const isLargeText = useIsLargeText();
  const buttonClassName = isLargeText ? 'w-full' : 'flex-1';
  const title = formatVideoTitle(video);

  function createDraft(): string | undefined {
    const sharpen = getPreference(keyValueStorage, 'sharpenDefault');
    const draft = { id: crypto.createUuid(), videoSourceId: video.id, sharpen };
    return runTransaction(transaction => openDraft(transaction, draft)).result;
  }

  function openReview(): void {
    const draftId = video.openDraftId ?? createDraft();
    if (draftId !== undefined) {
      navigation.navigate('VideoReview', { draftId });
    }
  }

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={formatDetails(video)}
        className="pt-1 pr-1"
        leading={!isLargeText && <VideoPoster video={video} className="h-12 w-12" />}
        actions={
          <IconButton
            icon={Trash2}
            label={`Delete video: ${title}`}
            tone="muted"
            onPress={() => deletion.run(video.id)}
          />
        }
      />
      <View className="flex-row flex-wrap gap-2 px-3.5 pt-0.5 pb-3.5">
        <Button
          label="Watch"
          variant="secondary"
          size="small"
          className={buttonClassName}
          onPress={() =>
            navigation.navigate('VideoPlayback', { videoSourceId: video.id, timeMs: 0 })
          }
        />
        <Button
          label={hasUnfinishedReview(video) ? 'Resume review' : 'Review again'}
          variant="tonal"
          size="small"
          className={buttonClassName}
          onPress={openReview}
        />
      </View>
    </Card>
  );
}
