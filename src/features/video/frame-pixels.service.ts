import type { RgbaFrame } from '@/features/video/frame-analysis/luma';
import { readRgbaFrame } from '@/features/video/frame-analysis/read-pixels';
import type { FrameRequest, FrameSource } from '@/features/video/frame-source';
import { throwIfAborted } from '@/lib/long-task';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { FileService } from '@/platform/services/files';

/** Maps the pixels of each requested frame as they are read. Undecodable frames are left out. */
export function mapFramePixels<TResult>(
  files: FileService,
  frameSource: FrameSource,
  request: Required<FrameRequest>,
  mapPixels: (frame: RgbaFrame) => TResult
): Promise<TResult[]> {
  // The pixels pass through temporary files.
  return runWithFreeSpaceCheck(files, async () => {
    const frames = await frameSource.generateFrames(request);
    try {
      const results: TResult[] = [];
      for (const frame of frames) {
        throwIfAborted(request.signal);
        results.push(mapPixels(await readRgbaFrame(files, frame)));
      }
      return results;
    } finally {
      frames.forEach(frame => frame.release());
    }
  });
}
