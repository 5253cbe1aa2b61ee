import type { Gadget } from '../gadget';
import { drawKnob, drawRotaryEncoder, drawScrewHead } from '../hardware';
import {
  drawController,
  drawKeypadBoard,
  drawStandoff,
  drawSwitchPlate,
  drawWoodenCase
} from './keypad-base';
import { drawKeycap, drawKeySwitch } from './keypad-keys';
import { KEYPAD_LAYOUT } from './keypad-layout';

export const KEYPAD: Gadget = {
  matColor: '#2b4a6e',
  layers: [
    [
      { positions: [{ x: 0, y: 0 }], draw: drawWoodenCase },
      { positions: KEYPAD_LAYOUT.screws, draw: drawStandoff }
    ],
    [{ positions: [{ x: 0, y: 0 }], draw: drawKeypadBoard }],
    [
      { positions: [KEYPAD_LAYOUT.controller], draw: drawController },
      { positions: [KEYPAD_LAYOUT.knob], draw: drawRotaryEncoder }
    ],
    [
      { positions: [{ x: 0, y: 0 }], draw: drawSwitchPlate },
      { positions: KEYPAD_LAYOUT.screws, draw: drawScrewHead }
    ],
    [{ positions: KEYPAD_LAYOUT.keys, draw: drawKeySwitch }],
    [
      { positions: KEYPAD_LAYOUT.keys, draw: drawKeycap },
      {
        positions: [{ ...KEYPAD_LAYOUT.knob, angleDegrees: 30 }],
        draw: context => drawKnob(context, 64)
      }
    ]
  ]
};
