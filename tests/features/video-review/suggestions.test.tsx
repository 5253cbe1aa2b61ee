import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '@tests/support/user-actions';
import type { VideoDraftOptions } from '@tests/support/video-factories';

import { listRowLabels, renderReview } from './render-review';

const STATE_DURATION_MS = 8000;
const HAND_HELD_SEGMENTS = [
  { durationMs: 20_000, motionIntervals: [{ startMs: 0, endMs: 20_000 }] }
];

/** Each state after the first starts with two seconds of motion. */
function createTeardownSegments(stateCount: number) {
  const changeTimesMs = Array.from(
    { length: stateCount - 1 },
    (_, index) => (index + 1) * STATE_DURATION_MS
  );

  return [
    {
      durationMs: stateCount * STATE_DURATION_MS,
      sceneChangeTimesMs: changeTimesMs,
      motionIntervals: changeTimesMs.map(startMs => ({ startMs, endMs: startMs + 2000 }))
    }
  ];
}

function getStateIndex(timeMs: number) {
  return Math.floor(timeMs / STATE_DURATION_MS);
}

async function scanVideo(options?: VideoDraftOptions) {
  const review = await renderReview({
    segments: createTeardownSegments(3),
    sharpen: false,
    ...options
  });
  await pressButton('Suggest markers');
  await advanceTime(500);

  return review;
}

async function scanUntilFirstSuggestion() {
  await renderReview({ segments: createTeardownSegments(12), sharpen: false });
  await pressButton('Suggest markers');
  while (listRowLabels().length === 0 && screen.queryByText('Looking for states')) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

it('turns one suggestion per state into markers on Accept all', async () => {
  const { listMarkerTimes } = await scanVideo();

  await pressButton('Accept all');

  expect(listMarkerTimes().map(getStateIndex)).toEqual([0, 1, 2]);
});

it('accepts one suggestion and keeps the others', async () => {
  await scanVideo();

  await pressButton(/^Accept suggestion at 0:0/);

  expect(screen.getByRole('button', { name: 'Extract 1 state' })).toBeEnabled();
  expect(screen.getByText('2 suggestions')).toBeOnTheScreen();
});

it('adds no marker for a dismissed suggestion', async () => {
  const { listMarkerTimes } = await scanVideo();

  await pressButton(/^Dismiss suggestion at 0:0/);
  await pressButton('Accept all');

  expect(listMarkerTimes().map(getStateIndex)).toEqual([1, 2]);
});

it('keeps only the user’s markers on Dismiss all', async () => {
  await scanVideo({ markerTimesMs: [13_000] });

  await pressButton('Dismiss all');

  expect(listRowLabels()).toEqual(['Marker 1, 0:13.000, Exact frame']);
});

it('suggests nothing for a state that is already marked', async () => {
  await scanVideo({ markerTimesMs: [13_000] });

  expect(screen.getByText('2 suggestions')).toBeOnTheScreen();
});

it('removes a suggestion when the user marks its state', async () => {
  await scanVideo();

  await pressButton('Add marker');

  expect(screen.getByText('2 suggestions')).toBeOnTheScreen();
});

it('keeps the suggestions after a relaunch', async () => {
  const { app, draftId } = await scanVideo();

  await (await app.relaunch()).openScreen('VideoReview', { draftId });

  expect(screen.getByText('3 suggestions')).toBeOnTheScreen();
});

it('keeps what a cancelled scan had found', async () => {
  await scanUntilFirstSuggestion();
  const foundLabels = listRowLabels();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(500);

  expect(listRowLabels()).toEqual(expect.arrayContaining(foundLabels));
  expect(screen.getByText(/^\d suggestions?$/)).toBeOnTheScreen();
});

it('returns to the empty list when a scan is cancelled before its first suggestion', async () => {
  await renderReview({ segments: HAND_HELD_SEGMENTS });
  fireEvent.press(screen.getByRole('button', { name: 'Suggest markers' }));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime(500);

  expect(screen.getByText('No markers yet')).toBeOnTheScreen();
});

it('does not restore a suggestion that is dismissed during the scan', async () => {
  await scanUntilFirstSuggestion();

  fireEvent.press(screen.getByRole('button', { name: /^Dismiss suggestion at 0:0/ }));
  await advanceTime(1000);

  expect(screen.getByText('11 suggestions')).toBeOnTheScreen();
});

it('says so when every state is already marked', async () => {
  await scanVideo({ markerTimesMs: [3000, 13_000, 21_000] });

  expect(screen.getByText('No new states found')).toBeOnTheScreen();
});

it('says so and suggests nothing when the video is hand-held', async () => {
  await scanVideo({ segments: HAND_HELD_SEGMENTS });

  expect(screen.getByText('No steady moments found')).toBeOnTheScreen();
  expect(listRowLabels()).toEqual([]);
});

it('removes the notice of an empty scan when the user adds a marker', async () => {
  await scanVideo({ segments: HAND_HELD_SEGMENTS });

  await pressButton('Add marker');

  expect(screen.queryByText('No steady moments found')).toBeNull();
});
