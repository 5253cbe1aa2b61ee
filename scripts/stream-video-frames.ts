import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import {
  FIRST_SAMPLE_TIME_MS,
  SAMPLE_INTERVAL_MS,
  SAMPLE_MAX_EDGE_PX
} from '@/features/marker-detection/sampling';
import type { RgbaFrame } from '@/features/video/frame-analysis/luma';

const FRAME_LOG_PATTERN = /^\[Parsed_showinfo.* pts: *(\d+) .* s:(\d+)x(\d+) /;
const ERROR_LOG_PATTERN = /\[(?:error|fatal)\] (.+)/;

type FrameHeader = Omit<RgbaFrame, 'rgba'>;

function formatSampleIndexExpression(secondsVariable: string): string {
  return `floor((round(${secondsVariable}*1000)-${FIRST_SAMPLE_TIME_MS})/${SAMPLE_INTERVAL_MS})`;
}

function createFfmpegArguments(videoPath: string): string[] {
  const filters = [
    // Unlike `fps`, `select` keeps the timestamp of each frame, which `showinfo` then logs.
    `select='gt(${formatSampleIndexExpression('t')},${formatSampleIndexExpression('prev_t')})'`,
    `scale=${SAMPLE_MAX_EDGE_PX}:${SAMPLE_MAX_EDGE_PX}:force_original_aspect_ratio=decrease:flags=area`,
    'format=rgba',
    'settb=1/1000',
    'showinfo'
  ];
  return [
    ['-nostdin', '-nostats', '-loglevel', 'level+info'],
    ['-i', `file:${videoPath}`],
    ['-map', '0:V:0', '-vf', filters.join(',')],
    ['-fps_mode', 'passthrough', '-autoscale', '0', '-f', 'rawvideo', 'pipe:1']
  ].flat();
}

/** Yields the first frame at or after each sample time, upright and with its own timestamp. */
export async function* streamVideoFrames(videoPath: string): AsyncGenerator<RgbaFrame> {
  const ffmpeg = spawn('ffmpeg', createFfmpegArguments(videoPath));
  await once(ffmpeg, 'spawn');
  const closed = once(ffmpeg, 'close');

  const headers: FrameHeader[] = [];
  const errorMessages: string[] = [];
  createInterface({ input: ffmpeg.stderr }).on('line', line => {
    const frameMatch = FRAME_LOG_PATTERN.exec(line);
    if (frameMatch) {
      const [timeMs, width, height] = frameMatch.slice(1).map(Number);
      headers.push({ timeMs, width, height });
    }
    const errorMatch = ERROR_LOG_PATTERN.exec(line);
    if (errorMatch) errorMessages.push(errorMatch[1]);
  });

  // Headers and pixels arrive on separate pipes, in either order.
  let pixels = Buffer.alloc(0);
  function* takeCompleteFrames(): Generator<RgbaFrame> {
    while (headers.length > 0) {
      const sizeBytes = headers[0].width * headers[0].height * 4;
      if (pixels.length < sizeBytes) return;
      yield { ...headers[0], rgba: pixels.subarray(0, sizeBytes) };
      headers.shift();
      pixels = pixels.subarray(sizeBytes);
    }
  }

  for await (const bytes of ffmpeg.stdout) {
    pixels = Buffer.concat([pixels, bytes]);
    yield* takeCompleteFrames();
  }
  const [exitCode] = await closed;
  if (exitCode !== 0) {
    throw new Error(`FFmpeg exited with code ${exitCode}: ${errorMessages.slice(-3).join('; ')}`);
  }
  yield* takeCompleteFrames();
}
