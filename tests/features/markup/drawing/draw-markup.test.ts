import type { Markup } from '@/db/schema/state-tables';
import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import type { PhotoFrame } from '@/features/markup/geometry/photo-frame';
import { getPhotoFrame, INITIAL_VIEWPORT } from '@/features/markup/geometry/viewport';
import { fitInside } from '@/lib/image-size';
import { buildCircle, buildMark, buildPin } from '@tests/features/markup/markup-fixtures';
import { BACKGROUND_COLOR, renderPixels } from '@tests/features/markup/render-pixels';

const RED = '#e5322d';
const DARK = '#171a1a';
const WHITE = '#ffffff';
/** One unit is 10 px, and the default pin has a radius of 40 px around (500, 500). */
const SQUARE_FRAME = { x: 0, y: 0, width: 1000, height: 1000, zoom: 1 };

function renderMarks(marks: Markup[], frame: PhotoFrame = SQUARE_FRAME, partId?: string) {
  return renderPixels(SQUARE_FRAME, canvas => drawMarkup(canvas, marks, frame, partId));
}

/** Returns the colours of the 40 px square around the default pin's centre. */
function readNumberPixels(pin: Markup) {
  const readColor = renderMarks([pin]);

  return Array.from({ length: 1600 }, (_, index) =>
    readColor({ x: 480 + (index % 40), y: 480 + index / 40 })
  );
}

describe.each([
  ['portrait', 'phone', { width: 3024, height: 4032 }, { width: 390, height: 600 }],
  ['portrait', 'wide', { width: 1080, height: 1920 }, { width: 1000, height: 500 }],
  ['landscape', 'phone', { width: 4032, height: 3024 }, { width: 390, height: 600 }],
  ['landscape', 'wide', { width: 1600, height: 1067 }, { width: 1000, height: 500 }]
])('a %s photo in a %s view', (_orientation, _view, photoSize, container) => {
  const fitted = fitInside(photoSize, container);
  const frame = getPhotoFrame({ container, fitted }, INITIAL_VIEWPORT);

  function locatePoint(x: number, y: number) {
    return {
      x: container.width / 2 + (x - 0.5) * fitted.width,
      y: container.height / 2 + (y - 0.5) * fitted.height
    };
  }

  it('draws an arrow from its tail to its head and no further', () => {
    const readColor = renderMarks([buildMark({ x1: 0.2, y1: 0.1, x2: 0.8, y2: 0.7 })], frame);

    expect(readColor(locatePoint(0.2, 0.1))).toBe(RED);
    expect(readColor(locatePoint(0.8, 0.7))).toBe(RED);
    expect(readColor(locatePoint(0.18, 0.08))).toBe(BACKGROUND_COLOR);
    expect(readColor(locatePoint(0.82, 0.72))).toBe(BACKGROUND_COLOR);
  });

  it('draws a circle as the unfilled ellipse inside its box', () => {
    const readColor = renderMarks([buildCircle({ x1: 0.7, y1: 0.5, x2: 0.1, y2: 0.1 })], frame);

    expect(readColor(locatePoint(0.1, 0.3))).toBe(RED);
    expect(readColor(locatePoint(0.4, 0.5))).toBe(RED);
    expect(readColor(locatePoint(0.4, 0.3))).toBe(BACKGROUND_COLOR);
    expect(readColor(locatePoint(0.1, 0.1))).toBe(BACKGROUND_COLOR);
  });

  it('draws a pin as a round disc that reaches its rim point', () => {
    const { x, y } = locatePoint(0.3, 0.6);
    const radius = 0.1 * fitted.width;

    const readColor = renderMarks([buildPin({ x1: 0.3, y1: 0.6, x2: 0.4 })], frame);

    expect(readColor({ x: x + 0.75 * radius, y })).toBe(RED);
    expect(readColor({ x, y: y + 0.75 * radius })).toBe(RED);
    expect(readColor({ x: x + 1.15 * radius, y })).toBe(BACKGROUND_COLOR);
    expect(readColor({ x, y: y + 1.15 * radius })).toBe(BACKGROUND_COLOR);
  });
});

it('draws the arrowhead at point 2 only', () => {
  const readColor = renderMarks([buildMark()]);

  expect(readColor({ x: 705, y: 523 })).toBe(RED);
  expect(readColor({ x: 295, y: 523 })).toBe(BACKGROUND_COLOR);
});

it.each([
  ['white', DARK],
  ['blue', WHITE]
] as const)('outlines a %s line in %s', (color, expectedColor) => {
  const readColor = renderMarks([buildMark({ color })]);

  expect(readColor({ x: 400, y: 506 })).toBe(expectedColor);
});

it('keeps the width of a line when the photo is magnified', () => {
  const zoomedFrame = { x: -3500, y: -3500, width: 8000, height: 8000, zoom: 8 };

  const readColor = renderMarks([buildMark()], zoomedFrame);

  expect(readColor({ x: 400, y: 500 })).toBe(RED);
  expect(readColor({ x: 400, y: 510 })).toBe(BACKGROUND_COLOR);
});

it.each([
  ['red', WHITE],
  ['blue', WHITE],
  ['orange', DARK],
  ['yellow', DARK],
  ['green', DARK],
  ['white', DARK]
] as const)('writes the number of a %s pin in %s', (color, expectedColor) => {
  expect(readNumberPixels(buildPin({ color }))).toContain(expectedColor);
});

it('draws each pin number differently', () => {
  const pinNumbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 100];

  const images = pinNumbers.map(pinNumber => readNumberPixels(buildPin({ pinNumber })).join());

  expect(new Set(images).size).toBe(pinNumbers.length);
});

it('draws a pin above an arrow that was added later', () => {
  const readColor = renderMarks([buildPin(), buildMark({ color: 'blue', z: 1 })]);

  expect(readColor({ x: 528, y: 500 })).toBe(RED);
});

it('draws a halo only around the pins of the highlighted part', () => {
  const pins = [buildPin({ partId: 'screw' }), buildPin({ y1: 0.2, partId: 'clip' })];

  const readColor = renderMarks(pins, SQUARE_FRAME, 'screw');

  expect(readColor({ x: 562, y: 500 })).toBe(RED);
  expect(readColor({ x: 562, y: 200 })).toBe(BACKGROUND_COLOR);
});
