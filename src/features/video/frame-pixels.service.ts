import type { RgbaFrame } from '@/features/video/frame-analysis/luma';
import { readRgbaFrame } from '@/features/video/frame-analysis/read-pixels';
import type { FrameRequest, FrameSource } from '@/features/video/frame-source';
import { throwIfAborted } from '@/lib/long-task';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { FileService } from '@/platform/services/files';

/** Returns the pixels of the requested frames, without those that cannot be decoded. */
export function readRgbaFrames(
  files: FileService,
  frameSource: FrameSource,
  request: Required<FrameRequest>
): Promise<RgbaFrame[]> {
  // The pixels pass through temporary files.
  return runWithFreeSpaceCheck(files, async () => {
    const frames = await frameSource.generateFrames(request);
    try {
      const rgbaFrames: RgbaFrame[] = [];
      for (const frame of frames) {
        throwIfAborted(request.signal);
        rgbaFrames.push(await readRgbaFrame(files, frame));
      }
      return rgbaFrames;
    } finally {
      frames.forEach(frame => frame.release());
    }
  });
}
