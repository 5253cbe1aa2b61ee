import type { VideoPlayer, VideoTrack } from 'expo-video';

/** A file without samples can stay in `loading` or `idle` and never report an error. */
const LOAD_TIMEOUT_MS = 30_000;

export interface VideoMetadata {
  durationMs: number;
  frameRate: number | null;
}

/** Waits for both `sourceLoad` and `readyToPlay`, which arrive in either order. */
export function waitForMetadata(player: VideoPlayer, uri: string): Promise<VideoMetadata> {
  return new Promise((resolve, reject) => {
    let videoTracks: VideoTrack[] | undefined;

    const timeout = setTimeout(
      () => rejectLoad(`timed out after ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS
    );
    const sourceSubscription = player.addListener('sourceLoad', event => {
      videoTracks = event.availableVideoTracks;
      resolveIfReady();
    });
    const statusSubscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') {
        rejectLoad(error?.message ?? 'the player reported an error');
      } else {
        resolveIfReady();
      }
    });

    function stopWaiting(): void {
      clearTimeout(timeout);
      sourceSubscription.remove();
      statusSubscription.remove();
    }

    function rejectLoad(reason: string): void {
      stopWaiting();
      reject(new Error(`Cannot load video ${uri}: ${reason}`));
    }

    function resolveIfReady(): void {
      if (!videoTracks || player.status !== 'readyToPlay') {
        return;
      }
      // Rounded down: iOS extracts inexact frames for a whole batch if one time reaches the end.
      const durationMs = Math.floor(player.duration * 1000);
      if (durationMs <= 0) {
        rejectLoad(`durationMs is ${durationMs}`);
        return;
      }
      stopWaiting();
      resolve({ durationMs, frameRate: videoTracks[0]?.frameRate || null });
    }
  });
}
