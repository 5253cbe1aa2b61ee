import type { AppServices } from '@/db/app-services';
import type { VideoSource } from '@/db/schema/video-tables';
import { getPreference } from '@/features/preferences/preferences';

/** A source and its first draft. Their rows are inserted with the first segment. */
export interface NewVideo extends Pick<VideoSource, 'projectId' | 'hasAudio' | 'origin'> {
  videoSourceId: string;
  draftId: string;
  sharpen: boolean;
}

export function createNewVideo(
  { crypto, keyValueStorage }: AppServices,
  projectId: string,
  origin: VideoSource['origin']
): NewVideo {
  return {
    projectId,
    origin,
    hasAudio: false,
    videoSourceId: crypto.createUuid(),
    draftId: crypto.createUuid(),
    sharpen: getPreference(keyValueStorage, 'sharpenDefault')
  };
}

/** iOS selects the container parser by `extension`. Android cannot open a percent-encoded name. */
export function createSegmentPath(segmentId: string, extension: string): string {
  return `videos/${segmentId}.${extension}`;
}
