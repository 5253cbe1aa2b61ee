import { useEffect, useState } from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Returns true for a moment after mount. A control that appears under the finger is disabled for
 * that time, so that it does not receive the second tap of a double tap.
 */
export function useDoubleTapGuard(): boolean {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive;
}
