import { Platform } from 'react-native';

import { listenForVolumeKeys } from '@/features/capture/volume-keys.service';
import { createFakeVolume } from '@tests/support/fakes/fake-volume';

const SETTLE_TIME_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession(platform: 'android' | 'ios', level = 1) {
  jest.replaceProperty(Platform, 'OS', platform);
  const volume = Object.assign(createFakeVolume(platform), { level });
  const onPress = jest.fn();
  const abortController = new AbortController();
  const session = listenForVolumeKeys(volume, onPress, abortController.signal);
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  return { volume, onPress, abortController, session };
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  it.each([
    ['up', 0],
    ['up', 1],
    ['down', 0],
    ['down', 1]
  ] as const)('reports one press of volume %s at level %i', async (key, level) => {
    const { volume, onPress } = await startSession(platform, level);

    volume.pressKey(key);
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('reports more presses of one key than the volume has steps', async () => {
    const { volume, onPress } = await startSession(platform);

    for (let index = 0; index < 20; index += 1) {
      volume.pressKey('down');
      await jest.advanceTimersByTimeAsync(250);
    }

    expect(onPress).toHaveBeenCalledTimes(20);
  });

  it('restores the volume and its indicator when the signal aborts', async () => {
    const { volume, abortController, session } = await startSession(platform, 1);

    abortController.abort();
    await session;

    expect(volume).toMatchObject({ level: 1, isIndicatorVisible: true });
  });

  it('restores the original volume after a session that started during cleanup', async () => {
    const { volume, abortController } = await startSession(platform, 1);
    const nextController = new AbortController();
    abortController.abort();
    const nextSession = listenForVolumeKeys(volume, jest.fn(), nextController.signal);
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);

    nextController.abort();
    await nextSession;

    expect(volume.level).toBe(1);
  });
});

it('reports an Android key that is released after 400 ms once', async () => {
  const { volume, onPress } = await startSession('android');

  volume.stepVolume('up');
  await jest.advanceTimersByTimeAsync(400);
  volume.stepVolume('up');
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('reports an Android key that repeats past the volume limit once', async () => {
  const { volume, onPress } = await startSession('android');

  volume.stepVolume('up');
  await jest.advanceTimersByTimeAsync(500);
  for (let index = 0; index < 40; index += 1) {
    volume.stepVolume('up');
    await jest.advanceTimersByTimeAsync(50);
  }

  expect(onPress).toHaveBeenCalledTimes(1);
});
