import { range } from 'es-toolkit/math';

import { drawWirePlug } from '../electronics';
import { drawWire } from '../hardware';
import { getNoise } from '../noise';
import {
  type Context,
  createBox,
  createCircle,
  createConicGradient,
  createGradient,
  drawAt,
  drawLine,
  drawShape,
  drawText
} from '../shapes';

const POSITIVE_WIRE_COLOR = '#e5322d';
const NEGATIVE_WIRE_COLOR = '#1b1d1f';

export function drawTuningScale(context: Context): void {
  const glass = createGradient(context, 60, 56, ['#27353a', '#0e1517']);
  drawShape(context, createBox(0, 0, 268, 114, 11), { fill: glass, depth: 4 });
  for (const index of range(26)) {
    const x = index * 8.6 - 108;
    const isMajorTick = index % 5 === 0;
    drawLine(context, `M${x} 16 v${isMajorTick ? -22 : -11}`, '#f3e9cf', isMajorTick ? 2 : 1.2);
    if (isMajorTick) {
      drawText(context, String(88 + (index / 5) * 4), x, -24, { size: 17, color: '#f3e9cf' });
    }
  }
  drawText(context, 'FM', -104, 37, { size: 13, color: '#6fd9c8' });
  drawText(context, 'MHz', 100, 37, { size: 13, color: '#6fd9c8' });
  drawLine(context, 'M-43 -44 V44', '#ff7433', 4);
  drawShape(context, new Path2D('M10 -56 h74 l-60 112 h-74Z'), { fill: '#ffffff0f' });
}

function drawRibbonCable(context: Context): void {
  const fill = createGradient(context, 0, 34, ['#8a4a08', '#f7b545', '#d98a1c', '#a85f0c']);
  drawShape(context, createBox(0, 0, 72, 66), { fill, elevation: 6 });
  for (const x of range(-30, 31, 6)) {
    drawLine(context, `M${x} -32 V30`, '#6b35058c', 1.8);
  }
  drawShape(context, createBox(0, 27, 72, 13), { fill: '#2d6fd6', bevel: 1 });
}

export function drawDisplay(context: Context): void {
  drawAt(context, { x: 57, y: 90 }, drawRibbonCable);
  const frame = createGradient(context, 130, 60, ['#f1f3f4', '#a2aab0', '#dfe4e6', '#858d93']);
  drawShape(context, createBox(0, 0, 286, 132, 12), { fill: frame, elevation: 10, bevel: 2 });
  drawTuningScale(context);
}

export function drawSpeaker(context: Context): void {
  drawWire(context, 'M96 92 C130 124 146 78 180 78', POSITIVE_WIRE_COLOR);
  drawWire(context, 'M80 106 C126 152 150 90 180 90', NEGATIVE_WIRE_COLOR);
  drawAt(context, { x: 200, y: 84 }, drawWirePlug);

  const steel = createConicGradient(context, '#eef1f2', '#858d93');
  drawAt(context, { x: 0, y: 0, angleDegrees: -33.7 }, () =>
    drawShape(context, createBox(0, 0, 374, 42, 21), { fill: '#bcc3c8', elevation: 5, bevel: 2 })
  );
  drawShape(context, createCircle(0, 0, 142), { fill: steel, elevation: 12, bevel: 2 });
  drawShape(context, createCircle(0, 0, 130), { fill: '#1b1d1f', bevel: 6 });
  const cone = createConicGradient(context, '#565b60', '#24272a');
  drawShape(context, createCircle(0, 0, 108), { fill: cone, depth: 12 });
  for (const radius of range(54, 104, 12)) {
    drawLine(context, createCircle(0, 0, radius), '#00000040', 2);
    drawLine(context, createCircle(0, 0, radius + 2), '#ffffff12', 1);
  }
  const dustCap = createGradient(context, 24, 36, ['#f0b984', '#b9692f', '#62300f']);
  drawShape(context, createCircle(0, 0, 42), { fill: dustCap, elevation: 6, bevel: 6 });
}

export function drawBattery(context: Context): void {
  drawWire(context, 'M118 -8 C152 -8 138 -38 172 -38', POSITIVE_WIRE_COLOR);
  drawWire(context, 'M118 12 C162 14 144 -26 172 -26', NEGATIVE_WIRE_COLOR);
  drawAt(context, { x: 193, y: -32 }, drawWirePlug);

  const foil = createGradient(context, 30, 50, ['#f7f9fa', '#c2c8cc', '#e6eaec', '#939ba1']);
  drawShape(context, createBox(0, 0, 248, 84, 10), { fill: foil, elevation: 6, bevel: 4 });
  drawShape(context, createBox(106, 0, 38, 86, 6), { fill: '#eba415d9', bevel: 3 });
  drawShape(context, createBox(-18, 0, 186, 62, 5), { fill: '#1d3f73' });
  drawText(context, 'Li-ion 3.7 V', -48, -11, { size: 20, color: '#ffffff' });
  drawText(context, '1800 mAh   6.7 Wh', -48, 14, { size: 12, color: '#b5cdf2' });
  drawShape(context, createBox(44, 0, 46, 46, 2), { fill: '#ffffff' });
  for (const x of range(26, 63, 3)) {
    drawShape(context, createBox(x, 0, 0.7 + getNoise(x) * 1.8, 36), { fill: '#16181a' });
  }
}
