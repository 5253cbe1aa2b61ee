import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppServices, type AppServices } from '@/db/app-services';
import type { VideoSource } from '@/db/schema/video-tables';
import {
  createFrameImageLoader,
  type FrameImageLoader
} from '@/features/video/frame-image.service';
import { FrameSource } from '@/features/video/frame-source';
import type { Timeline } from '@/features/video/timeline';
import { TimelinePlayer } from '@/features/video/timeline-player';

const THUMBNAIL_SETTINGS = { maxEdgePx: 192, cacheCapacity: 128 };
const STILL_SETTINGS = { maxEdgePx: 1280, cacheCapacity: 4 };

/** The native video resources of one screen. */
interface VideoResources {
  timeline: Timeline;
  player: TimelinePlayer;
  frameSource: FrameSource;
  loadThumbnail: FrameImageLoader;
  loadStill: FrameImageLoader;
}

export interface VideoSession extends VideoResources {
  source: VideoSource;
}

function createVideoResources(services: AppServices, timeline: Timeline): VideoResources {
  const frameSource = new FrameSource(services, timeline);
  return {
    timeline,
    player: new TimelinePlayer(services, timeline),
    frameSource,
    loadThumbnail: createFrameImageLoader(services.files, frameSource, THUMBNAIL_SETTINGS),
    loadStill: createFrameImageLoader(services.files, frameSource, STILL_SETTINGS)
  };
}

/** Opens the first `timeline` that it receives, and releases every player on unmount. */
export function useVideoSession(source: VideoSource, timeline: Timeline): VideoSession {
  const services = useAppServices();
  const [resources] = useState(() => createVideoResources(services, timeline));

  useEffect(() => {
    const { player, frameSource } = resources;
    player.open();
    // The system pauses a player in the background and reports no event.
    const subscription = AppState.addEventListener('change', () => player.pause());
    return () => {
      subscription.remove();
      player.release();
      void frameSource.release();
    };
  }, [resources]);

  return { ...resources, source };
}
