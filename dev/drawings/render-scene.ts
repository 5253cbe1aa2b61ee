import type { Size } from '@/lib/image-size';

import { createCanvasContext } from '../canvas';
import { drawParts, type Gadget, type GadgetPart } from './gadget';
import { type Context, createGradient } from './shapes';
import { drawCuttingMat, drawTools } from './workbench';

/** The center and width of the visible part of a scene, in drawing units. */
export interface Viewport {
  x: number;
  y: number;
  width: number;
}

interface Framing {
  size: Size;
  viewport: Viewport;
}

/** Shared by the camera and the sample photos, so that the overlay camera aligns them. */
export const GADGET_VIEWPORT: Viewport = { x: 0, y: 6, width: 920 };

const LIGHTING_COLORS = ['#fff3d624', '#fff3d600', '#00101400', '#00101440'];

/** Returns a context that shows the empty mat and is transformed to drawing units. */
function createSceneContext(matColor: string, { size, viewport }: Framing): Context {
  const context = createCanvasContext(size);
  context.translate(size.width / 2, size.height / 2);
  context.scale(size.width / viewport.width, size.width / viewport.width);
  context.translate(-viewport.x, -viewport.y);
  drawCuttingMat(context, matColor);
  drawTools(context);
  return context;
}

function copyWithLighting(scene: HTMLCanvasElement): HTMLCanvasElement {
  const { width, height } = scene;
  const context = createCanvasContext(scene);
  context.drawImage(scene, 0, 0);
  context.translate(width / 2, height / 2);
  context.fillStyle = createGradient(context, width / 2, height / 2, LIGHTING_COLORS);
  context.fillRect(-width / 2, -height / 2, width, height);
  return context.canvas;
}

export function renderParts(
  parts: GadgetPart[],
  matColor: string,
  framing: Framing
): HTMLCanvasElement {
  const context = createSceneContext(matColor, framing);
  drawParts(context, parts);
  return copyWithLighting(context.canvas);
}

/** Returns one image for each layer of `gadget`, which shows that layer on those below it. */
export function renderAssemblyStages(gadget: Gadget, framing: Framing): HTMLCanvasElement[] {
  const context = createSceneContext(gadget.matColor, framing);
  return gadget.layers.map(parts => {
    drawParts(context, parts);
    return copyWithLighting(context.canvas);
  });
}
