export type HapticEvent = 'selection' | 'dragStart' | 'commit' | 'success' | 'error';

export interface HapticsService {
  /** Never throws. */
  playHaptic(event: HapticEvent): void;
}
