import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useTransaction } from '@/components/hooks/use-transaction';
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
  const runTransaction = useTransaction();
  const unsavedRef = useRef<{ value: TValue }>(null);

  function flushSave(): boolean {
    const unsaved = unsavedRef.current;
    if (unsaved && runTransaction(transaction => writeValue(transaction, unsaved.value)).isSaved) {
      unsavedRef.current = null;
    }
    return unsavedRef.current === null;
  }

  const flushAfterDelay = useDebouncedCallback(flushSave, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS
  });
  const handleExit = useEffectEvent(flushSave);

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
