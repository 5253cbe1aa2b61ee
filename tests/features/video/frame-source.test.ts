import { createFrameImageLoader } from '@/features/video/frame-image.service';
import { probeVideo } from '@/features/video/video-probe.service';
import { AbortError } from '@/lib/long-task';
import { inspectImage } from '@tests/support/test-images';

import { createVideoFixture } from './video-fixture';

const THREE_SEGMENTS = Array(3).fill({ durationMs: 1000 });
const { signal } = new AbortController();

describe('FrameSource', () => {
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

    await Promise.all([
      frameSource.generateFrames({ timesMs: [0], signal }),
      frameSource.release()
    ]);

    expect(services.video.openPlayers).toEqual([]);
  });
});

describe('frame image loader', () => {
  function createLoaderFixture() {
    const { services, frameSource } = createVideoFixture();
    const settings = { maxEdgePx: 32, cacheCapacity: 2 };

    return { services, loadImage: createFrameImageLoader(services.files, frameSource, settings) };
  }

  it('returns the downscaled frame as a data URI', async () => {
    const uri = await createLoaderFixture().loadImage(0, signal);

    const bytes = Buffer.from(uri!.replace('data:image/jpeg;base64,', ''), 'base64');
    expect(inspectImage(bytes)).toMatchObject({ width: 32, height: 18 });
  });

  it('leaves no cache file or native frame', async () => {
    const { services, loadImage } = createLoaderFixture();

    await loadImage(0, signal);

    expect(services.storage.listCachePaths()).toEqual([]);
    expect(services.images.unreleasedCount).toBe(0);
  });

  it('decodes a frame again only after it has left the cache', async () => {
    const { services, loadImage } = createLoaderFixture();

    for (const timeMs of [0, 100, 0, 200, 0]) {
      await loadImage(timeMs, signal);
    }

    expect(services.video.frameRequests.flatMap(request => request.timesMs)).toEqual([
      0, 100, 200, 0
    ]);
  });
});

describe('probeVideo', () => {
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
});
