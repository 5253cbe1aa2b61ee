import type { Canvas, CanvasKit as CanvasKitApi, Image } from 'canvaskit-wasm';

import type { Size } from '@/lib/image-size';

declare const CanvasKit: CanvasKitApi;

/** The test environment's instance. It is much quicker to reach than React Native Skia. */
export const canvasKit = CanvasKit;

/** The caller deletes the result. */
export function drawImage({ width, height }: Size, draw: (canvas: Canvas) => void) {
  const surface = canvasKit.MakeSurface(width, height);
  if (!surface) {
    throw new Error(`Invalid image size: ${width}x${height}`);
  }
  surface.getCanvas().clear(canvasKit.WHITE);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();

  return image;
}

export function fillRectangle(canvas: Canvas, rectangle: number[], [red, green, blue]: number[]) {
  const [x, y, width, height] = rectangle;
  const paint = new canvasKit.Paint();
  paint.setColor(canvasKit.Color(red, green, blue));
  canvas.drawRect(canvasKit.XYWHRect(x, y, width, height), paint);
  paint.delete();
}

export function encodeAndDeleteImage(image: Image, format: 'jpeg' | 'png', quality = 0.9) {
  const imageFormat = format === 'jpeg' ? canvasKit.ImageFormat.JPEG : canvasKit.ImageFormat.PNG;
  const bytes = new Uint8Array(image.encodeToBytes(imageFormat, Math.round(quality * 100))!);
  image.delete();

  return bytes;
}

/** Applies the EXIF orientation. The caller deletes the result. */
export function decodeImageBytes(bytes: Uint8Array) {
  const image = canvasKit.MakeImageFromEncoded(bytes);
  if (!image) {
    throw new Error(`Cannot decode an image from ${bytes.length} bytes`);
  }

  return image;
}
