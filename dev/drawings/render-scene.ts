import type { ImageSize } from '@/platform/services/images';

import { createCanvasContext } from '../canvas';

/** The center and width of the visible part of a scene, in drawing units. */
export interface Viewport {
  x: number;
  y: number;
  width: number;
}

export function renderScene(
  size: ImageSize,
  viewport: Viewport,
  drawSubject: (context: CanvasRenderingContext2D) => void
): HTMLCanvasElement {
  const context = createCanvasContext(size);
  context.fillStyle = '#2b5f55';
  context.fillRect(0, 0, size.width, size.height);
  context.translate(size.width / 2, size.height / 2);
  context.scale(size.width / viewport.width, size.width / viewport.width);
  context.translate(-viewport.x, -viewport.y);
  drawSubject(context);
  return context.canvas;
}
