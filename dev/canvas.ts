import type { Size } from '@/lib/image-size';

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`No 2D context is available for a ${width}×${height} canvas`);
  }
  return context;
}

export async function encodeCanvas(
  canvas: HTMLCanvasElement,
  mimeType: string,
  quality?: number
): Promise<Blob> {
  // Chromium runs `toBlob` only when the page is idle, which can delay each image by a second.
  const response = await fetch(canvas.toDataURL(mimeType, quality));
  return response.blob();
}
