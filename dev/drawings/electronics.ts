import { range } from 'es-toolkit/math';

import { STEEL_COLORS } from './hardware';
import {
  type Context,
  createBox,
  createCircle,
  createConicGradient,
  createGradient,
  drawLine,
  drawRadialCopies,
  drawShape,
  drawText
} from './shapes';

export function drawChip(context: Context, size: number, label: string): void {
  drawRadialCopies(context, 4, () => {
    for (const x of range(8 - size / 2, size / 2 - 6, 6)) {
      drawShape(context, createBox(x, size / 2 + 3, 3, 11, 1), { fill: '#dfe4e6' });
    }
  });
  const fill = createGradient(context, size / 2, size / 2, ['#3a3e42', '#17191b']);
  drawShape(context, createBox(0, 0, size, size, 3), { fill, elevation: 3, bevel: 1 });
  drawShape(context, createCircle(9 - size / 2, 9 - size / 2, 2.5), { fill: '#0c0d0e' });
  drawText(context, label, 0, -size * 0.06, { size: size * 0.19, color: '#c3c8cb' });
  drawText(context, '2418 K', 0, size * 0.17, { size: size * 0.13, color: '#858b8f' });
}

export function drawCapacitor(context: Context): void {
  drawShape(context, createBox(0, 0, 34, 34, 5), { fill: '#1b1d1f', elevation: 2 });
  const fill = createConicGradient(context, '#f7f9fa', '#a2aab0');
  drawShape(context, createCircle(0, 0, 16), { fill, elevation: 6, bevel: 1.5 });
  drawShape(context, new Path2D('M-7 -13 A15 15 0 0 0 -7 13Z'), { fill: '#23407a' });
  drawText(context, '220', 3.5, 0, { size: 9, color: '#2b2f33' });
}

export function drawCrystal(context: Context): void {
  const fill = createGradient(context, 0, 16, STEEL_COLORS);
  drawShape(context, createBox(0, 0, 52, 22, 11), { fill, elevation: 3, bevel: 1.5 });
  drawText(context, '16.000', 0, 0, { size: 9, color: '#41464a' });
}

export function drawUsbPort(context: Context): void {
  const fill = createGradient(context, 10, 38, STEEL_COLORS);
  drawShape(context, createBox(0, 0, 44, 54, 6), { fill, elevation: 4, bevel: 1.5 });
  drawLine(context, 'M-10 -13 h8 M-10 13 h8', '#41464a', 4);
  drawLine(context, 'M-21 0 H21', '#41464a66', 1);
}

/** Draws a two-pin socket that opens to the left. */
export function drawWireSocket(context: Context): void {
  drawLine(context, 'M10 -7 h12 M10 7 h12', '#dfe4e6', 4);
  drawShape(context, createBox(0, 0, 30, 38, 3), { fill: '#efe8d6', elevation: 4, bevel: 1.5 });
  drawShape(context, createBox(-5, 0, 18, 26, 1), { fill: '#a89f88', depth: 2 });
}

export function drawWirePlug(context: Context): void {
  drawShape(context, createBox(-10, 0, 28, 26, 2), { fill: '#ffffff', elevation: 2, bevel: 1 });
  drawLine(context, 'M-15 -6 h10 M-15 6 h10', '#9aa2a8', 3);
}
