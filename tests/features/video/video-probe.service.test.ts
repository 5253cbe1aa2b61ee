import { probeVideo } from '@/features/video/video-probe.service';

import { createVideoFixture } from './video-fixture';

it('measures a playable file', async () => {
  const { services, segmentUris } = createVideoFixture({
    segments: [{ width: 50, height: 100, durationMs: 1500, frameRate: 24 }]
  });

  expect(await probeVideo(services.video, segmentUris[0])).toEqual({
    durationMs: 1500,
    frameRate: 24,
    aspectRatio: 0.5
  });
});

it('rejects a file that loads but cannot be decoded, and releases its player', async () => {
  const { services, segmentUris } = createVideoFixture({
    segments: [{ undecodableTimesMs: [0] }]
  });

  await expect(probeVideo(services.video, segmentUris[0])).rejects.toThrow('Cannot decode');
  expect(services.video.openPlayers).toEqual([]);
});
