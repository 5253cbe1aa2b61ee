import { range } from 'es-toolkit/math';

import { drawBrassInsert, drawShaft, STEEL_COLORS } from '../hardware';
import {
  type Context,
  createBox,
  createCircle,
  createGradient,
  drawAt,
  drawLine,
  drawRadialCopies,
  drawShape,
  drawText
} from '../shapes';
import { RADIO_LAYOUT } from './radio-layout';
import { drawTuningScale } from './radio-modules';

const { boardScrews, display, longScrews, shortScrews, speaker, speakerScrews } = RADIO_LAYOUT;
const RIB_SURFACE = { fill: '#d95f2b', elevation: 4, bevel: 1.5 };

function drawAntenna(context: Context): void {
  for (const [length, radius] of [
    [590, 4],
    [440, 6],
    [260, 8]
  ]) {
    const fill = createGradient(context, 0, radius, STEEL_COLORS);
    drawShape(context, createBox(length / 2, 0, length, radius * 2, 3), { fill, elevation: 7 });
  }
  const fill = createGradient(context, 0, 12, STEEL_COLORS);
  drawShape(context, createBox(594, 0, 22, 17, 6), { fill, elevation: 7 });
  drawShape(context, createBox(0, 10, 28, 48, 13), { fill, elevation: 5, bevel: 2 });
  drawShape(context, createCircle(0, 0, 5), { fill: '#5a6167', depth: 1 });
}

function drawScrewBoss(context: Context): void {
  drawShape(context, createCircle(0, 0, 19), { ...RIB_SURFACE, elevation: 7 });
  drawBrassInsert(context);
}

export function drawRearShell(context: Context): void {
  drawAt(context, { x: -290, y: -268, angleDegrees: -5 }, drawAntenna);
  const plastic = createGradient(context, 300, 250, ['#f5803f', '#d9531f']);
  drawShape(context, createBox(0, 0, 760, 500, 56), { fill: plastic, elevation: 24, bevel: 5 });
  drawShape(context, createBox(0, 0, 724, 464, 40), { fill: '#b9481c', depth: 16 });

  for (const x of [60, 170, 280]) {
    drawShape(context, createBox(x, 0, 6, 400, 3), RIB_SURFACE);
  }
  for (const y of [-80, 80]) {
    drawShape(context, createBox(170, y, 330, 6, 3), RIB_SURFACE);
  }
  drawShape(context, createBox(-165, 160, 270, 104, 12), RIB_SURFACE);
  drawShape(context, createBox(-165, 160, 258, 92, 8), { fill: '#ab4119', depth: 6 });
  drawText(context, '+   3.7 V   −', -165, 162, { size: 22, color: '#d95f2b' });

  drawAt(context, speaker, () => {
    drawShape(context, createCircle(0, 0, 124), RIB_SURFACE);
    drawShape(context, createCircle(0, 0, 117), { fill: '#ab4119', depth: 7 });
    for (const y of range(-72, 73, 24)) {
      const width = 2 * Math.sqrt(92 ** 2 - y ** 2);
      drawShape(context, createBox(0, y, width, 10, 5), { fill: '#15302a', depth: 3 });
    }
  });
  for (const position of [...longScrews, ...shortScrews, ...speakerScrews, ...boardScrews]) {
    drawAt(context, position, drawScrewBoss);
  }
}

function drawGrille(context: Context): void {
  const fill = createGradient(context, 110, 150, ['#d9d0bc', '#f8f3e6']);
  drawShape(context, createCircle(0, 0, 166), { fill });
  for (const ringIndex of range(10)) {
    const holeCount = Math.max(1, ringIndex * 6);
    for (const holeIndex of range(holeCount)) {
      const angle = (holeIndex / holeCount) * 2 * Math.PI;
      const x = Math.cos(angle) * ringIndex * 16.5;
      const y = Math.sin(angle) * ringIndex * 16.5;
      drawShape(context, createCircle(x + 0.6, y + 1.1, 5), { fill: '#ffffff' });
      drawShape(context, createCircle(x, y, 4.7), { fill: '#2f2a24' });
    }
  }
}

function drawKnobScale(context: Context, radius: number, label: string): void {
  drawRadialCopies(context, 24, () => drawLine(context, `M${radius} 0 h5`, '#8a8272', 1.8));
  drawText(context, label, 0, radius + 21, { size: 13, color: '#6b6455' });
  drawShaft(context);
}

export function drawFrontPanel(context: Context): void {
  const plastic = createGradient(context, 300, 240, ['#f9f4e8', '#e3dac6']);
  drawShape(context, createBox(0, 0, 728, 468, 42), { fill: plastic, elevation: 3, bevel: 4 });
  drawAt(context, { x: -168, y: -24 }, drawGrille);
  drawText(context, 'F M   P O R T A B L E', -168, 186, { size: 17, color: '#6b6455' });

  drawAt(context, display, () => {
    drawShape(context, createBox(0, 0, 286, 132, 18), { fill: '#cfc6b1', depth: 3 });
    drawTuningScale(context);
  });
  ['#e8642c', '#3d4245', '#3d4245', '#3d4245'].forEach((fill, index) => {
    const x = 68 + index * 71;
    drawShape(context, createBox(x, -14, 58, 28, 14), { fill, elevation: 4, bevel: 2 });
    drawText(context, String(index + 1), x, -13, { size: 14, color: '#fff8ea' });
  });
  drawAt(context, RADIO_LAYOUT.volumeKnob, () => drawKnobScale(context, 48, 'VOLUME'));
  drawAt(context, RADIO_LAYOUT.tuningKnob, () => drawKnobScale(context, 72, 'TUNING'));

  for (const { x, y } of [...longScrews, ...shortScrews]) {
    drawShape(context, createCircle(x, y, 16), { fill: '#d9d0bc', depth: 2.5 });
    drawShape(context, createCircle(x, y, 7), { fill: '#3b2a10', depth: 3 });
  }
}
