import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import { drawHandles, drawSelectionBox } from '@/features/markup/drawing/draw-selection';

import { openEditor } from './open-editor';

/**
 * Returns the names in `closure`, and in the closures of its worklets, that the UI thread of a
 * phone cannot call: a function that is not a worklet, or one captured before its definition.
 */
function listUncallableNames(closure: object): string[] {
  return Object.entries(closure).flatMap(([name, value]) => {
    if (typeof value === 'function') {
      return '__closure' in value ? listUncallableNames(value.__closure) : [name];
    }

    return value === undefined ? [name] : [];
  });
}

it('draws with worklets only', () => {
  expect(listUncallableNames({ drawMarkup, drawHandles, drawSelectionBox })).toEqual([]);
});

it.each([
  ['markup-tap', ['scheduleOnRN', 'onTap']],
  ['markup-drag', ['scheduleOnRN', 'onDragEnd']],
  ['photo-pinch', []],
  ['photo-pan', []]
])('handles %s with worklets, apart from %j', async (testId, expectedNames) => {
  await openEditor();

  expect(listUncallableNames(getByGestureTestId(testId).handlers)).toEqual(expectedNames);
});
