import type { RgbaImage } from '@/features/video/frame-analysis/luma';

type Color = [red: number, green: number, blue: number];

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
  color: Color;
}

export interface Scene {
  /** Earlier objects cover later ones. */
  objects?: Rectangle[];
  gain?: number;
  /** The horizontal center of a soft shadow. */
  shadowX?: number;
  cameraOffset?: { x: number; y: number };
  blurRadius?: number;
  isPortrait?: boolean;
}

const LONG_EDGE_PX = 160;
const SHORT_EDGE_PX = 90;

export const COVER: Rectangle = { x: 30, y: 20, width: 30, height: 22, color: [30, 40, 50] };
export const SCREW: Rectangle = { x: 100, y: 30, width: 8, height: 8, color: [240, 240, 240] };
export const BORDER_PART: Rectangle = { x: 0, y: 50, width: 18, height: 20, color: [20, 90, 20] };
export const HAND: Rectangle = { x: 70, y: 40, width: 24, height: 60, color: [220, 160, 130] };

function getMatLevel(x: number, y: number) {
  return 130 + 30 * Math.sin(x / 3 + 2 * Math.sin(y / 7)) + 25 * Math.sin(y / 2.5 + x / 11);
}

function getSceneColor(objects: Rectangle[], x: number, y: number): Color {
  const object = objects.find(
    ({ x: left, y: top, width, height }) =>
      x >= left && x < left + width && y >= top && y < top + height
  );
  const level = getMatLevel(x, y);
  return object?.color ?? [level, level, level];
}

/** Draws `scene` on a patterned mat, with sensor noise that `noiseSeed` determines. */
export function drawScene(scene: Scene, noiseSeed = 0): RgbaImage {
  const { objects = [], gain = 1, shadowX = Infinity, cameraOffset = { x: 0, y: 0 } } = scene;
  const { blurRadius = 0, isPortrait = false } = scene;
  const [width, height] = isPortrait
    ? [SHORT_EDGE_PX, LONG_EDGE_PX]
    : [LONG_EDGE_PX, SHORT_EDGE_PX];
  const blurOffsets = blurRadius > 0 ? [-blurRadius, 0, blurRadius] : [0];
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  let randomState = noiseSeed + 1;

  for (let x = 0; x < LONG_EDGE_PX; x++) {
    const localGain = gain * (1 - 0.25 * Math.exp(-(((x - shadowX) / 50) ** 2)));
    for (let y = 0; y < SHORT_EDGE_PX; y++) {
      const colors = blurOffsets.flatMap(offsetX =>
        blurOffsets.map(offsetY =>
          getSceneColor(objects, x + cameraOffset.x + offsetX, y + cameraOffset.y + offsetY)
        )
      );
      const pixelIndex = isPortrait ? x * width + y : y * width + x;
      for (let channel = 0; channel < 3; channel++) {
        randomState = (randomState * 48_271) % 2_147_483_647;
        const level = colors.reduce((sum, color) => sum + color[channel], 0) / colors.length;
        pixels[pixelIndex * 4 + channel] = level * localGain + (randomState % 7) - 3;
      }
    }
  }
  return { width, height, rgba: new Uint8Array(pixels.buffer) };
}

export function repeatScene(scene: Scene, frameCount = 3): Scene[] {
  return Array.from({ length: frameCount }, () => scene);
}

/** A hand that moves across `objects`. */
export function createReachScenes(objects: Rectangle[], frameCount = 2): Scene[] {
  return Array.from({ length: frameCount }, (_, index) => ({
    objects: [{ ...HAND, x: 20 + (index % 4) * 30 }, ...objects]
  }));
}

export function createHandHeldScenes(frameCount: number, amplitudePx = 5): Scene[] {
  return Array.from({ length: frameCount }, (_, index) => ({
    objects: [COVER],
    cameraOffset: { x: amplitudePx * Math.sin(index * 2), y: amplitudePx * Math.cos(index * 2) }
  }));
}
