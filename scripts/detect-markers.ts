import { addFrame, createDetector, getFinalStates } from '@/features/marker-detection/detector';

import { streamVideoFrames } from './stream-video-frames';

async function detectMarkerTimesMs(videoPath: string): Promise<number[]> {
  let detector = createDetector();
  for await (const frame of streamVideoFrames(videoPath)) {
    detector = addFrame(detector, frame);
  }
  return getFinalStates(detector).map(state => state.timeMs);
}

const [videoPath, ...extraArguments] = process.argv.slice(2);
if (!videoPath || extraArguments.length > 0) {
  console.error('Usage: npm run --silent detect:markers -- VIDEO (requires FFmpeg 5.1 or later)');
  process.exit(2);
}

detectMarkerTimesMs(videoPath).then(
  markerTimesMs => {
    if (markerTimesMs.length === 0) {
      console.error(`No stable intervals in ${videoPath}: it is hand-held, blank or too short`);
    }
    console.log(JSON.stringify(markerTimesMs));
  },
  (error: Error) => {
    console.error(`Cannot read ${videoPath}: ${error.message}`);
    process.exitCode = 1;
  }
);
