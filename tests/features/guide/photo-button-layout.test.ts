import { ANCHORS, layOutPhotoButtons } from '@/features/guide/photo-button-layout';
import { createMark } from '@tests/support/factories';

import { createGuide } from './guide-fixture';

const SIZE = { width: 400, height: 300 };
const LAYOUT = { container: SIZE, fitted: SIZE };
const BUTTON = { width: 48, height: 48, preferredAnchor: ANCHORS.bottomLeft };

function createPins(...centers: [number, number][]) {
  const { services, states } = createGuide({ states: 1 });

  return centers.map(([x, y], index) =>
    createMark(services, states[0].primaryPhotoId, {
      pinNumber: index + 1,
      x1: x,
      y1: y,
      x2: x + 0.034,
      y2: y
    })
  );
}

it('keeps a button at its preferred anchor when no mark is there', () => {
  const [bounds] = layOutPhotoButtons([BUTTON], createPins([0.5, 0.5]), LAYOUT);

  expect(bounds).toMatchObject({ x: 8, y: 244 });
});

it('moves a button from a pin to a free corner', () => {
  const [bounds] = layOutPhotoButtons([BUTTON], createPins([0.1, 0.9]), LAYOUT);

  expect(bounds).toMatchObject({ x: 344, y: 8 });
});

it('moves two buttons to different edges when each corner has a pin', () => {
  const pins = createPins([0.1, 0.1], [0.9, 0.1], [0.1, 0.9], [0.9, 0.9]);

  expect(layOutPhotoButtons([BUTTON, BUTTON], pins, LAYOUT)).toMatchObject([
    { x: 176, y: 8 },
    { x: 176, y: 244 }
  ]);
});

it('keeps a button beside a portrait photo whose corner has a pin', () => {
  const layout = { container: SIZE, fitted: { width: 225, height: 300 } };

  const [bounds] = layOutPhotoButtons([BUTTON], createPins([0.1, 0.9]), layout);

  expect(bounds).toMatchObject({ x: 8, y: 244 });
});
