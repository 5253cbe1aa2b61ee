import { deviceFiles } from '@/platform/device/files';
import { disk, MODIFIED_AT_MS, resetDisk } from '@tests/platform/support/expo-file-system-mock';

jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

const PHOTO_URI = 'file:///app/documents/photos/1.jpg';
const CACHE_URI = 'file:///app/cache/1.jpg';

beforeEach(resetDisk);

it('writes a file into a directory that does not exist yet', async () => {
  await deviceFiles.writeBytes(PHOTO_URI, Uint8Array.of(1, 2));

  expect(await deviceFiles.readBytes(PHOTO_URI)).toEqual(Uint8Array.of(1, 2));
});

it('replaces the whole content of an existing file', async () => {
  disk.files.set(CACHE_URI, [1, 2, 3]);

  await deviceFiles.writeBytes(CACHE_URI, Uint8Array.of(9));

  expect(disk.files.get(CACHE_URI)).toEqual([9]);
});

it('closes the handle when a write fails', async () => {
  disk.maxFileBytes = 1;

  await expect(deviceFiles.writeBytes(PHOTO_URI, Uint8Array.of(1, 2))).rejects.toThrow('No space');

  expect(disk.openHandleCount).toBe(0);
});

it('appends chunks in order', async () => {
  const writer = await deviceFiles.openWriter(CACHE_URI);

  await writer.appendBytes(Uint8Array.of(1));
  await writer.appendBytes(Uint8Array.of(2, 3));

  expect(disk.files.get(CACHE_URI)).toEqual([1, 2, 3]);
});

it('reads ranges in any order', async () => {
  disk.files.set(CACHE_URI, [1, 2, 3, 4]);
  const reader = await deviceFiles.openReader(CACHE_URI);

  const ranges = [await reader.readRange(2, 10), await reader.readRange(0, 1)];

  expect(ranges).toEqual([Uint8Array.of(3, 4), Uint8Array.of(1)]);
});

it('moves a file into a directory that does not exist yet', async () => {
  disk.files.set(CACHE_URI, [1]);

  await deviceFiles.moveFile(CACHE_URI, PHOTO_URI);

  expect([...disk.files]).toEqual([[PHOTO_URI, [1]]]);
});

it('keeps the destination when a completed move is repeated', async () => {
  disk.files.set(CACHE_URI, [1]);
  await deviceFiles.moveFile(CACHE_URI, PHOTO_URI);

  await expect(deviceFiles.moveFile(CACHE_URI, PHOTO_URI)).rejects.toThrow('does not exist');

  expect(disk.files.get(PHOTO_URI)).toEqual([1]);
});

it('lists files and omits subdirectories', async () => {
  disk.files.set(CACHE_URI, [1, 2]);
  disk.directories.add('file:///app/cache/Camera/');

  const files = await deviceFiles.listFiles(deviceFiles.cacheDirectoryUri);

  expect(files).toEqual([{ uri: CACHE_URI, sizeBytes: 2, modifiedAtMs: MODIFIED_AT_MS }]);
});

it('has no info for a missing file', async () => {
  expect(await deviceFiles.getFileInfo(PHOTO_URI)).toBeNull();
});

it('deletes a missing file without an error', async () => {
  await expect(deviceFiles.deleteFile(PHOTO_URI)).resolves.toBeUndefined();
});
