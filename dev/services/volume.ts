import { delay } from 'es-toolkit/promise';

import type { VolumeService } from '@/platform/services/volume';

import type { VolumeKey } from '../preview-controls';
import { createListenerSet } from './listener-set';

const MAX_VOLUME_STEP = 15;
const KEY_PRESS_DURATION_MS = 80;

const volumeListeners = createListenerSet<number>();
let volumeStep = 10;
let isSystemIndicatorVisible = true;

function setVolumeStep(step: number): void {
  if (step !== volumeStep && step >= 0 && step <= MAX_VOLUME_STEP) {
    volumeStep = step;
    volumeListeners.notifyListeners(volumeStep / MAX_VOLUME_STEP);
  }
}

/** Steps the volume as Android does: on key down and, with the indicator hidden, on key up. */
export async function pressVolumeKey(key: VolumeKey): Promise<void> {
  const stepDelta = key === 'up' ? 1 : -1;
  setVolumeStep(volumeStep + stepDelta);
  await delay(KEY_PRESS_DURATION_MS);
  if (!isSystemIndicatorVisible) {
    setVolumeStep(volumeStep + stepDelta);
  }
}

export const volume: VolumeService = {
  activateAudioSession: () => Promise.resolve(),
  getVolume: async () => volumeStep / MAX_VOLUME_STEP,
  setVolume: async level => setVolumeStep(Math.trunc(level * MAX_VOLUME_STEP)),
  async setSystemIndicatorVisible(isVisible) {
    isSystemIndicatorVisible = isVisible;
  },
  addVolumeListener: volumeListeners.addListener
};
