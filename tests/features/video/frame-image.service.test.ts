import { createFrameImageLoader } from '@/features/video/frame-image.service';
import { inspectImage } from '@tests/support/test-images';

import { createVideoFixture } from './video-fixture';

const { signal } = new AbortController();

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
