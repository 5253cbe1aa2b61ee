import { readRgbaFrame } from '@/features/video/frame-analysis/read-pixels';
import { drawImage, fillRectangle } from '@tests/support/canvas-kit';
import { createTestServices } from '@tests/support/create-test-services';

function createFixture() {
  const { files, images } = createTestServices();
  const image = drawImage({ width: 2, height: 1 }, canvas => {
    fillRectangle(canvas, [0, 0, 1, 1], [200, 100, 50]);
    fillRectangle(canvas, [1, 0, 1, 1], [10, 20, 30]);
  });
  return {
    files,
    frame: { ...images.wrapImage(image), requestedTimeMs: 1200 },
    listTemporaryFiles: () => files.listFiles(`${files.cacheDirectoryUri}ImageManipulator/`)
  };
}

it('returns the pixels and the requested time of a frame', async () => {
  const { files, frame } = createFixture();

  const result = await readRgbaFrame(files, frame);

  expect(result).toEqual({
    width: 2,
    height: 1,
    timeMs: 1200,
    rgba: Uint8Array.of(200, 100, 50, 255, 10, 20, 30, 255)
  });
});

it('deletes its temporary file', async () => {
  const { files, frame, listTemporaryFiles } = createFixture();

  await readRgbaFrame(files, frame);

  expect(await listTemporaryFiles()).toEqual([]);
});

it('rejects and leaves no file when the PNG is truncated', async () => {
  const { files, frame, listTemporaryFiles } = createFixture();
  const readBytes = async (uri: string) => (await files.readBytes(uri)).slice(0, 12);

  await expect(readRgbaFrame({ ...files, readBytes }, frame)).rejects.toThrow('Cannot decode');

  expect(await listTemporaryFiles()).toEqual([]);
});
