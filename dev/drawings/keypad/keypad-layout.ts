/** Positions relative to the center of the keypad. */
export const KEYPAD_LAYOUT = {
  controller: { x: 222, y: 84 },
  keys: [-76, 76].flatMap(y => [-214, -72, 70].map(x => ({ x, y }))),
  knob: { x: 228, y: -72 },
  screws: [-172, 172].flatMap(y => [-296, 296].map(x => ({ x, y })))
};
