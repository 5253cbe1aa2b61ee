import { createListenerSet } from './listener-set';

type VolumeKey = 'up' | 'down';

export function createFakeVolume(platform: 'android' | 'ios') {
  const isAndroid = platform === 'android';
  const stepCount = isAndroid ? 15 : 16;
  const listeners = createListenerSet<number>();

  function changeLevel(level: number) {
    const clampedLevel = Math.max(0, Math.min(1, level));
    const hasChanged = clampedLevel !== volume.level;
    volume.level = clampedLevel;
    if (hasChanged && (isAndroid || volume.isAudioSessionActive)) {
      listeners.emitEvent(clampedLevel);
    }
  }

  const volume = {
    /** Assign to it to change the volume without an event. */
    level: 6 / stepCount,
    isIndicatorVisible: true,
    /** iOS emits events only while this is true. */
    isAudioSessionActive: false,
    countListeners: listeners.countListeners,

    /** One key down, key repeat or Android key up. */
    stepVolume(key: VolumeKey) {
      changeLevel((Math.round(volume.level * stepCount) + (key === 'up' ? 1 : -1)) / stepCount);
    },
    /** A short press: two steps on Android while the indicator is hidden, otherwise one. */
    pressKey(key: VolumeKey) {
      volume.stepVolume(key);
      if (isAndroid && !volume.isIndicatorVisible) {
        volume.stepVolume(key);
      }
    },

    async activateAudioSession() {
      volume.isAudioSessionActive = true;
    },
    async getVolume() {
      return volume.level;
    },
    async setVolume(level: number) {
      // The native call and its echo are asynchronous.
      await Promise.resolve();
      changeLevel(isAndroid ? Math.floor(level * stepCount) / stepCount : level);
      if (!isAndroid) {
        volume.isIndicatorVisible = false;
      }
    },
    async setSystemIndicatorVisible(isVisible: boolean) {
      await Promise.resolve();
      volume.isIndicatorVisible = isVisible;
    },
    addVolumeListener(listener: (level: number) => void) {
      const removeListener = listeners.addListener(listener);

      return isAndroid ? listeners.removeAllListeners : removeListener;
    }
  };

  return volume;
}
