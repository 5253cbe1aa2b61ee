import { deviceKeepAwake } from '@/platform/device/keep-awake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async tag => mockActiveTags.add(tag),
  deactivateKeepAwake: async tag => mockActiveTags.delete(tag)
}));

beforeEach(() => mockActiveTags.clear());

it('lets the screen sleep after the lock is released', () => {
  const releaseLock = deviceKeepAwake.acquireWakeLock();

  releaseLock();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen on while an overlapping lock is held', () => {
  const releaseFirstLock = deviceKeepAwake.acquireWakeLock();
  deviceKeepAwake.acquireWakeLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
