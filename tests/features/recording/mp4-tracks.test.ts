import { hasAudioTrack } from '@/features/recording/mp4-tracks';
import { createTestServices } from '@tests/support/create-test-services';

function createBox(type: string, ...contents: Buffer[]) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents]);
  box.writeUInt32BE(box.length);

  return box;
}

function createMovie(...handlerTypes: string[]) {
  const handlers = handlerTypes.map(type => createBox('hdlr', Buffer.alloc(8), Buffer.from(type)));
  const header = createBox('tkhd', Buffer.alloc(84));

  return createBox(
    'moov',
    ...handlers.map(box => createBox('trak', header, createBox('mdia', box)))
  );
}

async function inspectFile(...boxes: Buffer[]) {
  const { files, storage } = createTestServices();
  const uri = `${files.documentDirectoryUri}video.mp4`;
  storage.writeFile(uri, Buffer.concat(boxes));

  return { hasAudio: await hasAudioTrack(files, uri), openHandleCount: files.openHandleCount };
}

it.each([
  { handlerTypes: ['vide', 'meta', 'soun'], hasAudio: true },
  { handlerTypes: ['soun', 'vide'], hasAudio: true },
  { handlerTypes: ['vide', 'meta'], hasAudio: false }
])('returns $hasAudio for the tracks $handlerTypes', async ({ handlerTypes, hasAudio }) => {
  expect(await inspectFile(createMovie(...handlerTypes))).toEqual({ hasAudio, openHandleCount: 0 });
});

it('skips an empty box and media data with a 64-bit size', async () => {
  const mediaData = createBox('mdat', Buffer.alloc(100));
  mediaData.writeUInt32BE(1);
  mediaData.writeBigUInt64BE(BigInt(mediaData.length), 8);

  const { hasAudio } = await inspectFile(createBox('wide'), mediaData, createMovie('soun'));

  expect(hasAudio).toBe(true);
});

it('reads a last box whose size is 0', async () => {
  const movie = createMovie('soun');
  movie.writeUInt32BE(0);

  expect((await inspectFile(movie)).hasAudio).toBe(true);
});

it('ignores handler bytes inside the media data', async () => {
  const { hasAudio } = await inspectFile(
    createBox('mdat', createMovie('soun')),
    createMovie('vide')
  );

  expect(hasAudio).toBe(false);
});

it.each([4, 0xffffffff])('returns false for a box with the invalid size %d', async sizeBytes => {
  const movie = createMovie('soun');
  movie.writeUInt32BE(sizeBytes);

  expect((await inspectFile(movie)).hasAudio).toBe(false);
});
