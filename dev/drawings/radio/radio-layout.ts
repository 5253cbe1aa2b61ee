/** Positions relative to the center of the radio. */
export const RADIO_LAYOUT = {
  battery: { x: -165, y: 160 },
  batterySocket: { x: 28, y: 128 },
  board: { x: 175, y: 0 },
  boardScrews: [
    { x: 28, y: -196 },
    { x: 324, y: 18 },
    { x: 28, y: 194 }
  ],
  display: { x: 175, y: -112 },
  longScrews: [
    { x: -328, y: -198 },
    { x: 328, y: -198 }
  ],
  ribbonSocket: { x: 232, y: 14 },
  shortScrews: [
    { x: -328, y: 198 },
    { x: 328, y: 198 }
  ],
  speaker: { x: -172, y: -60 },
  speakerScrews: [
    { x: -310, y: 32 },
    { x: -34, y: -152 }
  ],
  speakerSocket: { x: 28, y: 24 },
  tuningKnob: { x: 238, y: 102 },
  volumeKnob: { x: 92, y: 126 }
};
