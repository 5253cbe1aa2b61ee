import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fireGesture, pinchPhoto, readCanvasColor } from '@tests/features/markup/gesture-actions';
import { createStateFixture } from '@tests/features/markup/markup-fixtures';
import { createMark } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton } from '@tests/support/user-actions';

const CENTER = { x: 195, y: 260 };
const ANIMATION_TIMEOUT_MS = 600;

/** The photo has a red arrow that runs to the right from its centre. */
async function openViewer() {
  const { services, photoId } = createStateFixture();
  createMark(services, photoId);
  const app = await renderApp(services);
  await app.openScreen('PhotoViewer', { photoId });
}

async function doubleTapPhoto() {
  await fireGesture('photo-double-tap', [CENTER]);
  await advanceTime(ANIMATION_TIMEOUT_MS);
}

function expectZoom(zoom: number) {
  expect(screen.getByRole('button', { name: `Zoom, ${zoom}×` })).toBeOnTheScreen();
}

it('zooms with a pinch', async () => {
  await openViewer();

  await pinchPhoto(5, CENTER);

  expectZoom(5);
});

it('zooms in on a double tap', async () => {
  await openViewer();

  await doubleTapPhoto();

  expectZoom(3);
});

it('returns to the whole photo on a double tap', async () => {
  await openViewer();
  await pinchPhoto(5, CENTER);

  await doubleTapPhoto();

  expectZoom(1);
});

it('zooms with a button', async () => {
  await openViewer();

  await pressButton('Zoom, 1×');
  await advanceTime(ANIMATION_TIMEOUT_MS);

  expectZoom(2);
});

it('moves the marks with a pan', async () => {
  await openViewer();
  await pinchPhoto(2, CENTER);
  const event = { translationX: 0, velocityX: 0 };

  await fireGesture('photo-pan', [event, { ...event, translationY: 100 }]);

  expect(readCanvasColor({ x: 250, y: 360 })).toBe('#e5322d');
});

it('hides the markup', async () => {
  await openViewer();
  const canvas = screen.getByTestId('markup-canvas');

  await pressButton('Hide markup');

  expect(canvas).not.toBeOnTheScreen();
});

it('decodes the photo at full size and keeps it out of the cache', async () => {
  await openViewer();

  expect(screen.UNSAFE_getAllByType(Image).at(-1)?.props).toMatchObject({
    allowDownscaling: false,
    cachePolicy: 'none'
  });
});
