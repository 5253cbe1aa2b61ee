import type { VideoSegment } from '@/db/schema/video-tables';
import { openVideoPlayer } from '@/features/video/video-player.service';
import type { VideoService } from '@/platform/services/video';

const PROBE_EDGE_PX = 320;

export type VideoMeasurements = Pick<VideoSegment, 'durationMs' | 'frameRate' | 'aspectRatio'>;

/** Opens `uri` and decodes one frame. Rejects when the file is missing or not playable. */
export async function probeVideo(video: VideoService, uri: string): Promise<VideoMeasurements> {
  const player = await openVideoPlayer(video, uri);
  try {
    // A track's stated size ignores rotation, and a loaded file may still have no decoder.
    const [frame] = await player.generateFrames([0], PROBE_EDGE_PX);
    if (frame === undefined) {
      throw new Error(`${uri} has no video frame at 0 ms`);
    }
    const aspectRatio = frame.width / frame.height;
    frame.release();
    return { durationMs: player.durationMs, frameRate: player.frameRate, aspectRatio };
  } finally {
    player.release();
  }
}
