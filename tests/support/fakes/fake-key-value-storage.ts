import type { KeyValueStorage } from '@/platform/services/key-value-storage';

import type { FakeStorage } from './fake-storage';
import { createListenerSet } from './listener-set';

type Values = Map<string, boolean | number>;

export function createFakeKeyValueStorage(
  storage: FakeStorage,
  values: Values
): KeyValueStorage & { values: Values } {
  const listeners = createListenerSet<void>();

  return {
    values,
    getBoolean(key) {
      const value = values.get(key);

      return typeof value === 'boolean' ? value : undefined;
    },
    getNumber(key) {
      const value = values.get(key);

      return typeof value === 'number' ? value : undefined;
    },
    setValue(key, value) {
      if (storage.freeBytes === 0) {
        throw new Error(`Failed to set the value for key "${key}"`);
      }
      values.set(key, value);
      listeners.emitEvent();
    },
    addChangeListener: listeners.addListener
  };
}
