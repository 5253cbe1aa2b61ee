import {
  centerViewport,
  getPhotoFrame,
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport
} from '@/features/markup/geometry/viewport';

const LAYOUT = { container: { width: 400, height: 600 }, fitted: { width: 400, height: 300 } };
/** Without zoom, this point is 25% across and 40% down the photo. */
const POINT = { x: 100, y: 270 };

it('keeps the focal point stationary while zooming', () => {
  const frame = getPhotoFrame(LAYOUT, zoomViewport(INITIAL_VIEWPORT, 4, POINT, LAYOUT));

  expect({ x: frame.x + 0.25 * frame.width, y: frame.y + 0.4 * frame.height }).toEqual(POINT);
});

it.each([
  [0.2, 1],
  [50, 8]
])('limits a zoom of %s to %s', (requestedZoom, expectedZoom) => {
  expect(zoomViewport(INITIAL_VIEWPORT, requestedZoom, POINT, LAYOUT).zoom).toBe(expectedZoom);
});

it('stops a pan at the edge of the photo', () => {
  const viewport = panViewport({ zoom: 4, x: 0, y: 0 }, { x: 9000, y: 9000 }, LAYOUT);

  expect(getPhotoFrame(LAYOUT, viewport)).toMatchObject({ x: 0, y: 0 });
});

it('moves a point to the centre of the container', () => {
  const frame = getPhotoFrame(LAYOUT, centerViewport(INITIAL_VIEWPORT, 4, POINT, LAYOUT));

  expect([frame.x + 0.25 * frame.width, frame.y + 0.4 * frame.height]).toEqual([200, 300]);
});
