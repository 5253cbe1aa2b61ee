import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DecodedImage } from '@/platform/services/images';

export interface VideoFrame extends DecodedImage {
  /** The matching element of `timesMs`, rounded to a whole millisecond. */
  requestedTimeMs: number;
}

/** One loaded video file. Release every player before recording: it claims the audio session. */
export interface VideoPlayer {
  readonly durationMs: number;
  /** Nominal frames per second, or null when the file does not state it. */
  readonly frameRate: number | null;
  /** Shows the whole frame, without native controls. */
  PlayerView: ComponentType<{ style?: StyleProp<ViewStyle> }>;
  play(): void;
  pause(): void;
  /** No event reports the end of the seek. */
  seekTo(timeMs: number): void;
  /** Enable only while dragging: it suppresses playback on Android. */
  setScrubbingEnabled(isEnabled: boolean): void;
  /** Fires about ten times a second during playback. Returns a function that removes it. */
  addTimeListener(listener: (timeMs: number) => void): () => void;
  addEndListener(listener: () => void): () => void;
  /**
   * Decodes upright frames, at full size unless `maxEdgePx` is given. Every time must be below
   * `durationMs`, one failure rejects the batch, and the caller must release each frame.
   */
  generateFrames(timesMs: number[], maxEdgePx?: number): Promise<VideoFrame[]>;
  release(): void;
}

export interface VideoService {
  /** Resolves when the player is ready. Rejects when `uri` is missing or not playable. */
  openPlayer(uri: string): Promise<VideoPlayer>;
}
