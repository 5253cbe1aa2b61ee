import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/platform/services/key-value-storage';

export function createDeviceKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV();

  return {
    getBoolean: key => storage.getBoolean(key),
    getNumber: key => storage.getNumber(key),
    setValue: (key, value) => storage.set(key, value),
    addChangeListener(listener) {
      const subscription = storage.addOnValueChangedListener(() => listener());
      return () => subscription.remove();
    }
  };
}
