import { range } from 'es-toolkit/math';

import { drawCircuitBoard, drawPassiveRow, GOLD_COLOR, SILKSCREEN_COLOR } from '../circuit-board';
import { drawCapacitor, drawChip, drawCrystal, drawUsbPort, drawWireSocket } from '../electronics';
import { drawParts, type GadgetPart } from '../gadget';
import { drawBrassInsert, drawRotaryEncoder } from '../hardware';
import {
  type Context,
  createBox,
  createGradient,
  drawAt,
  drawLine,
  drawShape,
  drawText
} from '../shapes';
import { RADIO_LAYOUT } from './radio-layout';

const BOARD_OUTLINE =
  'M-162 -220 H116 v20 q0 38 38 38 h22 V162 h-22 q-38 0 -38 38 v20 H-162 q-10 0 -10 -10 V-210 q0 -10 10 -10Z';

function drawRibbonSocket(context: Context): void {
  for (const x of range(-33, 34, 6)) {
    drawLine(context, `M${x} 8 v11`, GOLD_COLOR, 2.6);
  }
  drawShape(context, createBox(0, 0, 88, 24, 3), { fill: '#efe8d6', elevation: 3, bevel: 1 });
  drawShape(context, createBox(0, 4, 80, 10, 2), { fill: '#2b2420', bevel: 1 });
}

function drawCoil(context: Context): void {
  const ferrite = createGradient(context, 0, 13, ['#3a3e42', '#6c7379', '#26292c', '#111314']);
  const copper = createGradient(context, 0, 17, ['#b3602b', '#ffcf9e', '#c9702f', '#62300f']);
  drawShape(context, createBox(0, 0, 124, 26, 4), { fill: ferrite, elevation: 6 });
  for (const x of range(-38, 39, 4)) {
    drawShape(context, createBox(x, 0, 3.5, 33, 2), { fill: copper });
  }
}

const COMPONENTS: GadgetPart[] = [
  {
    positions: [
      { x: 110, y: -192 },
      { x: 190, y: -192 },
      { x: 300, y: -84 },
      { x: 52, y: -36 },
      { x: 166, y: 60 },
      { x: 232, y: 176 }
    ],
    draw: (context, index) => drawPassiveRow(context, `R${index + 11}  C${index + 4}`)
  },
  { positions: [{ x: 116, y: -108 }], draw: context => drawChip(context, 88, 'FM4730') },
  { positions: [{ x: 112, y: 10 }], draw: context => drawChip(context, 52, 'PA28') },
  { positions: [{ x: 262, y: -134 }], draw: drawCoil },
  { positions: [{ x: 218, y: -80 }], draw: drawCrystal },
  {
    positions: [
      { x: 164, y: 118 },
      { x: 164, y: 160 },
      { x: 46, y: 76 }
    ],
    draw: drawCapacitor
  },
  { positions: [{ x: 336, y: 104 }], draw: drawUsbPort },
  { positions: [RADIO_LAYOUT.ribbonSocket], draw: drawRibbonSocket },
  { positions: [RADIO_LAYOUT.speakerSocket, RADIO_LAYOUT.batterySocket], draw: drawWireSocket },
  { positions: [RADIO_LAYOUT.volumeKnob, RADIO_LAYOUT.tuningKnob], draw: drawRotaryEncoder },
  { positions: RADIO_LAYOUT.boardScrews, draw: drawBrassInsert }
];

export function drawMainBoard(context: Context): void {
  drawCircuitBoard(context, new Path2D(BOARD_OUTLINE), { mask: '#12633c', trace: '#2f9660' });
  drawText(context, 'MAIN  REV C', -66, 202, { size: 13, color: SILKSCREEN_COLOR });
  // Component positions are relative to the radio, because other parts connect to them.
  drawAt(context, { x: -RADIO_LAYOUT.board.x, y: 0 }, () => drawParts(context, COMPONENTS));
}
