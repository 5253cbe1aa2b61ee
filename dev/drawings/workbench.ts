import { range } from 'es-toolkit/math';

import { STEEL_COLORS } from './hardware';
import { getNoise } from './noise';
import {
  type Context,
  createBox,
  createCircle,
  createGradient,
  drawAt,
  drawLine,
  drawShape,
  drawText
} from './shapes';

const GRID_SPACING = 40;

export function drawCuttingMat(context: Context, color: string): void {
  drawAt(context, { x: 0, y: 0, angleDegrees: -4 }, () => {
    drawShape(context, createBox(0, 0, 2000, 2000), { fill: color });

    for (const index of range(-22, 23)) {
      const offset = index * GRID_SPACING;
      const [lineColor, lineWidth] = index % 5 === 0 ? ['#eefaf252', 2] : ['#eefaf226', 1];
      drawLine(context, `M${offset} -900 V900`, lineColor, lineWidth);
      drawLine(context, `M-900 ${offset} H900`, lineColor, lineWidth);
      drawText(context, String(24 - index), -457, offset - 10, { size: 13, color: '#eefaf28c' });
    }
    drawLine(context, 'M-900 900 L900 -900', '#f5dd7a4d', 1.5);
    drawLine(context, 'M-900 -900 L900 900', '#f5dd7a4d', 1.5);
    drawLine(context, createCircle(0, 0, 520), '#f5dd7a4d', 1.5);

    for (const index of range(50)) {
      const x = getNoise(index) * 1000 - 500;
      const y = getNoise(index + 100) * 1500 - 750;
      drawLine(context, `M${x} ${y} l70 ${getNoise(index + 200) * 120 - 60}`, '#ffffff12', 1);
    }
  });
}

function drawScrewdriver(context: Context): void {
  const steel = createGradient(context, 0, 6, STEEL_COLORS);
  const rubber = createGradient(context, 0, 20, [
    '#33383c',
    '#666d73',
    '#2b2f33',
    '#1b1e20',
    '#0e1011'
  ]);
  const yellow = createGradient(context, 0, 20, [
    '#e0a521',
    '#ffe08a',
    '#efb52b',
    '#c48a12',
    '#855a08'
  ]);

  drawShape(context, new Path2D('M-250 -1 l20 -5 H0 V6 H-230 l-20 -5Z'), {
    fill: steel,
    elevation: 8
  });
  drawShape(context, new Path2D('M-90 -9 l44 -10 v38 l-44 -10Z'), { fill: yellow, elevation: 10 });
  drawShape(context, createBox(170, 0, 60, 36, 14), { fill: yellow, elevation: 10 });
  drawShape(context, createBox(55, 0, 206, 40, 7), { fill: rubber, elevation: 10 });
  for (const x of range(-30, 70, 9)) {
    drawLine(context, `M${x} -18 q3 18 0 36`, '#00000073', 2.5);
  }
}

function drawTweezers(context: Context): void {
  const fill = createGradient(context, 160, 20, ['#aab2b8', '#f4f7f8', '#9aa2a8', '#d9dee1']);
  drawShape(context, new Path2D('M-190 -7 L70 -26 L190 -13 L70 -10 L-190 7Z'), {
    fill,
    elevation: 5,
    bevel: 1
  });
  drawShape(context, new Path2D('M-190 7 L70 26 L190 13 L70 10 L-190 -7Z'), {
    fill,
    elevation: 5,
    bevel: 1
  });
  drawShape(context, createBox(-170, 0, 64, 19, 9), { fill, bevel: 1.5 });
}

export function drawTools(context: Context): void {
  drawAt(context, { x: 190, y: 352, angleDegrees: 9 }, drawScrewdriver);
  drawAt(context, { x: -150, y: -460, angleDegrees: -12 }, drawTweezers);
}

export function drawPartsTray(context: Context): void {
  const rim = createGradient(context, 200, 140, ['#f4f6f7', '#b4bbc0', '#e6eaec', '#8f979d']);
  const base = createGradient(context, 180, 120, ['#b4bcc1', '#e3e7e9', '#bcc3c8', '#d5dadd']);
  drawShape(context, createBox(0, 0, 430, 300, 48), { fill: rim, elevation: 12, bevel: 3 });
  drawShape(context, createBox(0, 0, 394, 264, 34), { fill: base, depth: 9 });
  for (const y of range(-118, 120, 2)) {
    drawLine(context, `M-176 ${y} H176`, getNoise(y) > 0.5 ? '#ffffff1c' : '#00000008', 0.7);
  }
}
