import { clamp } from 'es-toolkit/math';

import {
  HEIGHT,
  PIXEL_COUNT,
  WIDTH,
  type RgbImage
} from '@/features/marker-detection/image-comparison/analysis-image';

const CELL_SIZE_PX = 5;
const COLUMN_COUNT = Math.ceil(WIDTH / CELL_SIZE_PX);
const ROW_COUNT = Math.ceil(HEIGHT / CELL_SIZE_PX);
/** In cells. The window is wider than a part and narrower than a soft shadow. */
const MEDIAN_RADIUS = 2;
/** A region that differs from the overall gain by a higher factor has changed its content. */
const MAX_SHADOW_FACTOR = 1.4;

const CELL_INDEX_BY_PIXEL = Array.from({ length: PIXEL_COUNT }, (_, index) => {
  const row = Math.floor(index / WIDTH / CELL_SIZE_PX);
  return row * COLUMN_COUNT + Math.floor((index % WIDTH) / CELL_SIZE_PX);
});

function sumCells(plane: Uint8Array): number[] {
  // One level per pixel keeps the ratio of two black cells finite.
  const sums = new Array<number>(COLUMN_COUNT * ROW_COUNT).fill(CELL_SIZE_PX ** 2);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    sums[CELL_INDEX_BY_PIXEL[index]] += plane[index];
  }
  return sums;
}

function calculateMedian(values: number[]): number {
  return new Float32Array(values).sort()[values.length >> 1];
}

function calculateLocalMedian(cells: number[], cellIndex: number): number {
  const row = Math.floor(cellIndex / COLUMN_COUNT);
  const column = cellIndex % COLUMN_COUNT;
  const lastRow = Math.min(row + MEDIAN_RADIUS, ROW_COUNT - 1);
  const lastColumn = Math.min(column + MEDIAN_RADIUS, COLUMN_COUNT - 1);
  const values: number[] = [];
  for (let y = Math.max(row - MEDIAN_RADIUS, 0); y <= lastRow; y++) {
    for (let x = Math.max(column - MEDIAN_RADIUS, 0); x <= lastColumn; x++) {
      values.push(cells[y * COLUMN_COUNT + x]);
    }
  }
  return calculateMedian(values);
}

function brightenImage(image: RgbImage, cellGains: number[]): RgbImage {
  const [red, green, blue] = [image.red.slice(), image.green.slice(), image.blue.slice()];
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const gain = cellGains[CELL_INDEX_BY_PIXEL[index]];
    if (gain <= 1) continue;
    red[index] = Math.min(red[index] * gain, 255);
    green[index] = Math.min(green[index] * gain, 255);
    blue[index] = Math.min(blue[index] * gain, 255);
  }
  return { red, green, blue };
}

/**
 * Removes exposure changes and soft shadows. In each region the darker image is brightened, so
 * that highlights which are clipped in one image are clipped in both.
 */
export function equalizeLighting(before: RgbImage, after: RgbImage): [RgbImage, RgbImage] {
  const beforeSums = sumCells(before.green);
  const ratios = sumCells(after.green).map((sum, cellIndex) => sum / beforeSums[cellIndex]);
  const overallGain = calculateMedian(ratios);
  const [minGain, maxGain] = [overallGain / MAX_SHADOW_FACTOR, overallGain * MAX_SHADOW_FACTOR];
  const gains = ratios.map((_, cellIndex) =>
    clamp(calculateLocalMedian(ratios, cellIndex), minGain, maxGain)
  );
  const inverseGains = gains.map(gain => 1 / gain);
  return [brightenImage(before, gains), brightenImage(after, inverseGains)];
}
