import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

/** Null until the setting changes. It is shared, so a component that mounts later reads it too. */
const useChangedSetting = create<boolean | null>(() => null);

AccessibilityInfo.addEventListener('reduceMotionChanged', isEnabled =>
  useChangedSetting.setState(isEnabled)
);

/** Follows the system's Reduce Motion setting. Reanimated's own hook reads it only at launch. */
export function useReduceMotion(): boolean {
  const wasEnabledAtLaunch = useReducedMotion();
  return useChangedSetting() ?? wasEnabledAtLaunch;
}
