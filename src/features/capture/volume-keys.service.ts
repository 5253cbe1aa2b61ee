import { Platform } from 'react-native';

import type { VolumeService } from '@/platform/services/volume';

/** Keeps both keys effective: the system reports nothing for a press at a limit. */
const BASELINE_VOLUME = 0.5;
const MAX_VOLUME_STEP = 0.1;
const VOLUME_TOLERANCE = 0.001;
const STARTUP_TIMEOUT_MS = 300;
// Android steps the volume on key down, on each repeat (the first after 500 ms) and on key up.
const FIRST_EVENT_TIMEOUT_MS = { android: 600, ios: 200 };
const LATER_EVENT_TIMEOUT_MS = { android: 120, ios: 200 };

/** Calls `onPress` once per burst of volume changes. Returns a function that stops it. */
function detectPresses(volume: VolumeService, baseline: number, onPress: () => void): () => void {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  let lastLevel = baseline;
  let burstTimer: ReturnType<typeof setTimeout> | undefined;

  function extendBurst(timeoutMs: number): void {
    clearTimeout(burstTimer);
    burstTimer = setTimeout(endBurst, timeoutMs);
  }

  function endBurst(): void {
    burstTimer = undefined;
    // A key that is held at a limit sends no events until the volume is back at the baseline.
    if (lastLevel <= 0 || lastLevel >= 1) {
      extendBurst(LATER_EVENT_TIMEOUT_MS[platform]);
    }
    lastLevel = baseline;
    void Promise.allSettled([volume.setVolume(BASELINE_VOLUME)]);
  }

  extendBurst(STARTUP_TIMEOUT_MS);
  const removeListener = volume.addVolumeListener(level => {
    if (Math.abs(level - lastLevel) < VOLUME_TOLERANCE) {
      return;
    }
    lastLevel = level;
    const isFirstEvent = burstTimer === undefined;
    extendBurst((isFirstEvent ? FIRST_EVENT_TIMEOUT_MS : LATER_EVENT_TIMEOUT_MS)[platform]);
    if (isFirstEvent) {
      onPress();
    }
  });

  return () => {
    removeListener();
    clearTimeout(burstTimer);
  };
}

async function runSession(
  volume: VolumeService,
  onPress: () => void,
  signal: AbortSignal
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const aborted = new Promise(resolve => signal.addEventListener('abort', resolve));
  await volume.activateAudioSession();
  const userVolume = await volume.getVolume();
  try {
    await volume.setSystemIndicatorVisible(false);
    await volume.setVolume(BASELINE_VOLUME);
    // Android truncates the level to a whole step; iOS may still report the previous level.
    const level = await volume.getVolume();
    const baseline = Math.abs(level - BASELINE_VOLUME) < MAX_VOLUME_STEP ? level : BASELINE_VOLUME;
    const stopDetection = detectPresses(volume, baseline, onPress);
    await aborted;
    stopDetection();
  } finally {
    await Promise.allSettled([volume.setVolume(userVolume)]);
    await volume.setSystemIndicatorVisible(true);
  }
}

const latestSessions = new WeakMap<VolumeService, Promise<unknown>>();

/**
 * Calls `onPress` for each press of either volume key until `signal` aborts, then restores the
 * volume and its system indicator. Sessions run in turn, because one that started during another's
 * cleanup would save the baseline as the user's volume.
 */
export function listenForVolumeKeys(
  volume: VolumeService,
  onPress: () => void,
  signal: AbortSignal
): Promise<void> {
  const session = Promise.allSettled([latestSessions.get(volume)]).then(() =>
    runSession(volume, onPress, signal)
  );
  latestSessions.set(volume, session);
  return session;
}
