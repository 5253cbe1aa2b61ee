import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Follows the system's Reduce Motion setting. Reanimated's own hook reads it only at launch. */
export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
