import type { GadgetPart } from '../drawings/gadget';
import { drawKnob, drawLooseScrew } from '../drawings/hardware';
import { RADIO } from '../drawings/radio/radio';
import { RADIO_LAYOUT } from '../drawings/radio/radio-layout';
import { offsetPositions } from './sample-markup';
import type { SampleProject } from './sample-project';

const {
  batterySocket,
  boardScrews,
  longScrews,
  ribbonSocket,
  shortScrews,
  speakerScrews,
  speakerSocket
} = RADIO_LAYOUT;

function createLooseScrews(length: number, xCoordinates: number[]): GadgetPart {
  return {
    positions: xCoordinates.map((x, index) => ({
      x,
      y: index * 9 - length / 2,
      angleDegrees: 100 - index * 14
    })),
    draw: context => drawLooseScrew(context, length)
  };
}

export const RADIO_TEARDOWN: SampleProject = {
  details: {
    title: 'Portable radio',
    direction: 'teardown',
    description: 'The kitchen radio, opened to swap its crackling speaker.'
  },
  gadget: RADIO,
  completedStepCount: 2,
  states: [
    {
      changeNote: 'Pulled off both knobs',
      containerLabel: 'Bag A',
      parts: [
        { name: 'Volume knob', quantity: 1 },
        { name: 'Tuning knob', quantity: 1, note: 'Pointer was at one o’clock' }
      ],
      trayParts: [
        { positions: [{ x: -84, y: 20 }], draw: context => drawKnob(context, 40) },
        { positions: [{ x: 60, y: -8, angleDegrees: 70 }], draw: context => drawKnob(context, 64) }
      ],
      marks: {
        primary: [
          { kind: 'pin', color: 'red', partName: 'Volume knob', centers: [{ x: 34, y: 84 }] },
          { kind: 'pin', color: 'blue', partName: 'Tuning knob', centers: [{ x: 316, y: 52 }] }
        ]
      }
    },
    {
      changeNote: 'Unscrewed the front panel',
      containerLabel: 'Bag B',
      parts: [
        { name: 'Long screw', quantity: 2, note: 'Top corners, 16 mm' },
        { name: 'Short screw', quantity: 2, note: 'Bottom corners, 8 mm' },
        { name: 'Front panel', quantity: 1 }
      ],
      trayParts: [createLooseScrews(96, [-110, -56]), createLooseScrews(48, [56, 110])],
      marks: {
        primary: [
          {
            kind: 'pin',
            color: 'red',
            partName: 'Long screw',
            centers: offsetPositions(longScrews, -54, 0)
          },
          {
            kind: 'pin',
            color: 'blue',
            partName: 'Short screw',
            centers: offsetPositions(shortScrews, 54, 0)
          }
        ]
      }
    },
    {
      changeNote: 'Unplugged the battery\nIts wires run under the speaker wires.',
      containerLabel: 'Bag C',
      parts: [{ name: 'Battery', quantity: 1, note: 'Label faces up, red wire on top' }],
      detailViewports: { detail1: { x: -30, y: 120, width: 340 } },
      marks: {
        primary: [
          { kind: 'pin', color: 'blue', partName: 'Battery', centers: [{ x: -280, y: 112 }] },
          { kind: 'circle', color: 'yellow', centers: [batterySocket], radius: 50 }
        ],
        detail1: [
          { kind: 'arrow', color: 'yellow', tail: { x: -70, y: 70 }, head: { x: 0, y: 114 } }
        ]
      }
    },
    {
      changeNote: 'Lifted out the speaker',
      containerLabel: 'Bag D',
      parts: [
        { name: 'Short screw', quantity: 2 },
        { name: 'Speaker', quantity: 1, note: 'Plugs into the upper socket' }
      ],
      marks: {
        primary: [
          {
            kind: 'pin',
            color: 'blue',
            partName: 'Short screw',
            centers: offsetPositions(speakerScrews, -14, -52)
          },
          { kind: 'circle', color: 'yellow', centers: [speakerSocket], radius: 50 }
        ]
      }
    },
    {
      changeNote: 'Released the display ribbon',
      containerLabel: 'Bag E',
      parts: [
        { name: 'Display', quantity: 1 },
        { name: 'Ribbon cable', quantity: 1, note: 'Blue tab faces up' }
      ],
      detailViewports: {
        detail1: { ...ribbonSocket, width: 260 },
        detail2: { x: 160, y: -120, width: 400 }
      },
      marks: {
        primary: [
          { kind: 'circle', color: 'yellow', centers: [{ x: 232, y: -6 }], radius: 66 },
          { kind: 'pin', color: 'red', partName: 'Display', centers: [{ x: 40, y: -50 }] },
          { kind: 'pin', color: 'blue', partName: 'Ribbon cable', centers: [{ x: 298, y: 58 }] },
          { kind: 'arrow', color: 'white', tail: { x: 40, y: 180 }, head: { x: 176, y: 48 } }
        ],
        detail1: [
          { kind: 'arrow', color: 'yellow', tail: { x: 150, y: 84 }, head: { x: 204, y: 28 } }
        ]
      }
    },
    {
      changeNote: 'Took out the main board',
      containerLabel: 'Bag F',
      parts: [
        { name: 'Board screw', quantity: 3, note: '6 mm' },
        { name: 'Main board', quantity: 1, note: 'Charging port goes in first' }
      ],
      trayParts: [createLooseScrews(36, [-64, 0, 64])],
      marks: {
        primary: [
          {
            kind: 'pin',
            color: 'yellow',
            partName: 'Board screw',
            centers: offsetPositions(boardScrews, 0, -52)
          }
        ]
      }
    },
    { changeNote: 'Empty case, aerial left on', parts: [] }
  ]
};
