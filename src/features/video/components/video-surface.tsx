import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RotatedView } from '@/components/ui/rotated-view';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { FrameImage } from '@/features/video/components/frame-image';
import { getFrameDecodeMs } from '@/features/video/frame-times';
import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { rotateVideoSource } from '@/features/video/video-source.repository';

/** Longer than the repeat interval of a held step button, so that stepping decodes no still. */
const STILL_DELAY_MS = 150;
// The surface can be 120 px high and cannot scroll.
const MAX_FONT_SCALE = 1.3;

interface VideoSurfaceProps {
  session: VideoSession;
}

/** A player can stop one frame away from the decoder, so the decoder's frame is drawn over it. */
function PausedStill({ session }: VideoSurfaceProps): ReactElement | null {
  const timeMs = useStore(session.player.store, state => state.timeMs);
  const [settledTimeMs] = useDebounce(timeMs, STILL_DELAY_MS);

  if (timeMs !== settledTimeMs) {
    return null;
  }

  return (
    <FrameImage
      loadImage={session.loadStill}
      timeMs={getFrameDecodeMs(session.timeline, timeMs)}
      rotationDegrees={session.source.rotationDegrees}
      contentFit="contain"
    />
  );
}

/** Anchored to the top, because a rotation can change the height of the surface. */
function RotateButton({ videoSourceId }: { videoSourceId: string }): ReactElement {
  const runTransaction = useTransaction();

  return (
    <IconButton
      icon={RotateCwSquare}
      label="Rotate video"
      variant="filled"
      className="absolute top-2 right-4"
      onPress={() => runTransaction(transaction => rotateVideoSource(transaction, videoSourceId))}
    />
  );
}

/** Fills its parent with the whole picture at the playhead. */
export function VideoSurface({ session }: VideoSurfaceProps): ReactElement {
  const { source } = session;
  const { store } = session.player;
  const segmentPlayer = useStore(store, state => state.segmentPlayer);
  const isPaused = useStore(store, state => state.mode === 'paused');
  const isSegmentUnreadable = useStore(store, state => state.isSegmentUnreadable);

  if (isSegmentUnreadable) {
    return (
      <View className="bg-card flex-1 items-center justify-center gap-2 px-16">
        <Icon icon={VideoOff} tone="muted" size={32} />
        <Text tone="muted" className="text-center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          This part of the video is missing or damaged.
        </Text>
      </View>
    );
  }

  return (
    <View className="flex-1 bg-black">
      <View accessible role="img" aria-label="Video" className="flex-1 items-center justify-center">
        {segmentPlayer ? (
          <RotatedView rotationDegrees={source.rotationDegrees}>
            <segmentPlayer.PlayerView style={StyleSheet.absoluteFill} />
          </RotatedView>
        ) : (
          <Spinner size="large" />
        )}
        {isPaused && <PausedStill session={session} />}
      </View>
      <RotateButton videoSourceId={source.id} />
    </View>
  );
}
