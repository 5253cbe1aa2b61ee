import type { KeyValueStorage } from '@/platform/services/key-value-storage';

import { allocateSpace } from './free-space';
import { createListenerSet } from './listener-set';

const changeListeners = createListenerSet();

function readValue(key: string): unknown {
  return JSON.parse(localStorage.getItem(key) ?? 'null');
}

export const keyValueStorage: KeyValueStorage = {
  getBoolean(key) {
    const value = readValue(key);
    return typeof value === 'boolean' ? value : undefined;
  },
  getNumber(key) {
    const value = readValue(key);
    return typeof value === 'number' ? value : undefined;
  },
  setValue(key, value) {
    const json = JSON.stringify(value);
    allocateSpace(json.length);
    localStorage.setItem(key, json);
    changeListeners.notifyListeners();
  },
  addChangeListener: changeListeners.addListener
};
