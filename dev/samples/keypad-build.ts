import { KEYPAD } from '../drawings/keypad/keypad';
import { drawKeySwitch } from '../drawings/keypad/keypad-keys';
import { KEYPAD_LAYOUT } from '../drawings/keypad/keypad-layout';
import { offsetPositions } from './sample-markup';
import type { SampleProject } from './sample-project';

const SCREW_PIN_CENTERS = offsetPositions(KEYPAD_LAYOUT.screws, 0, -56);

export const KEYPAD_BUILD: SampleProject = {
  details: {
    title: 'Six-key keypad',
    direction: 'build',
    description: 'Walnut media keypad. One for the desk, two more as presents.'
  },
  gadget: KEYPAD,
  completedStepCount: 0,
  states: [
    {
      changeNote: 'Screwed the standoffs into the case',
      parts: [
        { name: 'Walnut case', quantity: 1 },
        { name: 'Brass standoff', quantity: 4, note: 'Finger tight' }
      ],
      marks: {
        primary: [
          { kind: 'pin', color: 'blue', partName: 'Brass standoff', centers: SCREW_PIN_CENTERS }
        ]
      }
    },
    {
      changeNote: 'Laid in the circuit board',
      parts: [{ name: 'Circuit board', quantity: 1, note: 'SW1 at the top left' }],
      marks: {
        primary: [{ kind: 'circle', color: 'yellow', centers: [KEYPAD_LAYOUT.keys[0]], radius: 80 }]
      }
    },
    {
      changeNote: 'Soldered the controller and encoder',
      containerLabel: 'Drawer 2',
      parts: [
        { name: 'Controller', quantity: 1, note: 'USB port faces right' },
        { name: 'Rotary encoder', quantity: 1 }
      ],
      detailViewports: { detail1: { ...KEYPAD_LAYOUT.controller, width: 300 } },
      marks: {
        primary: [
          { kind: 'pin', color: 'orange', partName: 'Controller', centers: [{ x: 140, y: 160 }] },
          {
            kind: 'pin',
            color: 'green',
            partName: 'Rotary encoder',
            centers: [{ x: 176, y: -126 }]
          }
        ]
      }
    },
    {
      changeNote: 'Screwed down the plate',
      parts: [
        { name: 'Aluminium plate', quantity: 1 },
        { name: 'M3 screw', quantity: 4 }
      ],
      marks: {
        primary: [{ kind: 'pin', color: 'red', partName: 'M3 screw', centers: SCREW_PIN_CENTERS }]
      }
    },
    {
      changeNote: 'Pressed in the switches',
      containerLabel: 'Drawer 5',
      parts: [{ name: 'Key switch', quantity: 6, note: 'Light slot towards the front' }],
      trayParts: [
        {
          positions: [-60, 60].flatMap(y =>
            [-124, 0, 124].map(x => ({ x, y, angleDegrees: (x - y) / 30 }))
          ),
          draw: drawKeySwitch
        }
      ]
    },
    {
      changeNote: 'Fitted the keycaps and knob',
      parts: [
        { name: 'Keycap', quantity: 6 },
        { name: 'Knob', quantity: 1 }
      ]
    }
  ]
};
