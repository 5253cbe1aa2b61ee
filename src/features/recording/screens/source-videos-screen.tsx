import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit/math';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen, useInsetListContentStyle } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { EmptyView } from '@/components/ui/status-view';
import { Text } from '@/components/ui/text';
import { useQuery } from '@/db/use-query';
import { findProject } from '@/features/projects/project.repository';
import { SourceVideoCard } from '@/features/recording/components/source-video-card';
import { VideoImportSheet } from '@/features/recording/components/video-import-sheet';
import { VideoProblemCard } from '@/features/recording/components/video-problem-card';
import { useVideoImport } from '@/features/recording/hooks/use-video-import';
import {
  getVideoListItems,
  isReviewable,
  type VideoListItem
} from '@/features/recording/video-list.repository';
import { formatCount } from '@/lib/text';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

function SourceVideoList({ videos }: { videos: VideoListItem[] }): ReactElement {
  const contentStyle = useInsetListContentStyle();
  const totalSize = prettyBytes(sumBy(videos, video => video.sizeBytes));

  return (
    <FlashList
      data={videos}
      keyExtractor={video => video.id}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View>
          <Text tone="muted">
            Videos stay on this phone and are left out of exports. Deleting one frees its space and
            keeps the states you extracted.
          </Text>
          <SectionHeader title={`${formatCount(videos.length, 'video')} · ${totalSize}`} />
        </View>
      }
      renderItem={({ item: video }) => (
        <View className="gap-3 pb-3">
          {isReviewable(video) && <SourceVideoCard video={video} />}
          <VideoProblemCard key={video.id} video={video} />
        </View>
      )}
    />
  );
}

export function SourceVideosScreen({
  navigation,
  route
}: ScreenProps<'SourceVideos'>): ReactElement {
  const { projectId } = route.params;
  const videos = useQuery(getVideoListItems, projectId);
  const videoImport = useVideoImport(projectId);
  const isEmpty = videos.length === 0;
  useRemoveScreenWhen(useQuery(findProject, projectId) === undefined);

  const captureButtons = (
    <>
      <Button
        label="Record session"
        icon={Video}
        onPress={() => navigation.navigate('RecordSession', { projectId })}
      />
      <Button
        label="Import video"
        variant="secondary"
        icon={Film}
        onPress={videoImport.pickVideo}
      />
    </>
  );

  return (
    <Screen scrollsUnderHomeBar={!isEmpty} footer={isEmpty && captureButtons}>
      <ScreenHeader title="Source videos" />
      {isEmpty ? (
        <EmptyView
          icon={Film}
          title="No videos"
          message="Sessions you record and videos you import are kept here, so you can watch them or pick more states later."
        />
      ) : (
        <SourceVideoList videos={videos} />
      )}
      <VideoImportSheet videoImport={videoImport} />
    </Screen>
  );
}
