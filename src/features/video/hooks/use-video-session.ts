import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppServices, type AppServices } from '@/db/app-services';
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
export interface VideoSession {
  timeline: Timeline;
  player: TimelinePlayer;
  frameSource: FrameSource;
  loadThumbnail: FrameImageLoader;
  loadStill: FrameImageLoader;
}

function createVideoSession(services: AppServices, timeline: Timeline): VideoSession {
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
export function useVideoSession(timeline: Timeline): VideoSession {
  const services = useAppServices();
  const [session] = useState(() => createVideoSession(services, timeline));

  useEffect(() => {
    const { player, frameSource } = session;
    player.open();
    // The system pauses a player in the background and reports no event.
    const subscription = AppState.addEventListener('change', () => player.pause());
    return () => {
      subscription.remove();
      player.release();
      void frameSource.release();
    };
  }, [session]);

  return session;
}
