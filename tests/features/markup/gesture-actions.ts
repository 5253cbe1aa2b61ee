import { Picture } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Markup } from '@/db/schema/state-tables';
import { getMarkPoints } from '@/features/markup/geometry/photo-frame';
import type { Point } from '@/features/markup/geometry/primitives';
import { advanceTime } from '@tests/support/user-actions';

import { renderPixels } from './render-pixels';

/** The size of every view in a rendered test. The default 3:4 photo covers it exactly. */
const VIEW_FRAME = { x: 0, y: 0, width: 390, height: 520 };
const REDRAW_DELAY_MS = 100;

export async function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(REDRAW_DELAY_MS);
}

export function tapPhoto(point: Point) {
  return fireGesture('markup-tap', [{ ...point, state: State.ACTIVE }]);
}

export function pinchPhoto(scale: number, { x: focalX, y: focalY }: Point) {
  return fireGesture('photo-pinch', [
    { scale: 1, focalX, focalY },
    { scale, focalX, focalY }
  ]);
}

/** Moves a finger along `path` and leaves it down, which `fireGestureHandler` cannot do. */
export async function holdDrag(start: Point, ...path: Point[]) {
  const { handlerTag } = getByGestureTestId('markup-drag');

  async function emitEvent(point: Point, state: State, oldState?: State) {
    const translation = { translationX: point.x - start.x, translationY: point.y - start.y };
    const event = { handlerTag, numberOfPointers: 1, state, ...point, ...translation };
    act(() =>
      oldState === undefined
        ? DeviceEventEmitter.emit('onGestureHandlerEvent', event)
        : DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState })
    );
    await advanceTime(REDRAW_DELAY_MS);
  }

  await emitEvent(start, State.BEGAN, State.UNDETERMINED);
  await emitEvent(start, State.ACTIVE, State.BEGAN);
  for (const point of path) {
    await emitEvent(point, State.ACTIVE);
  }
  const end = path[path.length - 1];

  return {
    releaseDrag: () => emitEvent(end, State.END, State.ACTIVE),
    cancelDrag: () => emitEvent(end, State.CANCELLED, State.ACTIVE)
  };
}

export async function dragOnPhoto(start: Point, ...path: Point[]) {
  const { releaseDrag } = await holdDrag(start, ...path);
  await releaseDrag();
}

/** Returns the two points of `mark` in whole pixels of the view without zoom. */
export function getViewPoints(mark: Markup) {
  return getMarkPoints(mark, VIEW_FRAME).map(({ x, y }) => ({
    x: Math.round(x),
    y: Math.round(y)
  }));
}

/** Returns the colour that the topmost canvas currently shows at `point`. */
export function readCanvasColor(point: Point) {
  const picture = screen.UNSAFE_getAllByType(Picture).at(-1)!.props.picture.get();

  return renderPixels(VIEW_FRAME, canvas => canvas.drawPicture(picture))(point);
}
