import { strFromU8 } from 'fflate';

import type { FrameSource } from '@/features/video/frame-source';
import { discardCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';
import type { VideoFrame } from '@/platform/services/video';

const JPEG_QUALITY = 0.8;

/** Resolves with a data URI, or with null when the frame at `timeMs` cannot be decoded. */
export type FrameImageLoader = (timeMs: number, signal: AbortSignal) => Promise<string | null>;

/** Releases `frame`. Unlike a cache file, a data URI needs no deletion after it is displayed. */
async function encodeDataUri(files: FileService, frame: VideoFrame): Promise<string> {
  const { uri } = await frame
    .encodeToFile({ format: 'jpeg', quality: JPEG_QUALITY })
    .finally(() => frame.release());
  const bytes = await files.readBytes(uri).finally(() => discardCacheFile(files, uri));
  const isLatin1 = true;
  return `data:image/jpeg;base64,${btoa(strFromU8(bytes, isLatin1))}`;
}

/** The loader keeps its `cacheCapacity` most recently decoded images in memory. */
export function createFrameImageLoader(
  files: FileService,
  frameSource: FrameSource,
  { maxEdgePx, cacheCapacity }: { maxEdgePx: number; cacheCapacity: number }
): FrameImageLoader {
  let cachedImages: { timeMs: number; uri: string }[] = [];

  return async (timeMs, signal) => {
    const cachedImage = cachedImages.find(image => image.timeMs === timeMs);
    if (cachedImage) {
      return cachedImage.uri;
    }
    const [frame] = await frameSource.generateFrames({ timesMs: [timeMs], maxEdgePx, signal });
    if (frame === undefined) {
      return null;
    }
    const uri = await encodeDataUri(files, frame);
    cachedImages = [...cachedImages, { timeMs, uri }].slice(-cacheCapacity);
    return uri;
  };
}
