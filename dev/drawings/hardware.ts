import { range } from 'es-toolkit/math';

import {
  type Context,
  createBox,
  createCircle,
  createConicGradient,
  createGradient,
  drawAt,
  drawLine,
  drawRadialCopies,
  drawShape,
  setShadow
} from './shapes';

export const STEEL_COLORS = ['#8d959b', '#ffffff', '#c2c8cc', '#7b8389', '#4d5459'];

/** `copyIndex` turns each head to a different angle. */
export function drawScrewHead(context: Context, copyIndex: number): void {
  const fill = createConicGradient(context, '#f3f5f6', '#858d93');
  drawShape(context, createCircle(0, 0, 13), { fill, elevation: 2, bevel: 1.5 });
  drawAt(context, { x: 0, y: 0, angleDegrees: 15 + copyIndex * 37 }, () => {
    drawLine(context, 'M-6.5 0 H6.5 M0 -6.5 V6.5', '#2b2f33', 3);
    drawShape(context, new Path2D('M-5 0 L0 -5 L5 0 L0 5Z'), { fill: '#16181a' });
  });
}

/** Draws a screw that lies on its side. */
export function drawLooseScrew(context: Context, length: number): void {
  const shank = new Path2D(`M0 -6 H${length - 5} l5 3 v6 l-5 3 H0Z`);
  drawShape(context, shank, { fill: createGradient(context, 0, 6, STEEL_COLORS), elevation: 4 });
  for (const x of range(5, length - 6, 4)) {
    drawLine(context, `M${x} -6.5 l2 13`, '#2b2f33b3', 1.3);
  }
  const head = new Path2D('M0 -13 h-4 q-7 3 -7 13 t7 13 h4Z');
  drawShape(context, head, { fill: createGradient(context, 0, 13, STEEL_COLORS), elevation: 4 });
}

export function drawBrassInsert(context: Context): void {
  const fill = createConicGradient(context, '#fbe7a4', '#a87c28');
  drawShape(context, createCircle(0, 0, 11), { fill });
  drawShape(context, createCircle(0, 0, 6), { fill: '#3b2a10', depth: 3 });
}

export function drawKnob(context: Context, radius: number): void {
  const rim = createGradient(context, radius * 0.6, radius, ['#e9ecee', '#6a7177']);
  const face = createConicGradient(context, '#fbfcfc', '#939ba1');
  drawShape(context, createCircle(0, 0, radius), { fill: rim, elevation: 12 });
  drawRadialCopies(context, radius, () =>
    drawLine(context, `M${radius - 7} 0 h6`, '#22262980', 1.8)
  );
  drawShape(context, createCircle(0, 0, radius - 7), { fill: face, bevel: 2 });
  for (const grooveRadius of range(3, radius - 9, 3)) {
    drawLine(context, createCircle(0, 0, grooveRadius), '#0000000f', 0.8);
  }
  drawLine(context, `M0 ${16 - radius} v${radius * 0.28}`, '#e2572b', 5);
}

export function drawRotaryEncoder(context: Context): void {
  const fill = createGradient(context, 28, 28, ['#eef1f2', '#a2aab0', '#c9cfd3', '#7b8389']);
  for (const x of [-16, 0, 16]) {
    drawShape(context, createBox(x, 0, 7, 76, 3), { fill: '#cfd5d8', elevation: 1 });
  }
  drawShape(context, createBox(0, 0, 58, 58, 6), { fill, elevation: 5, bevel: 1.5 });
  drawRadialCopies(context, 4, () =>
    drawShape(context, createCircle(21, 21, 3), { fill: '#555c61' })
  );
  drawShaft(context);
}

export function drawShaft(context: Context): void {
  drawShape(context, createCircle(0, 0, 20), { fill: '#41464a', depth: 4 });
  const fill = createConicGradient(context, '#fbe7a4', '#a87c28');
  drawShape(context, createCircle(0, 0, 13), { fill, elevation: 8, bevel: 1.5 });
  drawLine(context, 'M-10 -4 L10 4', '#4a3510', 3);
}

export function drawWire(context: Context, path: string, color: string): void {
  context.save();
  setShadow(context, '#00000080', 4);
  drawLine(context, path, color, 6);
  context.restore();
  drawAt(context, { x: -0.7, y: -1.2 }, () => drawLine(context, path, '#ffffff59', 1.4));
}
