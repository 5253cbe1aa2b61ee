import { once } from 'es-toolkit/function';

import { RADIO } from '../drawings/radio/radio';
import { GADGET_VIEWPORT, renderAssemblyStages } from '../drawings/render-scene';
import type { CameraFeed } from './camera-feed';

const FRAMING = { size: { width: 1080, height: 1920 }, viewport: GADGET_VIEWPORT };

const getTeardownStages = once(() => renderAssemblyStages(RADIO, FRAMING).reverse());

/** Outlives each camera view, so that a teardown continues when the camera reopens. */
let stageIndex = 0;

/** Shows a radio that loses one layer at each stage and is whole again after the last. */
export const drawnFeed: CameraFeed = {
  size: FRAMING.size,
  isLive: false,
  getFrame: () => getTeardownStages()[stageIndex],
  advanceStage() {
    stageIndex = (stageIndex + 1) % RADIO.layers.length;
  }
};
