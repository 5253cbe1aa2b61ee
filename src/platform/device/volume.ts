import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import type { VolumeService } from '@/platform/services/volume';

/**
 * Android truncates `volume × stepCount` in 32-bit floats, so a level from `getVolume` can be
 * restored one step too low. The offset is far smaller than a step.
 */
const ROUNDING_OFFSET = Platform.OS === 'android' ? 1e-4 : 0;

export const deviceVolume: VolumeService = {
  // Not `enable`, which forces the Ambient audio category and would stop microphone capture.
  activateAudioSession: () => VolumeManager.setActive(true),
  getVolume: async () => (await VolumeManager.getVolume()).volume,
  setVolume: volume => VolumeManager.setVolume(Math.min(volume + ROUNDING_OFFSET, 1)),
  setSystemIndicatorVisible: isVisible => VolumeManager.showNativeVolumeUI({ enabled: isVisible }),

  addVolumeListener(listener) {
    // Android also reports the ring, alarm and other streams. iOS events have no `type`.
    const subscription = VolumeManager.addVolumeListener(({ volume, type = 'music' }) => {
      if (type === 'music') {
        listener(volume);
      }
    });
    return () => subscription.remove();
  }
};
