import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '@/platform/services/keep-awake';

let nextLockId = 0;

export const deviceKeepAwake: KeepAwakeService = {
  acquireWakeLock() {
    // The library keeps a set of tags, not a count, so overlapping locks need distinct tags.
    const tag = `wake-lock-${nextLockId++}`;
    // Android rejects both calls while it has no current activity.
    const logFailure = (error: unknown): void => console.warn(`Updating ${tag} failed`, error);

    activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      deactivateKeepAwake(tag).catch(logFailure);
    };
  }
};
