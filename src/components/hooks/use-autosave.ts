import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useErrorReporter } from '@/components/hooks/use-error-reporter';
import { useAppServices } from '@/db/app-services';
import { runWithStorageReserve } from '@/db/storage-reserve';
import type { Transaction } from '@/db/transaction';

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 2000;

interface Autosave<TValue> {
  scheduleSave: (value: TValue) => void;
  /** Returns false when the save failed. The value then stays scheduled for the next attempt. */
  flushSave: () => boolean;
}

/** Saves typed input after a pause, on unmount and when the app leaves the foreground. */
export function useAutosave<TValue>(
  writeValue: (transaction: Transaction, value: TValue) => void
): Autosave<TValue> {
  const { files, store } = useAppServices();
  const reportError = useErrorReporter();
  const unsavedRef = useRef<{ value: TValue }>(null);

  function commitUnsavedValue(): void {
    const unsaved = unsavedRef.current;
    if (unsaved) {
      store.runTransaction(transaction => writeValue(transaction, unsaved.value));
      unsavedRef.current = null;
    }
  }

  function flushSave(): boolean {
    try {
      commitUnsavedValue();
    } catch (error) {
      reportError(error);
    }
    return unsavedRef.current === null;
  }

  const flushAfterDelay = useDebouncedCallback(flushSave, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS
  });
  // No later attempt may follow an exit, so this one uses the storage reserve.
  const handleExit = useEffectEvent(() => {
    runWithStorageReserve(files, commitUnsavedValue).catch(reportError);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleExit());
    return () => {
      subscription.remove();
      handleExit();
    };
  }, []);

  function scheduleSave(value: TValue): void {
    unsavedRef.current = { value };
    flushAfterDelay();
  }

  return { scheduleSave, flushSave };
}
