import {
  canvasKit,
  decodeImageBytes,
  drawImage,
  encodeAndDeleteImage,
  fillRectangle
} from './canvas-kit';

const CORNERS = [
  { name: 'red', x: 0, y: 0, color: [255, 0, 0] },
  { name: 'green', x: 1, y: 0, color: [0, 255, 0] },
  { name: 'blue', x: 0, y: 1, color: [0, 0, 255] },
  { name: 'white', x: 1, y: 1, color: [255, 255, 255] }
];

/** The top-left, top-right, bottom-left and bottom-right colours of an upright test image. */
export const UPRIGHT_CORNER_COLORS = CORNERS.map(corner => corner.name);

/** Per EXIF orientation, the affine transform from the upright to the stored unit square. */
const STORAGE_TRANSFORMS: Record<number, number[]> = {
  1: [1, 0, 0, 0, 1, 0],
  2: [-1, 0, 1, 0, 1, 0],
  3: [-1, 0, 1, 0, -1, 1],
  4: [1, 0, 0, 0, -1, 1],
  5: [0, 1, 0, 1, 0, 0],
  6: [0, 1, 0, -1, 0, 1],
  7: [0, -1, 1, -1, 0, 1],
  8: [0, -1, 1, 1, 0, 0]
};

export interface TestImageOptions {
  /** The size after `exifOrientation` is applied. Defaults to 48x64. */
  width?: number;
  height?: number;
  /** From 1 to 8. The pixels are stored so that applying it makes the image upright. */
  exifOrientation?: number;
  /** Sets the colour of the centre, so that different seeds give different checksums. */
  seed?: number;
}

function drawTestImage(options: TestImageOptions) {
  const { width = 48, height = 64, exifOrientation = 1, seed = 0 } = options;
  const size = exifOrientation < 5 ? { width, height } : { width: height, height: width };

  return drawImage(size, canvas => {
    canvas.scale(size.width, size.height);
    canvas.concat([...STORAGE_TRANSFORMS[exifOrientation], 0, 0, 1]);
    CORNERS.forEach(({ x, y, color }) => fillRectangle(canvas, [x / 2, y / 2, 0.5, 0.5], color));
    const seedColor = [(seed * 37) % 256, (seed * 101) % 251, (seed * 59) % 241];
    fillRectangle(canvas, [0.35, 0.35, 0.3, 0.3], seedColor);
  });
}

function createExifSegment(orientation: number) {
  const app1Header = 'ffe10022' + '457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directory = `0001011200030000000100${String(orientation).padStart(2, '0')}000000000000`;

  return Buffer.from(app1Header + tiffHeader + directory, 'hex');
}

export function createTestJpeg(options: TestImageOptions = {}) {
  const jpeg = encodeAndDeleteImage(drawTestImage(options), 'jpeg');
  if (options.exifOrientation === undefined) {
    return jpeg;
  }
  const segment = createExifSegment(options.exifOrientation);

  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]));
}

export function createTestPng(options: Omit<TestImageOptions, 'exifOrientation'> = {}) {
  return encodeAndDeleteImage(drawTestImage(options), 'png');
}

/** Describes an encoded test image as a viewer shows it. */
export function inspectImage(bytes: Uint8Array) {
  const image = decodeImageBytes(bytes);
  const width = image.width();
  const height = image.height();
  const cornerColors = CORNERS.map(({ x, y }) => {
    const pixel = image.readPixels(x * (width - 1), y * (height - 1), {
      width: 1,
      height: 1,
      colorType: canvasKit.ColorType.RGBA_8888,
      alphaType: canvasKit.AlphaType.Unpremul,
      colorSpace: canvasKit.ColorSpace.SRGB
    })!;

    return CORNERS.find(({ color }) =>
      color.every((value, channel) => Math.abs(value - pixel[channel]) < 64)
    )?.name;
  });
  image.delete();

  return { width, height, cornerColors, hasExif: Buffer.from(bytes).includes('Exif\0\0') };
}
