import { createDeviceKeyValueStorage } from '@/platform/device/key-value-storage';

// Under Jest, MMKV uses its own in-memory implementation and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

it('distinguishes a stored false from a missing key', () => {
  const storage = createDeviceKeyValueStorage();

  storage.setValue('sharpenDefault', false);

  expect(storage.getBoolean('sharpenDefault')).toBe(false);
  expect(storage.getBoolean('audioDefault')).toBeUndefined();
});

it('notifies a listener until it is removed', () => {
  const storage = createDeviceKeyValueStorage();
  const listener = jest.fn();
  const removeListener = storage.addChangeListener(listener);

  storage.setValue('overlayOpacity', 0.25);
  removeListener();
  storage.setValue('overlayOpacity', 0.75);

  expect(listener).toHaveBeenCalledTimes(1);
});
