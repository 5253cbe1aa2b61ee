import { Mutex } from 'es-toolkit/promise';

import type { Timeline, TimelineSegment } from '@/features/video/timeline';
import { openVideoPlayer } from '@/features/video/video-player.service';
import { throwIfAborted } from '@/lib/long-task';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { PlatformServices } from '@/platform/platform-services';
import type { VideoFrame, VideoPlayer } from '@/platform/services/video';

export interface FrameRequest {
  /** Whole milliseconds on the timeline, in ascending order. */
  timesMs: number[];
  /** Frames have their full size without it. */
  maxEdgePx?: number;
  /** A request that is aborted before its turn decodes nothing and rejects. */
  signal: AbortSignal;
}

/** One undecodable frame rejects a whole batch, so a rejected batch is retried frame by frame. */
async function generateDecodableFrames(
  player: VideoPlayer,
  offsetsMs: number[],
  maxEdgePx?: number
): Promise<VideoFrame[]> {
  try {
    return await player.generateFrames(offsetsMs, maxEdgePx);
  } catch {
    if (offsetsMs.length === 1) {
      return [];
    }
    const frames: VideoFrame[] = [];
    for (const offsetMs of offsetsMs) {
      frames.push(...(await generateDecodableFrames(player, [offsetMs], maxEdgePx)));
    }
    return frames;
  }
}

/**
 * Decodes the frames of a timeline. A phone has few hardware decoders, so requests run one at a
 * time and only the most recently used segment has an open player.
 */
export class FrameSource {
  private readonly mutex = new Mutex();
  private openSegment: { id: string; player: VideoPlayer } | null = null;

  constructor(
    private readonly services: Pick<PlatformServices, 'files' | 'video'>,
    readonly timeline: Timeline
  ) {}

  /**
   * Leaves out the frames that cannot be decoded. Each `requestedTimeMs` is on the timeline, and
   * the caller must release each frame.
   */
  async generateFrames(request: FrameRequest): Promise<VideoFrame[]> {
    await this.mutex.acquire();
    try {
      throwIfAborted(request.signal);
      const frames: VideoFrame[] = [];
      for (const segment of this.timeline.segments) {
        frames.push(...(await this.generateSegmentFrames(segment, request)));
      }
      return frames;
    } finally {
      this.mutex.release();
    }
  }

  /** Releases the player after the queued requests. A later request opens a new one. */
  async release(): Promise<void> {
    await this.mutex.acquire();
    this.releasePlayer();
    this.mutex.release();
  }

  private async generateSegmentFrames(
    segment: TimelineSegment,
    { timesMs, maxEdgePx }: FrameRequest
  ): Promise<VideoFrame[]> {
    const offsetsMs = timesMs
      .map(timeMs => timeMs - segment.startMs)
      .filter(offsetMs => offsetMs >= 0 && offsetMs < segment.durationMs);
    if (offsetsMs.length === 0) {
      return [];
    }
    const player = await this.getPlayer(segment).catch(() => null);
    const frames = player ? await generateDecodableFrames(player, offsetsMs, maxEdgePx) : [];
    return frames.map(frame => ({
      ...frame,
      requestedTimeMs: segment.startMs + frame.requestedTimeMs
    }));
  }

  private async getPlayer({ id, path }: TimelineSegment): Promise<VideoPlayer> {
    if (this.openSegment?.id !== id) {
      const { files, video } = this.services;
      this.releasePlayer();
      const player = await openVideoPlayer(video, resolveDocumentUri(files, path));
      this.openSegment = { id, player };
    }
    return this.openSegment.player;
  }

  private releasePlayer(): void {
    this.openSegment?.player.release();
    this.openSegment = null;
  }
}
