import { drawRadioStage, RADIO_STAGE_COUNT } from '../drawings/radio/radio-stages';
import { renderScene } from '../drawings/render-scene';
import type { CameraFeed } from './camera-feed';

const FRAME_SIZE = { width: 1080, height: 1440 };

/** Outlives each camera view, so that a teardown continues when the camera reopens. */
let stageIndex = 0;
let frame: HTMLCanvasElement | null = null;

export const drawnFeed: CameraFeed = {
  size: FRAME_SIZE,
  isLive: false,
  getFrame() {
    frame ??= renderScene(FRAME_SIZE, { x: 0, y: 0, width: 900 }, context =>
      drawRadioStage(context, stageIndex)
    );
    return frame;
  },
  advanceStage() {
    stageIndex = (stageIndex + 1) % RADIO_STAGE_COUNT;
    frame = null;
  }
};
