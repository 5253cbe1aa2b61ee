import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns true for a moment after mount and after each change of `contentKey`. A control that
 * appears under the finger is locked for that time, so that it ignores a double tap's second tap.
 */
export function useDoubleTapGuard(contentKey = ''): boolean {
  const [unlockedKey, setUnlockedKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setUnlockedKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return unlockedKey !== contentKey;
}
