import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync
} from 'expo-haptics';

import type { HapticEvent, HapticsService } from '@/platform/services/haptics';

const EFFECT_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  selection: () => selectionAsync(),
  dragStart: () => impactAsync(ImpactFeedbackStyle.Light),
  commit: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error)
};

export const deviceHaptics: HapticsService = {
  playHaptic(event) {
    EFFECT_BY_EVENT[event]().catch(error => console.warn(`Haptic "${event}" failed`, error));
  }
};
