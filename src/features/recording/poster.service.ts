import { Mutex } from 'es-toolkit/promise';

import type { AppServices } from '@/db/app-services';
import type { VideoSegment } from '@/db/schema/video-tables';
import {
  createFrameImageLoader,
  type FrameImageLoader
} from '@/features/video/frame-image.service';
import { FrameSource } from '@/features/video/frame-source';
import { createTimeline } from '@/features/video/timeline';

const POSTER_SETTINGS = { maxEdgePx: 320, cacheCapacity: 1 };

// A phone has few hardware decoders, so a list opens one player at a time.
const playerMutex = new Mutex();

/** The loader releases its player after each frame, because a player claims the audio session. */
export function createPosterLoader(services: AppServices, segment: VideoSegment): FrameImageLoader {
  const frameSource = new FrameSource(services, createTimeline([segment]));
  const loadImage = createFrameImageLoader(services.files, frameSource, POSTER_SETTINGS);

  return async (timeMs, signal) => {
    await playerMutex.acquire();
    return loadImage(timeMs, signal)
      .finally(() => frameSource.release())
      .finally(() => playerMutex.release());
  };
}
