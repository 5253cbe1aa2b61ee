import type { Gadget } from '../gadget';
import { drawKnob, drawScrewHead } from '../hardware';
import { drawMainBoard } from './radio-board';
import { drawFrontPanel, drawRearShell } from './radio-case';
import { RADIO_LAYOUT } from './radio-layout';
import { drawBattery, drawDisplay, drawSpeaker } from './radio-modules';

export const RADIO: Gadget = {
  matColor: '#1f5f55',
  layers: [
    [{ positions: [{ x: 0, y: 0 }], draw: drawRearShell }],
    [
      { positions: [RADIO_LAYOUT.board], draw: drawMainBoard },
      { positions: RADIO_LAYOUT.boardScrews, draw: drawScrewHead }
    ],
    [{ positions: [RADIO_LAYOUT.display], draw: drawDisplay }],
    [
      { positions: [RADIO_LAYOUT.speaker], draw: drawSpeaker },
      { positions: RADIO_LAYOUT.speakerScrews, draw: drawScrewHead }
    ],
    [{ positions: [RADIO_LAYOUT.battery], draw: drawBattery }],
    [
      { positions: [{ x: 0, y: 0 }], draw: drawFrontPanel },
      { positions: [...RADIO_LAYOUT.longScrews, ...RADIO_LAYOUT.shortScrews], draw: drawScrewHead }
    ],
    [
      {
        positions: [{ ...RADIO_LAYOUT.volumeKnob, angleDegrees: -50 }],
        draw: context => drawKnob(context, 40)
      },
      {
        positions: [{ ...RADIO_LAYOUT.tuningKnob, angleDegrees: 35 }],
        draw: context => drawKnob(context, 64)
      }
    ]
  ]
};
