import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createVideoFixture } from '@tests/features/video/video-fixture';
import { renderApp } from '@tests/support/render-app';
import { advanceTime } from '@tests/support/user-actions';
import type { VideoDraftOptions } from '@tests/support/video-factories';

const TIMELINE_WIDTH_PX = 390;

export async function renderReview(options?: VideoDraftOptions) {
  const fixture = createVideoFixture(options);
  const app = await renderApp(fixture.services);
  await app.openScreen('VideoReview', { draftId: fixture.draftId });
  await advanceTime(200);

  return { ...fixture, app };
}

/** Returns the accessible names of the marker and suggestion rows, in time order. */
export function listRowLabels() {
  const getTimestamp = (label: string) => /\d+:\d\d\.\d{3}/.exec(label)![0];

  // The list recycles its rows, so their order in the tree is not the order on screen.
  return screen
    .queryAllByRole('button', { name: /^(Marker \d|Suggestion at)/ })
    .map((row): string => row.props.accessibilityLabel.replace(/\s/g, ' '))
    .sort((first, second) => getTimestamp(first).localeCompare(getTimestamp(second)));
}

export async function fireTimelineGesture(name: 'pan' | 'pinch' | 'tap', events: object[]) {
  const activeEvents = [events[0], ...events].map(event => ({ state: State.ACTIVE, ...event }));
  act(() => fireGestureHandler(getByGestureTestId(`timeline-${name}`), activeEvents));
  await advanceTime(200);
}

/** `fraction` is 0 at the left edge of the timeline and 1 at its right edge. */
export function dragTimelineTo(fraction: number) {
  return fireTimelineGesture('pan', [{ x: 0 }, { x: fraction * TIMELINE_WIDTH_PX }]);
}
