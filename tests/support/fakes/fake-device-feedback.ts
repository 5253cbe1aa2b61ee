import type { HapticEvent } from '@/platform/services/haptics';

export function createFakeHaptics() {
  const events: HapticEvent[] = [];

  return { events, playHaptic: (event: HapticEvent) => void events.push(event) };
}

export function createFakeKeepAwake() {
  const locks = new Set<symbol>();

  return {
    get isAwake() {
      return locks.size > 0;
    },
    acquireWakeLock() {
      const lock = Symbol();
      locks.add(lock);

      return () => void locks.delete(lock);
    }
  };
}
