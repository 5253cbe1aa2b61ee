import { dragOnPhoto, getViewPoints } from '@tests/features/markup/gesture-actions';
import { openEditor } from '@tests/features/markup/open-editor';
import { pressButton, pressControl } from '@tests/support/user-actions';

it('check 9: after adding an arrow and moving it, Undo returns it to its first spot and Redo moves it back', async () => {
  const { readMarks } = await openEditor();
  await pressControl('radio', 'Arrow');
  await dragOnPhoto({ x: 50, y: 100 }, { x: 250, y: 100 });
  await dragOnPhoto({ x: 150, y: 100 }, { x: 160, y: 200 }, { x: 180, y: 300 });

  await pressButton('Undo');
  const pointsAfterUndo = readMarks().flatMap(getViewPoints);
  await pressButton('Redo');
  const pointsAfterRedo = readMarks().flatMap(getViewPoints);

  expect(pointsAfterUndo).toEqual([
    { x: 50, y: 100 },
    { x: 250, y: 100 }
  ]);
  expect(pointsAfterRedo).toEqual([
    { x: 80, y: 300 },
    { x: 280, y: 300 }
  ]);
});
