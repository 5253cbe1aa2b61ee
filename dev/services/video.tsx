import { BlobSource, CanvasSink, Input, type InputVideoTrack, MP4, QTFF, WEBM } from 'mediabunny';

import { limitLongEdge } from '@/lib/image-size';
import type { VideoFrame, VideoPlayer, VideoService } from '@/platform/services/video';

import { ElementView } from '../element-view';
import { createDecodedImage } from './images';
import { createListenerSet } from './listener-set';
import { getFile } from './origin-storage';

const TIME_EVENT_INTERVAL_MS = 100;
const FRAME_RATE_PACKET_COUNT = 120;

/** Decodes, for each of `timesMs`, the last frame that starts at or before it. */
async function decodeFrames(
  track: InputVideoTrack,
  timesMs: number[],
  maxEdgePx = Infinity
): Promise<VideoFrame[]> {
  const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()]);
  const sink = new CanvasSink(track, {
    ...limitLongEdge({ width, height }, maxEdgePx),
    fit: 'fill',
    poolSize: 1
  });
  const firstTimestamp = await track.getFirstTimestamp();
  const timestamps = timesMs.map(timeMs => Math.max(firstTimestamp, timeMs / 1000));

  const frames: VideoFrame[] = [];
  for await (const result of sink.canvasesAtTimestamps(timestamps)) {
    const requestedTimeMs = Math.round(timesMs[frames.length]);
    if (!result) {
      throw new Error(`No video frame exists at ${requestedTimeMs} ms`);
    }
    frames.push({ ...createDecodedImage(await createImageBitmap(result.canvas)), requestedTimeMs });
  }
  return frames;
}

function loadVideoElement(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const element = document.createElement('video');
    element.onloadedmetadata = () => resolve(element);
    element.onerror = () => reject(new Error(`Cannot play ${uri}: ${element.error?.message}`));
    element.src = uri;
  });
}

/** `play` rejects with an AbortError when a pause or a release interrupts it. */
function ignoreAbortError(error: DOMException): void {
  if (error.name !== 'AbortError') {
    throw error;
  }
}

async function openPlayer(uri: string): Promise<VideoPlayer> {
  const source = new BlobSource(await getFile(uri));
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await track.canDecode())) {
    throw new Error(`${uri} has no decodable video track`);
  }
  const durationMs = Math.round((await track.computeDuration()) * 1000);
  const { averagePacketRate } = await track.computePacketStats(FRAME_RATE_PACKET_COUNT);

  const element = await loadVideoElement(uri);
  const endListeners = createListenerSet();
  const timeListeners = createListenerSet<number>();
  element.onended = () => endListeners.notifyListeners();
  const timeEventTimer = setInterval(() => {
    if (!element.paused) {
      timeListeners.notifyListeners(element.currentTime * 1000);
    }
  }, TIME_EVENT_INTERVAL_MS);

  return {
    durationMs,
    frameRate: averagePacketRate,
    PlayerView: ({ style }) => <ElementView element={element} objectFit="contain" style={style} />,
    play: () => element.play().catch(ignoreAbortError),
    pause: () => element.pause(),
    seekTo(timeMs) {
      element.currentTime = timeMs / 1000;
    },
    // A video element always coalesces seeks.
    setScrubbingEnabled() {},
    addTimeListener: timeListeners.addListener,
    addEndListener: endListeners.addListener,
    async generateFrames(timesMs, maxEdgePx) {
      if (timesMs.some(timeMs => timeMs >= durationMs)) {
        throw new RangeError(`timesMs [${timesMs}] must be below durationMs ${durationMs}`);
      }
      return decodeFrames(track, timesMs, maxEdgePx);
    },
    release() {
      clearInterval(timeEventTimer);
      element.removeAttribute('src');
      element.load();
      input.dispose();
    }
  };
}

export const video: VideoService = { openPlayer };
