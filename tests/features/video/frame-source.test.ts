import { AbortError } from '@/lib/long-task';

import { createVideoFixture } from './video-fixture';

const THREE_SEGMENTS = Array(3).fill({ durationMs: 1000 });
const { signal } = new AbortController();

it('requests each time from its segment and reports it on the timeline', async () => {
  const { services, frameSource, segmentUris } = createVideoFixture({ segments: THREE_SEGMENTS });

  const frames = await frameSource.generateFrames({ timesMs: [100, 900, 2500], signal });

  expect(frames.map(frame => frame.requestedTimeMs)).toEqual([100, 900, 2500]);
  expect(services.video.frameRequests).toEqual([
    { uri: segmentUris[0], timesMs: [100, 900] },
    { uri: segmentUris[2], timesMs: [500] }
  ]);
});

it('keeps one player open for concurrent requests to different segments', async () => {
  const { services, frameSource } = createVideoFixture({ segments: THREE_SEGMENTS });

  await Promise.all(
    [0, 1000, 2000].map(timeMs => frameSource.generateFrames({ timesMs: [timeMs], signal }))
  );

  expect(services.video.openPlayers).toHaveLength(1);
});

it('leaves out an undecodable frame and keeps the rest of its batch', async () => {
  const { frameSource } = createVideoFixture({ segments: [{ undecodableTimesMs: [200] }] });

  const frames = await frameSource.generateFrames({ timesMs: [100, 200, 300], signal });

  expect(frames.map(frame => frame.requestedTimeMs)).toEqual([100, 300]);
});

it('opens no player for a request that is aborted before its turn', async () => {
  const { services, frameSource } = createVideoFixture();
  const controller = new AbortController();

  const request = frameSource.generateFrames({ timesMs: [0], signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toThrow(AbortError);
  expect(services.video.openPlayers).toEqual([]);
});

it('releases a player that is still opening', async () => {
  const { services, frameSource } = createVideoFixture();

  await Promise.all([frameSource.generateFrames({ timesMs: [0], signal }), frameSource.release()]);

  expect(services.video.openPlayers).toEqual([]);
});
