import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useLayoutEffect, type ReactElement } from 'react';

import { useKeepAwake } from '@/components/hooks/use-keep-awake';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useQuery } from '@/db/use-query';
import { PlaybackControls } from '@/features/video/components/playback-controls';
import { VideoSessionBoundary } from '@/features/video/components/video-session-boundary';
import { VideoSurface } from '@/features/video/components/video-surface';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { findVideoSource, getExtractedStates } from '@/features/video/video-source.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

const TITLE = 'Watch video';

interface PlaybackProps {
  session: VideoSession;
  startTimeMs: number;
}

function Playback({ session, startTimeMs }: PlaybackProps): ReactElement {
  const { source, player } = session;
  const extractedStates = useQuery(getExtractedStates, source.id);
  useKeepAwake();
  useLayoutEffect(() => player.seekTo(startTimeMs, 'playing'), [player, startTimeMs]);

  return (
    <Screen
      isFullWidth
      footer={
        <Button
          label={startTimeMs === 0 ? 'Replay from the start' : 'Replay from this state'}
          icon={RotateCcw}
          onPress={() => player.seekTo(startTimeMs, 'playing')}
        />
      }
    >
      <ScreenHeader title={TITLE} />
      <VideoSurface session={session} />
      <PlaybackControls
        session={session}
        ticks={extractedStates.map(({ id, timeMs, position }) => ({
          id,
          timeMs,
          label: String(position + 1),
          variant: timeMs === startTimeMs ? 'selected' : 'muted'
        }))}
        onTickPress={tick => player.seekTo(tick.timeMs)}
      />
    </Screen>
  );
}

export function VideoPlaybackScreen({ route }: ScreenProps<'VideoPlayback'>): ReactElement | null {
  const { videoSourceId, timeMs } = route.params;
  const source = useQuery(findVideoSource, videoSourceId);
  useRemoveScreenWhen(source === undefined);

  if (source === undefined) {
    return null;
  }

  return (
    <VideoSessionBoundary videoSourceId={videoSourceId} title={TITLE}>
      {session => <Playback session={session} startTimeMs={timeMs} />}
    </VideoSessionBoundary>
  );
}
