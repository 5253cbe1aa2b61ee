import { type Context, createBox, createGradient, drawLine, drawShape } from '../shapes';

const CREAM = { light: '#fbf6ea', dark: '#d6ccb4', legend: '#4a453b' };
const TEAL = { light: '#3dbdb0', dark: '#178075', legend: '#ffffff' };
const YELLOW = { light: '#ffd562', dark: '#dba021', legend: '#4a3510' };
const CORAL = { light: '#ff8a66', dark: '#d4502c', legend: '#ffffff' };

const KEYCAPS = [
  { colors: CREAM, legendPath: 'M-12 -12 V12 M12 -12 L-5 0 L12 12Z' },
  { colors: CORAL, legendPath: 'M-9 -14 L14 0 L-9 14Z' },
  { colors: CREAM, legendPath: 'M12 -12 V12 M-12 -12 L5 0 L-12 12Z' },
  { colors: TEAL, legendPath: 'M-6 -15 l-8 8 l8 8 M-14 -7 H4 a10 10 0 0 1 0 20 H-4' },
  { colors: CREAM, legendPath: 'M-5 -5 h19 v19 h-19Z M-14 5 V-14 H5' },
  { colors: YELLOW, legendPath: 'M-14 1 l9 9 L14 -10' }
];

export function drawKeySwitch(context: Context): void {
  drawShape(context, createBox(0, 0, 106, 106, 8), { fill: '#222528', elevation: 7, bevel: 2 });
  const housing = createGradient(context, 30, 44, ['#6c7379', '#33383c']);
  drawShape(context, createBox(0, 0, 84, 88, 12), { fill: housing, elevation: 4, bevel: 4 });
  drawShape(context, createBox(0, 32, 34, 10, 4), { fill: '#16181a', depth: 2 });
  drawShape(context, createBox(0, -4, 52, 40, 5), { fill: '#d6452b', depth: 3 });
  const stem = new Path2D('M-4 -18 h8 v10 h10 v8 h-10 v10 h-8 v-10 h-10 v-8 h10Z');
  drawShape(context, stem, { fill: '#ff7050', elevation: 4, bevel: 1 });
}

export function drawKeycap(context: Context, keyIndex: number): void {
  const { colors, legendPath } = KEYCAPS[keyIndex];
  const sides = createGradient(context, 30, 56, [colors.light, colors.dark]);
  const dish = createGradient(context, 90, 60, [colors.dark, colors.light, colors.light]);
  drawShape(context, createBox(0, 0, 132, 138, 16), { fill: sides, elevation: 14, bevel: 5 });
  drawShape(context, createBox(0, -3, 98, 102, 20), { fill: dish, bevel: 1.2 });
  drawLine(context, legendPath, colors.legend, 4.5);
}
