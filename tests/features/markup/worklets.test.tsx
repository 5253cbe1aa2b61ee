import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawMarkup } from '@/features/markup/drawing/draw-markup';
import { drawHandles, drawSelectionBox } from '@/features/markup/drawing/draw-selection';
import { createGuide } from '@tests/features/guide/guide-fixture';
import { renderGuide } from '@tests/features/guide/render-guide';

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

it("handles the viewer's double tap with worklets only", async () => {
  const { app, photoId } = await openEditor();

  await app.openScreen('PhotoViewer', { photoId });

  expect(listUncallableNames(getByGestureTestId('photo-double-tap').handlers)).toEqual([]);
});

it("handles the guide's swipe with worklets, apart from its scheduled callback", async () => {
  await renderGuide(createGuide({ completedCount: 0 }));

  expect(listUncallableNames(getByGestureTestId('step-swipe').handlers)).toEqual([
    'scheduleOnRN',
    'onSelectStep'
  ]);
});
