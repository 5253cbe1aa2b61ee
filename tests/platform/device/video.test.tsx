import { render } from '@testing-library/react-native';

import { deviceVideo } from '@/platform/device/video';
import { unreleasedObjects } from '@tests/platform/support/expo-image-manipulator-mock';
import { nativePlayer, VideoView } from '@tests/platform/support/expo-video-mock';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@tests/platform/support/expo-image-manipulator-mock')
);
jest.mock('expo-video', () => jest.requireActual('@tests/platform/support/expo-video-mock'));

const VIDEO_URI = 'file:///app/documents/videos/1.mp4';

function openLoadedPlayer(source?) {
  const playerPromise = deviceVideo.openPlayer(VIDEO_URI);
  nativePlayer.emitSourceLoad(source);
  nativePlayer.emitStatus('readyToPlay');
  return playerPromise;
}

beforeEach(() => {
  jest.useFakeTimers();
  unreleasedObjects.clear();
});

describe('loading', () => {
  it('rounds the duration down to whole milliseconds', async () => {
    expect(await openLoadedPlayer({ duration: 12.3456 })).toMatchObject({ durationMs: 12_345 });
  });

  it('waits for tracks that load after readyToPlay', async () => {
    const playerPromise = deviceVideo.openPlayer(VIDEO_URI);

    nativePlayer.emitStatus('readyToPlay');
    nativePlayer.emitSourceLoad({ frameRate: 60 });

    expect(await playerPromise).toMatchObject({ frameRate: 60 });
  });

  it.each([null, 0])('treats a frame rate of %s as unknown', async frameRate => {
    expect(await openLoadedPlayer({ frameRate })).toMatchObject({ frameRate: null });
  });

  it('releases the player when its decoder fails after the tracks load', async () => {
    const playerPromise = deviceVideo.openPlayer(VIDEO_URI);

    nativePlayer.emitSourceLoad();
    nativePlayer.emitStatus('error', { message: 'Decoder init failed' });

    await expect(playerPromise).rejects.toThrow('Decoder init failed');
    expect(unreleasedObjects.size).toBe(0);
  });

  it('rejects a video without a duration', async () => {
    await expect(openLoadedPlayer({ duration: 0 })).rejects.toThrow('durationMs is 0');
  });

  it('rejects a video that never finishes loading', async () => {
    const playerPromise = deviceVideo.openPlayer(VIDEO_URI);

    jest.runAllTimers();

    await expect(playerPromise).rejects.toThrow('timed out');
  });
});

describe('playback', () => {
  it('seeks in seconds', async () => {
    const player = await openLoadedPlayer();

    player.seekTo(1500);

    expect(nativePlayer.currentTime).toBe(1.5);
  });

  it('reports the playback time in milliseconds', async () => {
    const player = await openLoadedPlayer();
    const listener = jest.fn();
    player.addTimeListener(listener);

    player.play();
    nativePlayer.emitTimeUpdate(2.5);

    expect(listener.mock.calls).toEqual([[2500]]);
  });

  it('reports no time while paused', async () => {
    const player = await openLoadedPlayer();
    const listener = jest.fn();
    player.addTimeListener(listener);

    nativePlayer.emitTimeUpdate(2.5);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a command after release', async () => {
    const player = await openLoadedPlayer();

    player.release();

    expect(() => player.pause()).not.toThrow();
  });

  it('shows the whole frame without native controls', async () => {
    const { PlayerView } = await openLoadedPlayer();

    render(<PlayerView />);

    expect(VideoView.mock.lastCall[0]).toMatchObject({
      player: nativePlayer,
      contentFit: 'contain',
      nativeControls: false
    });
  });
});

describe('frames', () => {
  it('labels each frame with its requested time, despite native rounding', async () => {
    const player = await openLoadedPlayer();

    const frames = await player.generateFrames([1000, 37.5]);

    expect(frames.map(frame => frame.requestedTimeMs)).toEqual([38, 1000]);
  });

  it.each([
    [320, { width: 320, height: 180 }],
    [undefined, { width: 1920, height: 1080 }]
  ])('encodes a frame with maxEdgePx %s at %j', async (maxEdgePx, expectedSize) => {
    const player = await openLoadedPlayer();

    const [frame] = await player.generateFrames([0], maxEdgePx);

    expect(await frame.encodeToFile({ format: 'png' })).toMatchObject(expectedSize);
  });
});
