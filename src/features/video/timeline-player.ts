import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import {
  getAdjacentFrameMs,
  getFrameDecodeMs,
  getFrameStartMs
} from '@/features/video/frame-times';
import { locateTime, type Timeline, type TimelineSegment } from '@/features/video/timeline';
import { openVideoPlayer } from '@/features/video/video-player.service';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { PlatformServices } from '@/platform/platform-services';
import type { VideoPlayer } from '@/platform/services/video';

interface PlaybackState {
  /** On the timeline; always the start of a frame. */
  timeMs: number;
  mode: 'paused' | 'playing' | 'scrubbing';
  /** Null while the segment at `timeMs` loads, and when it is unreadable. */
  segmentPlayer: VideoPlayer | null;
  isSegmentUnreadable: boolean;
}

/** Between two frames Android's player shows the later one, so its seeks aim half a frame early. */
function getSeekLeadMs({ frameRate }: TimelineSegment): number {
  return Platform.OS === 'android' ? 500 / frameRate : 0;
}

/** Plays the segments of a timeline as one video, with at most one native player open. */
export class TimelinePlayer {
  readonly store = createStore<PlaybackState>(() => ({
    timeMs: 0,
    mode: 'paused',
    segmentPlayer: null,
    isSegmentUnreadable: false
  }));
  private loadedSegment: TimelineSegment | null = null;
  private isLoading = false;
  private isOpen = false;

  constructor(
    private readonly services: Pick<PlatformServices, 'files' | 'video'>,
    readonly timeline: Timeline
  ) {}

  open(): void {
    this.isOpen = true;
    this.synchronizePlayer();
  }

  release(): void {
    this.isOpen = false;
    this.unloadSegment();
  }

  getTimeMs(): number {
    return this.store.getState().timeMs;
  }

  /** Restarts from the beginning when the last frame is displayed. */
  play(): void {
    const timeMs = this.getTimeMs();
    const isAtEnd = getAdjacentFrameMs(this.timeline, timeMs, 1) === timeMs;
    this.seekTo(isAtEnd ? 0 : timeMs, 'playing');
  }

  /** Returns to the last reported frame, so that the displayed frame is the one at `timeMs`. */
  pause(): void {
    this.seekTo(this.getTimeMs(), 'paused');
  }

  stepFrame(direction: 1 | -1): void {
    this.seekTo(getAdjacentFrameMs(this.timeline, this.getTimeMs(), direction), 'paused');
  }

  seekTo(timeMs: number, mode = this.store.getState().mode): void {
    this.store.setState({ timeMs: getFrameStartMs(this.timeline, timeMs), mode });
    this.synchronizePlayer();
  }

  private synchronizePlayer(): void {
    if (!this.isOpen || this.isLoading) {
      return;
    }
    const { timeMs, mode, segmentPlayer } = this.store.getState();
    const decodeMs = getFrameDecodeMs(this.timeline, timeMs);
    const { segment, offsetMs } = locateTime(this.timeline, decodeMs);

    if (segment !== this.loadedSegment) {
      void this.loadSegment(segment);
    } else if (segmentPlayer) {
      segmentPlayer.pause();
      segmentPlayer.setScrubbingEnabled(mode === 'scrubbing');
      segmentPlayer.seekTo(Math.max(0, offsetMs - getSeekLeadMs(segment)));
      if (mode === 'playing') {
        segmentPlayer.play();
      }
    } else if (mode === 'playing') {
      this.store.setState({ mode: 'paused' });
    }
  }

  private async loadSegment(segment: TimelineSegment): Promise<void> {
    const { files, video } = this.services;
    this.unloadSegment();
    this.isLoading = true;
    const uri = resolveDocumentUri(files, segment.path);
    const player = await openVideoPlayer(video, uri).catch(() => null);
    this.isLoading = false;
    if (!this.isOpen) {
      player?.release();
      return;
    }

    player?.addTimeListener(offsetMs => this.updateTime(segment, offsetMs));
    player?.addEndListener(() => this.playNextSegment(segment));
    this.loadedSegment = segment;
    this.store.setState({ segmentPlayer: player, isSegmentUnreadable: player === null });
    this.synchronizePlayer();
  }

  private unloadSegment(): void {
    const { segmentPlayer } = this.store.getState();
    this.loadedSegment = null;
    this.store.setState({ segmentPlayer: null, isSegmentUnreadable: false });
    segmentPlayer?.release();
  }

  private isPlayingSegment(segment: TimelineSegment): boolean {
    return segment === this.loadedSegment && this.store.getState().mode === 'playing';
  }

  private updateTime(segment: TimelineSegment, offsetMs: number): void {
    if (this.isPlayingSegment(segment)) {
      const timeMs = segment.startMs + Math.min(offsetMs, segment.durationMs - 1);
      this.store.setState({ timeMs: getFrameStartMs(this.timeline, timeMs) });
    }
  }

  private playNextSegment(endedSegment: TimelineSegment): void {
    // Android also reports the end when a paused seek reaches it.
    if (this.isPlayingSegment(endedSegment)) {
      const endMs = endedSegment.startMs + endedSegment.durationMs;
      this.seekTo(endMs, endMs < this.timeline.durationMs ? 'playing' : 'paused');
    }
  }
}
