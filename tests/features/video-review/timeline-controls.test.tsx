import { fireEvent, screen } from '@testing-library/react-native';

import * as reviewLayout from '@/features/video-review/hooks/use-review-layout';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { dragTimelineTo, fireTimelineGesture, renderReview } from './render-review';

const ONE_HOUR = [{ durationMs: 3_600_000, frameRate: 25 }];

it('steps one frame per press', async () => {
  await renderReview({ segments: ONE_HOUR });

  await pressButton('Next frame');
  await pressButton('Next frame');
  await pressButton('Previous frame');

  expect(screen.getByText('0:00.040')).toBeOnTheScreen();
});

it('repeats the step until a held button is released', async () => {
  await renderReview({ segments: ONE_HOUR });
  const button = screen.getByRole('button', { name: 'Next frame' });

  fireEvent(button, 'longPress');
  await advanceTime(400);
  fireEvent(button, 'pressOut');
  await advanceTime(400);

  expect(screen.getByText('0:00.200')).toBeOnTheScreen();
});

it('scrubs into a later segment', async () => {
  const { services, segmentUris } = await renderReview({
    segments: [{ durationMs: 2000 }, { durationMs: 8000 }]
  });

  await dragTimelineTo(0.5);

  expect(services.video.openPlayers).toContainEqual(
    expect.objectContaining({ uri: segmentUris[1], timeMs: 3008, isScrubbing: false })
  );
});

it('reaches one frame of an hour after zooming from the menu', async () => {
  await renderReview({ segments: ONE_HOUR });
  await dragTimelineTo(0.5);

  await pressButton('Zoom timeline');
  await pressControl('menuitem', '2 seconds');
  await dragTimelineTo(0.52);

  expect(screen.getByText('30:00.040')).toBeOnTheScreen();
});

it('zooms with a pinch', async () => {
  await renderReview();

  await fireTimelineGesture('pinch', [{ scale: 1 }, { scale: 6 }]);
  await dragTimelineTo(0.5);

  expect(screen.getByText('0:05.000')).toBeOnTheScreen();
});

it('scrolls a zoomed timeline when a drag ends at its edge', async () => {
  await renderReview();
  await fireTimelineGesture('pinch', [{ scale: 1 }, { scale: 6 }]);

  await dragTimelineTo(1);
  await dragTimelineTo(1);

  expect(screen.getByText('0:15.000')).toBeOnTheScreen();
});

it('selects the marker nearest to a tap', async () => {
  await renderReview({ markerTimesMs: [1000, 30_000], sharpen: false });

  await fireTimelineGesture('tap', [{ x: 200 }]);

  expect(screen.getByRole('button', { name: /^Marker 2/ })).toBeSelected();
});

it('lets a screen reader adjust the timeline', async () => {
  await renderReview();
  const timeline = screen.getByRole('slider', { name: 'Timeline' });

  fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(timeline).toHaveAccessibilityValue({ text: '0:03 of 1:00' });
});

it('does not render the whole screen while scrubbing or playing', async () => {
  const screenHook = jest.spyOn(reviewLayout, 'useReviewLayout');
  await renderReview({ markerTimesMs: [1000] });
  const initialRenderCount = screenHook.mock.calls.length;

  await dragTimelineTo(0.5);
  await pressButton('Play');
  await advanceTime(1000);

  expect(screen.getByText('0:31.000')).toBeOnTheScreen();
  expect(initialRenderCount).toBeGreaterThan(0);
  expect(screenHook).toHaveBeenCalledTimes(initialRenderCount);
});

it('leaves no player, native frame or cache file when it closes during work', async () => {
  const { app, services } = await renderReview();
  await pressButton('Suggest markers');
  fireEvent.press(screen.getByRole('button', { name: 'Add marker' }));

  await app.goBack();
  await advanceTime(200);

  expect(services.video.openPlayers).toEqual([]);
  expect(services.images.unreleasedCount).toBe(0);
  expect(services.storage.listCachePaths()).toEqual([]);
});

describe('Rotate video', () => {
  function listRotations() {
    return screen
      .getAllByTestId('rotated-view', { includeHiddenElements: true })
      .map(view => view.props.style.transform[0].rotate);
  }

  it('turns the player, the filmstrip and the marker frames', async () => {
    await renderReview({ markerTimesMs: [1000] });

    await pressButton('Rotate video');

    expect(new Set(listRotations())).toEqual(new Set(['90deg']));
  });

  it('applies to Watch video after a relaunch', async () => {
    const { app, videoSourceId } = await renderReview();
    await pressButton('Rotate video');

    const relaunchedApp = await app.relaunch();
    await relaunchedApp.openScreen('VideoPlayback', { videoSourceId, timeMs: 0 });

    expect(new Set(listRotations())).toEqual(new Set(['90deg']));
  });
});
