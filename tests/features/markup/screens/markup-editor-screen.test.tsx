import { act, screen } from '@testing-library/react-native';

import * as markupEditorHook from '@/features/markup/hooks/use-markup-editor';
import { deleteState } from '@/features/states/state.repository';
import {
  dragOnPhoto,
  getViewPoints,
  holdDrag,
  pinchPhoto,
  readCanvasColor,
  tapPhoto
} from '@tests/features/markup/gesture-actions';
import { buildCircle, buildMark, buildPin } from '@tests/features/markup/markup-fixtures';
import { openEditor } from '@tests/features/markup/open-editor';
import { BACKGROUND_COLOR } from '@tests/features/markup/render-pixels';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

const RED = '#e5322d';
const CENTER = { x: 195, y: 260 };
const TAIL = { x: 50, y: 100 };
const MIDPOINT = { x: 150, y: 100 };
const HEAD = { x: 250, y: 100 };
const THREE_PINS = [0.25, 0.5, 0.75].map((y1, index) =>
  buildPin({ id: `pin-${index + 1}`, y1, pinNumber: index + 1 })
);

it('draws a circle in the chosen colour', async () => {
  const { readMarks } = await openEditor();
  await pressControl('radio', 'Circle');
  await pressControl('radio', 'Yellow');

  await dragOnPhoto(TAIL, CENTER);

  expect(readMarks()).toMatchObject([{ kind: 'circle', color: 'yellow', x2: 0.5, y2: 0.5 }]);
});

it('resizes the selected circle by a handle', async () => {
  const { readMarks } = await openEditor({ marks: [buildCircle({ x1: 0.1, x2: 0.5 })] });
  await tapPhoto(CENTER);

  await dragOnPhoto({ x: 195, y: 390 }, { x: 300, y: 450 });

  expect(getViewPoints(readMarks()[0])).toEqual([
    { x: 39, y: 130 },
    { x: 300, y: 450 }
  ]);
});

it('recolours the selected mark', async () => {
  const { readMarks } = await openEditor({ marks: [buildMark()] });
  await tapPhoto(CENTER);

  await pressControl('radio', 'Blue');

  expect(readMarks()).toMatchObject([{ color: 'blue' }]);
});

it('selects the lower of two overlapping marks on a second tap', async () => {
  const marks = [buildMark({ id: 'lower' }), buildMark({ id: 'upper' })];
  const { readMarks } = await openEditor({ marks });
  await tapPhoto(CENTER);

  await tapPhoto(CENTER);
  await pressButton('Delete');

  expect(readMarks()).toMatchObject([{ id: 'upper' }]);
});

it('clears the selection on a tap away from every mark', async () => {
  await openEditor({ marks: [buildMark()] });
  await tapPhoto(CENTER);

  await tapPhoto(TAIL);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('renumbers the pins after a deletion', async () => {
  const { readMarks } = await openEditor({ marks: THREE_PINS });
  await tapPhoto(CENTER);

  await pressButton('Delete');

  expect(readMarks()).toMatchObject([
    { id: 'pin-1', pinNumber: 1 },
    { id: 'pin-3', pinNumber: 2 }
  ]);
});

it('restores the pin numbers when a deletion is undone', async () => {
  const { readMarks } = await openEditor({ marks: THREE_PINS });
  const originalMarks = readMarks();
  await tapPhoto(CENTER);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(readMarks()).toEqual(originalMarks);
});

it('follows a drag on the canvas without a render or an SQL statement', async () => {
  const { app } = await openEditor();
  await advanceTime(1000);
  const useMarkupEditor = jest.spyOn(markupEditorHook, 'useMarkupEditor').mockClear();
  app.services.database.statements.length = 0;

  await holdDrag(TAIL, MIDPOINT, CENTER, HEAD);

  expect(readCanvasColor(MIDPOINT)).toBe(RED);
  expect(useMarkupEditor).not.toHaveBeenCalled();
  expect(app.services.database.statements).toEqual([]);
});

it('keeps a finished gesture when the app is killed', async () => {
  const { app, state, photoId } = await openEditor();
  await dragOnPhoto(TAIL, HEAD);

  const relaunchedApp = await app.relaunch();
  await relaunchedApp.openScreen('MarkupEditor', { photoId, stateId: state.id });

  expect(readCanvasColor(MIDPOINT)).toBe(RED);
});

it('reports a failed save and removes the unsaved mark from the canvas', async () => {
  const { app } = await openEditor();
  app.services.storage.setFreeSpace(0);

  await dragOnPhoto(TAIL, HEAD);

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(readCanvasColor(MIDPOINT)).toBe(BACKGROUND_COLOR);
});

it('draws nothing when a second finger cancels the drag, as on Android', async () => {
  const { readMarks } = await openEditor();
  const { cancelDrag } = await holdDrag(TAIL, HEAD);

  await cancelDrag();

  expect(readMarks()).toEqual([]);
  expect(readCanvasColor(MIDPOINT)).toBe(BACKGROUND_COLOR);
});

it('draws nothing when the drag continues through a pinch, as on iOS', async () => {
  const { readMarks } = await openEditor();
  const { releaseDrag } = await holdDrag(TAIL, HEAD);

  await pinchPhoto(2, CENTER);
  await releaseDrag();

  expect(readMarks()).toEqual([]);
});

it('stores the point of the photo that is tapped at 8× zoom', async () => {
  const { readMarks } = await openEditor();
  await pressControl('radio', 'Pin');
  await pinchPhoto(8, CENTER);

  await tapPhoto({ x: CENTER.x + 80, y: CENTER.y - 160 });

  expect(getViewPoints(readMarks()[0])[0]).toEqual({ x: CENTER.x + 10, y: CENTER.y - 20 });
});

it('leaves a 2 mm screw visible under a pin that is added at 8× zoom', async () => {
  // The photo shows 150 mm across.
  const screwRadiusPx = (8 * 390) / 150;
  const { readMarks } = await openEditor();
  await pressControl('radio', 'Pin');
  await pinchPhoto(8, CENTER);

  await tapPhoto(CENTER);

  expect(readMarks()).toHaveLength(1);
  expect(readCanvasColor(CENTER)).toBe(BACKGROUND_COLOR);
  expect(readCanvasColor({ ...CENTER, x: CENTER.x + screwRadiusPx })).toBe(BACKGROUND_COLOR);
});

it('leaves on Done', async () => {
  const { app } = await openEditor();

  await pressButton('Done');

  expect(app.getRoute().name).toBe('Projects');
});

it('leaves when its photo is deleted', async () => {
  const { app, state } = await openEditor();

  act(() => app.services.store.runTransaction(transaction => deleteState(transaction, state.id)));

  expect(app.getRoute().name).toBe('Projects');
});
