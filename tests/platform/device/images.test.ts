import { deviceImages } from '@/platform/device/images';
import {
  PHOTO_URI,
  saveImage,
  unreleasedObjects
} from '@tests/platform/support/expo-image-manipulator-mock';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@tests/platform/support/expo-image-manipulator-mock')
);

beforeEach(() => unreleasedObjects.clear());

it('resizes before it rotates', async () => {
  const image = await deviceImages.decodeImage(PHOTO_URI);

  const output = await image.encodeToFile({
    format: 'jpeg',
    size: { width: 400, height: 300 },
    rotationDegrees: 90
  });

  expect(output).toMatchObject({ width: 300, height: 400 });
});

it('starts each encoding from the decoded pixels', async () => {
  const image = await deviceImages.decodeImage(PHOTO_URI);
  await image.encodeToFile({ format: 'jpeg', size: { width: 400, height: 300 } });

  expect(await image.encodeToFile({ format: 'jpeg' })).toMatchObject({ width: 4000, height: 3000 });
});

it.each([
  [
    { format: 'jpeg', quality: 0.9 },
    { format: 'jpeg', compress: 0.9 }
  ],
  [{ format: 'png' }, { format: 'png', compress: 1 }]
])('saves %j with the options %j', async (options, expectedOptions) => {
  const image = await deviceImages.decodeImage(PHOTO_URI);

  await image.encodeToFile(options);

  expect(saveImage).toHaveBeenLastCalledWith(expectedOptions);
});

it('holds no native object after release', async () => {
  const image = await deviceImages.decodeImage(PHOTO_URI);
  await image.encodeToFile({ format: 'jpeg' });

  image.release();

  expect(unreleasedObjects.size).toBe(0);
});

it('holds no native object after a failed decoding', async () => {
  await expect(deviceImages.decodeImage('file:///app/cache/notes.txt')).rejects.toThrow('load');

  expect(unreleasedObjects.size).toBe(0);
});

it('holds only the decoded bitmap after a failed encoding', async () => {
  const image = await deviceImages.decodeImage(PHOTO_URI);
  saveImage.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(image.encodeToFile({ format: 'jpeg' })).rejects.toThrow('No space');

  expect(unreleasedObjects.size).toBe(1);
});
