import { range } from 'es-toolkit/math';

import { getNoise } from './noise';
import {
  type Context,
  createBox,
  createCircle,
  drawAt,
  drawLine,
  drawShape,
  drawText
} from './shapes';

export const SILKSCREEN_COLOR = '#f4f7f2d9';
export const GOLD_COLOR = '#e3c06a';

const TRACE_CELL_SIZE = 76;

interface BoardColors {
  mask: string;
  trace: string;
}

/** Draws parallel traces that bend by 45 degrees and end in vias. */
function drawTraceGroup(context: Context, seed: number, colors: BoardColors): void {
  const length = 14 + getNoise(seed + 1) * 34;
  for (const index of range(2 + Math.floor(getNoise(seed + 2) * 4))) {
    const x = -48 - index * 3;
    const y = index * 8 - 26;
    const path = `M${x} ${y} h${length} l22 22 h${length}`;
    drawLine(context, path, colors.mask, 10);
    drawLine(context, path, colors.trace, 2.6);
    drawLine(context, createCircle(x, y, 2), GOLD_COLOR, 1.4);
    drawLine(context, createCircle(x + length * 2 + 22, y + 22, 2), GOLD_COLOR, 1.4);
  }
}

export function drawCircuitBoard(context: Context, outline: Path2D, colors: BoardColors): void {
  drawShape(context, outline, { fill: colors.mask, elevation: 6 });
  context.save();
  context.clip(outline);
  for (const x of range(-304, 305, TRACE_CELL_SIZE)) {
    for (const y of range(-190, 191, TRACE_CELL_SIZE)) {
      const seed = x * 7 + y;
      const angleDegrees = Math.floor(getNoise(seed) * 4) * 90;
      drawAt(context, { x, y, angleDegrees }, () => drawTraceGroup(context, seed, colors));
    }
  }
  drawLine(context, outline, colors.mask, 16);
  context.restore();
  drawShape(context, outline, { fill: 'transparent', bevel: 1.5 });
}

/** Draws a row of four surface-mount resistors and capacitors above `label`. */
export function drawPassiveRow(context: Context, label: string): void {
  ['#1b1d1f', '#b98f5a', '#1b1d1f', '#b98f5a'].forEach((fill, index) => {
    const x = index * 13 - 19.5;
    drawShape(context, createBox(x, 0, 8, 19, 1.5), { fill: '#dfe4e6', elevation: 1.5 });
    drawShape(context, createBox(x, 0, 8, 11), { fill });
  });
  drawText(context, label, 0, 18, { size: 9, color: SILKSCREEN_COLOR });
}
