import { useSyncExternalStore } from 'react';

import { useAppServices } from '@/db/app-services';
import type { KeyValueStorage } from '@/platform/services/key-value-storage';

interface Preferences {
  audioDefault: boolean;
  sharpenDefault: boolean;
  /** From 0 to 1. */
  overlayOpacity: number;
  hasAcceptedSafetyNotice: boolean;
}

type PreferenceKey = keyof Preferences;

const PREFERENCE_READERS: {
  [TKey in PreferenceKey]: (storage: KeyValueStorage) => Preferences[TKey];
} = {
  audioDefault: storage => storage.getBoolean('audioDefault') ?? false,
  sharpenDefault: storage => storage.getBoolean('sharpenDefault') ?? true,
  overlayOpacity: storage => storage.getNumber('overlayOpacity') ?? 0.5,
  hasAcceptedSafetyNotice: storage => storage.getBoolean('hasAcceptedSafetyNotice') ?? false
};

export function getPreference<TKey extends PreferenceKey>(
  storage: KeyValueStorage,
  key: TKey
): Preferences[TKey] {
  return PREFERENCE_READERS[key](storage);
}

/** Returns the value of `key` and its setter, which throws when storage is full. */
export function usePreference<TKey extends PreferenceKey>(
  key: TKey
): [Preferences[TKey], (value: Preferences[TKey]) => void] {
  const { keyValueStorage } = useAppServices();
  const value = useSyncExternalStore(
    listener => keyValueStorage.addChangeListener(listener),
    () => getPreference(keyValueStorage, key)
  );
  return [value, nextValue => keyValueStorage.setValue(key, nextValue)];
}
