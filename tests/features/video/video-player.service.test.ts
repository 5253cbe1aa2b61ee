import { openVideoPlayer } from '@/features/video/video-player.service';

import { runAcrossAppSwitch, setAppState } from './background-decoder';
import { createVideoFixture } from './video-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('decodes the frames that were requested in the background when the app returns', async () => {
  const { services, frameSource } = createVideoFixture();
  const request = { timesMs: [100, 200], signal: new AbortController().signal };

  const frames = await runAcrossAppSwitch(services, () => frameSource.generateFrames(request));

  expect(frames.map(frame => frame.requestedTimeMs)).toEqual([100, 200]);
});

it('retries a failure that arrives after the app has returned', async () => {
  const { services, segmentUris } = createVideoFixture();
  jest.spyOn(services.video, 'openPlayer').mockImplementationOnce(async () => {
    setAppState('background');
    setAppState('active');
    throw new Error('The operation was interrupted');
  });

  const player = await openVideoPlayer(services.video, segmentUris[0]);

  expect(player.durationMs).toBe(60_000);
});

it('rejects a damaged frame that fails again in the foreground', async () => {
  const { services, segmentUris } = createVideoFixture({ segments: [{ undecodableTimesMs: [0] }] });
  const player = await openVideoPlayer(services.video, segmentUris[0]);

  const message = await runAcrossAppSwitch(services, () =>
    player.generateFrames([0]).catch(String)
  );

  expect(message).toMatch('Cannot decode the frame at 0 ms');
});
