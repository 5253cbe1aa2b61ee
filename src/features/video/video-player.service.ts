import { AppState } from 'react-native';

import type { VideoPlayer, VideoService } from '@/platform/services/video';

function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

function waitForAppStateChange(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

/** Repeats `operation` in the foreground if it fails after any time in the background. */
async function retryInForeground<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
  let wasInBackground = isInBackground();
  const subscription = AppState.addEventListener('change', () => {
    wasInBackground ||= isInBackground();
  });
  try {
    return await operation();
  } catch (error) {
    if (!wasInBackground) {
      throw error;
    }
  } finally {
    subscription.remove();
  }
  if (isInBackground()) {
    await waitForAppStateChange();
  }
  return retryInForeground(operation);
}

/**
 * Opens a player whose failures mean a damaged file. The system can take the decoder from an app in
 * the background, and the resulting error has no code that tells the two apart.
 */
export async function openVideoPlayer(video: VideoService, uri: string): Promise<VideoPlayer> {
  const player = await retryInForeground(() => video.openPlayer(uri));
  return {
    ...player,
    generateFrames: (timesMs, maxEdgePx) =>
      retryInForeground(() => player.generateFrames(timesMs, maxEdgePx))
  };
}
