import { View } from 'react-native';

import type { VideoPlayer } from '@/platform/services/video';
import { drawVideoFrame, isSameFrame, parseVideoScript } from '@tests/support/test-videos';

import type { FakeImages } from './fake-images';
import type { FakeStorage } from './fake-storage';
import { createListenerSet } from './listener-set';

const TIME_UPDATE_INTERVAL_MS = 100;

interface FakePlayer extends VideoPlayer {
  uri: string;
  timeMs: number;
  isPlaying: boolean;
  isScrubbing: boolean;
}

export function createFakeVideo(storage: FakeStorage, images: FakeImages) {
  const video = {
    /** The players that were opened and not yet released. */
    openPlayers: [] as FakePlayer[],
    /** One entry per `generateFrames` call. */
    frameRequests: [] as { uri: string; timesMs: number[]; maxEdgePx?: number }[],

    async openPlayer(uri: string) {
      storage.reportFileCall('openPlayer', uri);
      const player = createPlayer(uri);
      video.openPlayers.push(player);

      return player;
    }
  };

  function createPlayer(uri: string) {
    const script = parseVideoScript(storage.getFile(uri).bytes);
    const timeListeners = createListenerSet<number>();
    const endListeners = createListenerSet<void>();
    let interval: ReturnType<typeof setInterval> | undefined;

    function advancePlayback() {
      if (player.isScrubbing) {
        return;
      }
      player.seekTo(player.timeMs + TIME_UPDATE_INTERVAL_MS);
      timeListeners.emitEvent(player.timeMs);
      if (player.timeMs === script.durationMs) {
        player.pause();
        endListeners.emitEvent();
      }
    }

    function assertDecodable(timeMs: number) {
      if (!video.openPlayers.includes(player)) {
        throw new Error(`generateFrames was called on the released player of ${uri}`);
      }
      if (!(timeMs >= 0 && timeMs < script.durationMs)) {
        throw new RangeError(`timeMs ${timeMs} is outside durationMs ${script.durationMs}`);
      }
      if (script.undecodableTimesMs.some(failingMs => isSameFrame(script, failingMs, timeMs))) {
        throw new Error(`Cannot decode the frame at ${timeMs} ms`);
      }
    }

    const player: FakePlayer = {
      uri,
      durationMs: script.durationMs,
      frameRate: script.frameRate,
      timeMs: 0,
      isPlaying: false,
      isScrubbing: false,
      PlayerView: ({ style }) => <View testID="video-player" style={style} />,
      play() {
        player.isPlaying = true;
        interval ??= setInterval(advancePlayback, TIME_UPDATE_INTERVAL_MS);
      },
      pause() {
        player.isPlaying = false;
        clearInterval(interval);
        interval = undefined;
      },
      seekTo(timeMs) {
        player.timeMs = Math.max(0, Math.min(timeMs, script.durationMs));
      },
      setScrubbingEnabled(isEnabled) {
        player.isScrubbing = isEnabled;
      },
      addTimeListener: timeListeners.addListener,
      addEndListener: endListeners.addListener,
      async generateFrames(timesMs, maxEdgePx) {
        storage.reportFileCall('generateFrames', uri);
        video.frameRequests.push({ uri, timesMs, maxEdgePx });
        timesMs.forEach(assertDecodable);
        const { width, height } = script;
        const scale = Math.min(1, (maxEdgePx ?? Infinity) / Math.max(width, height));
        const size = { width: Math.round(width * scale), height: Math.round(height * scale) };

        return timesMs.map(timeMs => ({
          ...images.wrapImage(drawVideoFrame(script, timeMs, size)),
          requestedTimeMs: Math.round(timeMs)
        }));
      },
      release() {
        player.pause();
        video.openPlayers = video.openPlayers.filter(openPlayer => openPlayer !== player);
      }
    };

    return player;
  }

  return video;
}
