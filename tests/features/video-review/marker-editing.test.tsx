import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { getVideoSourceSummaries } from '@/features/video/video-source.repository';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { dragTimelineTo, listRowLabels, renderReview } from './render-review';

it('explains what to do and disables Extract while there is no marker', async () => {
  await renderReview();

  expect(screen.getByText('No markers yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Extract states' })).toBeDisabled();
});

it('adds a marker at the playhead that survives a relaunch', async () => {
  const { app, draftId } = await renderReview({ sharpen: false });
  await dragTimelineTo(0.5);

  await pressButton('Add marker');
  await (await app.relaunch()).openScreen('VideoReview', { draftId });

  expect(listRowLabels()).toEqual(['Marker 1, 0:30.000, Exact frame']);
});

it('says so when a new marker merges into an existing one', async () => {
  await renderReview({ markerTimesMs: [100] });

  await pressButton('Add marker');

  expect(screen.getByText('There is already a marker here')).toBeOnTheScreen();
  expect(listRowLabels()).toHaveLength(1);
});

it('moves the selected marker to the playhead and renumbers the markers', async () => {
  await renderReview({ markerTimesMs: [1000, 5000], sharpen: false });
  await pressButton(/^Marker 1/);
  await dragTimelineTo(0.5);

  await pressButton('Move here');

  expect(listRowLabels()).toEqual([
    'Marker 1, 0:05.000, Exact frame',
    'Marker 2, 0:30.000, Exact frame'
  ]);
});

it('scrolls the list to a moved marker', async () => {
  await renderReview({ markerTimesMs: [1000, 5000], sharpen: false });
  await pressButton(/^Marker 1/);
  await dragTimelineTo(0.5);
  await advanceTime(1000);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await pressButton('Move here');
  await advanceTime(200);

  expect(scrollTo).toHaveBeenCalled();
});

it('deletes a marker', async () => {
  const { listMarkerTimes } = await renderReview({ markerTimesMs: [1000, 5000] });

  await pressButton('Delete marker 1');

  expect(listMarkerTimes()).toEqual([5000]);
});

it('deletes one marker for a double tap', async () => {
  const { listMarkerTimes } = await renderReview({ markerTimesMs: [1000, 5000, 9000] });
  await pressButton('Delete marker 1');

  fireEvent.press(screen.getByRole('button', { name: 'Delete marker 1' }));
  await advanceTime(0);

  expect(listMarkerTimes()).toEqual([5000, 9000]);
});

it('restores a deleted marker with its exact-frame choice on Undo', async () => {
  await renderReview({ markerTimesMs: [1000] });
  await pressButton(/^Marker 1/);
  await pressButton('Use exact frame');
  await pressButton('Delete marker 1');

  await pressButton('Undo');

  expect(listRowLabels()).toEqual(['Marker 1, 0:01.000, Exact frame']);
});

it('hides the snackbar of a deletion when a marker is added', async () => {
  await renderReview({ markerTimesMs: [1000], sharpen: false });
  await pressButton('Delete marker 1');
  await screen.findByText('Marker deleted');

  await pressButton('Add marker');

  expect(screen.queryByText('Marker deleted')).toBeNull();
});

it('scores every marker in the background', async () => {
  await renderReview({ segments: [{ sharpTimesMs: [1066, 4868] }], markerTimesMs: [1000, 5000] });

  expect(listRowLabels()).toEqual([
    'Marker 1, 0:01.000, Sharper frame, 66 ms later',
    'Marker 2, 0:05.000, Sharper frame, 132 ms earlier'
  ]);
});

it('continues scoring after a marker whose frames cannot be decoded', async () => {
  await renderReview({
    segments: [{ durationMs: 33, undecodableTimesMs: [0] }, {}],
    markerTimesMs: [0, 5000]
  });

  expect(listRowLabels()).toEqual([
    'Marker 1, 0:00.000, Could not check this frame',
    'Marker 2, 0:05.000, Sharpest frame'
  ]);
});

it('discards the review and keeps the video', async () => {
  const { app, store, projectId } = await renderReview({ markerTimesMs: [1000] });

  await pressButton('Review options');
  await pressControl('menuitem', 'Discard review');
  await pressButton('Discard review');

  expect(getVideoSourceSummaries(store.database, projectId)).toMatchObject([{ openDraftId: null }]);
  expect(app.getRoute().name).toBe('Projects');
});

it('adds a marker while a portrait video is enlarged over the list', async () => {
  await renderReview({ segments: [{ width: 54, height: 96 }], sharpen: false });
  await pressButton('Enlarge video');

  await pressButton('Add marker');
  await pressButton('Show marker list');

  expect(listRowLabels()).toEqual(['Marker 1, 0:00.000, Exact frame']);
});

it.each([
  { sharpTimeMs: 29_700, side: 'earlier' },
  { sharpTimeMs: 30_300, side: 'later' }
])('finds a sharp frame 300 ms $side than the marked frame', async ({ sharpTimeMs, side }) => {
  await renderReview({ segments: [{ sharpTimesMs: [sharpTimeMs] }] });
  await dragTimelineTo(0.5);

  await pressButton('Add marker');

  expect(await screen.findByText(`Sharper frame, 297 ms ${side}`)).toBeOnTheScreen();
});

describe('at 200% text size', () => {
  const defaultWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('turns sharpening off from the list', async () => {
    await renderReview({ markerTimesMs: [1000] });

    await pressControl('switch', 'Sharpen frames');

    expect(listRowLabels()).toEqual(['Marker 1, 0:01.000, Exact frame']);
  });

  it('moves the selected marker', async () => {
    await renderReview({ markerTimesMs: [1000], sharpen: false });
    await pressButton(/^Marker 1/);
    await dragTimelineTo(0.5);

    await pressButton('Move here');

    expect(listRowLabels()).toEqual(['Marker 1, 0:30.000, Exact frame']);
  });
});
