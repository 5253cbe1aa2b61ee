import { setImmediate } from 'node:timers/promises';

import { deviceHaptics } from '@/platform/device/haptics';

jest.mock('expo-haptics', () => ({
  selectionAsync: () => Promise.reject(new Error('No vibrator'))
}));

it('logs a failed haptic and does not throw', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();

  deviceHaptics.playHaptic('selection');
  await setImmediate();

  expect(logWarning).toHaveBeenCalledWith('Haptic "selection" failed', new Error('No vibrator'));
});
