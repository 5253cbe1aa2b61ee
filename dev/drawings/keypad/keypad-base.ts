import { range } from 'es-toolkit/math';

import { drawCircuitBoard, drawPassiveRow, GOLD_COLOR, SILKSCREEN_COLOR } from '../circuit-board';
import { drawChip, drawUsbPort } from '../electronics';
import { drawParts } from '../gadget';
import { drawBrassInsert, drawShaft } from '../hardware';
import { getNoise } from '../noise';
import {
  type Context,
  createBox,
  createCircle,
  createGradient,
  drawAt,
  drawLine,
  drawShape,
  drawText
} from '../shapes';
import { KEYPAD_LAYOUT } from './keypad-layout';

const BOARD_COLORS = { mask: '#3b2470', trace: '#6546ad' };

export function drawWoodenCase(context: Context): void {
  const outline = createBox(0, 0, 730, 480, 52);
  const fill = createGradient(context, 200, 240, ['#a06a3e', '#7d4c28', '#94602f', '#663b1e']);
  drawShape(context, outline, { fill, elevation: 24 });

  context.save();
  context.clip(outline);
  for (const y of range(-270, 270, 5)) {
    const bend = 26 * Math.sin(y / 70) + getNoise(y) * 8;
    const color = getNoise(y + 1) > 0.35 ? '#38190833' : '#ffd9a31f';
    drawLine(context, `M-370 ${y} q190 ${bend} 370 6 t370 10`, color, 0.6 + getNoise(y + 2) * 2.4);
  }
  context.restore();

  drawShape(context, outline, { fill: 'transparent', bevel: 5 });
  drawShape(context, createBox(0, 0, 660, 410, 24), { fill: '#2a130540', depth: 18 });
}

export function drawStandoff(context: Context): void {
  const hexagon = new Path2D('M-20 0 L-10 -17 H10 L20 0 L10 17 H-10Z');
  const fill = createGradient(context, 14, 18, ['#fbe7a4', '#a87c28']);
  drawShape(context, hexagon, { fill, elevation: 9, bevel: 2 });
  drawBrassInsert(context);
}

function drawSolderPad(context: Context, x: number, y: number): void {
  drawShape(context, createCircle(x, y, 5.5), { fill: GOLD_COLOR });
  drawShape(context, createCircle(x, y, 2.6), { fill: '#1c1108' });
}

function drawSwitchFootprint(context: Context, keyIndex: number): void {
  drawShape(context, createBox(0, 0, 96, 96, 4), { fill: BOARD_COLORS.mask });
  drawLine(context, createBox(0, 0, 92, 92, 4), SILKSCREEN_COLOR, 1.6);
  drawShape(context, createCircle(0, 0, 13), { fill: '#4a2a12', depth: 5 });
  drawSolderPad(context, -26, -18);
  drawSolderPad(context, 18, -31);
  drawText(context, `SW${keyIndex + 1}`, 0, 31, { size: 13, color: SILKSCREEN_COLOR });
}

function drawHeaderPads(context: Context): void {
  for (const x of range(-70, 57, 14)) {
    drawSolderPad(context, x, -44);
    drawSolderPad(context, x, 44);
  }
}

export function drawKeypadBoard(context: Context): void {
  drawCircuitBoard(context, createBox(0, 0, 636, 386, 16), BOARD_COLORS);
  drawParts(context, [
    { positions: KEYPAD_LAYOUT.keys, draw: drawSwitchFootprint },
    { positions: KEYPAD_LAYOUT.screws, draw: drawBrassInsert },
    { positions: [KEYPAD_LAYOUT.controller], draw: drawHeaderPads },
    {
      positions: [-214, -72, 70].map(x => ({ x, y: -4 })),
      draw: (_, index) => drawPassiveRow(context, `D${index + 1}  R${index + 1}`)
    }
  ]);
}

export function drawController(context: Context): void {
  drawShape(context, createBox(0, 0, 172, 112, 7), { fill: '#14609e', elevation: 9, bevel: 1.5 });
  drawHeaderPads(context);
  drawAt(context, { x: -44, y: 0 }, () => drawChip(context, 52, 'MCU'));
  drawAt(context, { x: 16, y: 0, angleDegrees: -90 }, () => drawPassiveRow(context, 'USB'));
  drawAt(context, { x: 74, y: 0 }, drawUsbPort);
}

export function drawSwitchPlate(context: Context): void {
  const fill = createGradient(context, 300, 160, ['#dfe3e5', '#f4f6f7', '#b4bbc0', '#d5dadd']);
  drawShape(context, createBox(0, 0, 654, 404, 22), { fill, elevation: 3, bevel: 2 });
  for (const y of range(-192, 193, 2)) {
    drawLine(context, `M-318 ${y} H318`, getNoise(y) > 0.5 ? '#ffffff26' : '#0000000a', 0.8);
  }
  KEYPAD_LAYOUT.keys.forEach((position, keyIndex) =>
    drawAt(context, position, () => {
      drawSwitchFootprint(context, keyIndex);
      drawShape(context, createBox(0, 0, 96, 96, 4), { fill: '#00000026', depth: 9 });
    })
  );
  drawAt(context, KEYPAD_LAYOUT.knob, drawShaft);
  ['A', 'B', 'C'].forEach((label, index) => {
    const x = 194 + index * 34;
    drawShape(context, createCircle(x, 66, 7), { fill: '#3f9f94', depth: 2 });
    drawText(context, label, x, 92, { size: 15, color: '#555c61' });
  });
}
