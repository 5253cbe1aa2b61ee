import { createVideoPlayer, VideoView, type VideoPlayer as NativePlayer } from 'expo-video';

import { wrapBitmap } from '@/platform/device/images';
import { waitForMetadata, type VideoMetadata } from '@/platform/device/video-metadata';
import type { VideoFrame, VideoPlayer, VideoService } from '@/platform/services/video';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;

function findNearestTime(timesMs: number[], targetMs: number): number {
  return timesMs.reduce((nearestMs, timeMs) =>
    Math.abs(timeMs - targetMs) < Math.abs(nearestMs - targetMs) ? timeMs : nearestMs
  );
}

async function generateFrames(
  player: NativePlayer,
  timesMs: number[],
  maxEdgePx?: number
): Promise<VideoFrame[]> {
  const thumbnails = await player.generateThumbnailsAsync(
    timesMs.map(timeMs => timeMs / 1000),
    maxEdgePx === undefined ? undefined : { maxWidth: maxEdgePx, maxHeight: maxEdgePx }
  );
  // `requestedTime` loses precision natively, so 37.5 ms can return as 37.499 and round down.
  return thumbnails.map(thumbnail => ({
    ...wrapBitmap(thumbnail),
    requestedTimeMs: Math.round(findNearestTime(timesMs, thumbnail.requestedTime * 1000))
  }));
}

function wrapPlayer(player: NativePlayer, metadata: VideoMetadata): VideoPlayer {
  let isReleased = false;

  /** A released player throws on any access, and an effect cleanup or event can follow release. */
  function runUnlessReleased(action: () => void): void {
    if (!isReleased) {
      action();
    }
  }

  return {
    ...metadata,
    PlayerView: ({ style }) => (
      <VideoView
        player={isReleased ? null : player}
        style={style}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores clipping and screen transitions.
        surfaceType="textureView"
      />
    ),
    play: () => runUnlessReleased(() => player.play()),
    pause: () => runUnlessReleased(() => player.pause()),
    seekTo: timeMs =>
      runUnlessReleased(() => {
        player.currentTime = timeMs / 1000;
      }),
    setScrubbingEnabled: isEnabled =>
      runUnlessReleased(() => {
        player.scrubbingModeOptions = { scrubbingModeEnabled: isEnabled };
      }),
    addTimeListener(listener) {
      const subscription = player.addListener('timeUpdate', ({ currentTime }) => {
        // Android emits this event while paused too.
        if (!isReleased && player.playing) {
          listener(currentTime * 1000);
        }
      });
      return () => subscription.remove();
    },
    addEndListener(listener) {
      const subscription = player.addListener('playToEnd', listener);
      return () => subscription.remove();
    },
    generateFrames: (timesMs, maxEdgePx) => generateFrames(player, timesMs, maxEdgePx),
    release() {
      runUnlessReleased(() => player.release());
      isReleased = true;
    }
  };
}

export const deviceVideo: VideoService = {
  async openPlayer(uri) {
    const player = createVideoPlayer({ uri });
    try {
      const metadata = await waitForMetadata(player, uri);
      player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
      return wrapPlayer(player, metadata);
    } catch (error) {
      player.release();
      throw error;
    }
  }
};
