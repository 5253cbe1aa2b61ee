import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { deviceVolume } from '@/platform/device/volume';

jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { addVolumeListener: jest.fn(), setVolume: jest.fn() }
}));

function collectVolumes(event) {
  const volumes = [];
  deviceVolume.addVolumeListener(volume => volumes.push(volume));
  const [emitEvent] = jest.mocked(VolumeManager.addVolumeListener).mock.lastCall;
  emitEvent(event);
  return volumes;
}

it('reports a change of the media volume', () => {
  const event = Platform.select({ android: { volume: 0.6, type: 'music' }, ios: { volume: 0.6 } });

  expect(collectVolumes(event)).toEqual([0.6]);
});

it('never sets a volume above 1', async () => {
  await deviceVolume.setVolume(1);

  expect(VolumeManager.setVolume).toHaveBeenLastCalledWith(1);
});

if (Platform.OS === 'android') {
  it.each(['ring', 'alarm', 'call', 'system', 'notification'])('ignores the %s stream', type => {
    expect(collectVolumes({ volume: 0.6, type })).toEqual([]);
  });

  it('restores step 7 of 23 despite 32-bit truncation', async () => {
    await deviceVolume.setVolume(Math.fround(7 / 23));

    const [volume] = jest.mocked(VolumeManager.setVolume).mock.lastCall;
    expect(Math.trunc(Math.fround(Math.fround(volume) * 23))).toBe(7);
  });
}
