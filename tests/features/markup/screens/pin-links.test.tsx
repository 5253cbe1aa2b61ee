import { fireEvent, screen } from '@testing-library/react-native';

import { getParts } from '@/features/parts/part.repository';
import { dragOnPhoto, tapPhoto } from '@tests/features/markup/gesture-actions';
import { buildCircle } from '@tests/features/markup/markup-fixtures';
import { openEditor } from '@tests/features/markup/open-editor';
import { pressButton, pressControl } from '@tests/support/user-actions';

const FIRST_SCREW = { x: 160, y: 260 };

async function openEditorWithPin(options: Parameters<typeof openEditor>[0] = {}) {
  const fixture = await openEditor({ parts: [{ name: 'Screw' }, { name: 'Clip' }], ...options });
  await pressControl('radio', 'Pin');
  await tapPhoto(FIRST_SCREW);

  return fixture;
}

async function linkPinToScrew() {
  await pressButton('Link to a part');
  await pressControl('radio', '1 × Screw');
}

async function typeNewPartName(name: string) {
  await pressButton('Link to a part');
  fireEvent.changeText(await screen.findByLabelText('New part'), name);
}

it('links the selected pin to a part of the state', async () => {
  const { state, readMarks } = await openEditorWithPin();

  await linkPinToScrew();

  expect(readMarks()).toMatchObject([{ partId: state.parts[0].id }]);
});

it('unlinks the selected pin', async () => {
  const { readMarks } = await openEditorWithPin();
  await linkPinToScrew();

  await pressButton('Linked to Screw');
  await pressControl('radio', 'No part');

  expect(readMarks()).toMatchObject([{ partId: null }]);
});

it('undoes a link', async () => {
  const { readMarks } = await openEditorWithPin();
  await linkPinToScrew();

  await pressButton('Undo');

  expect(readMarks()).toMatchObject([{ partId: null }]);
});

it('links the selected pin to a new part', async () => {
  const { app, state, readMarks } = await openEditorWithPin({ parts: [] });
  await typeNewPartName(' Spring ');
  await pressButton('Increase quantity');

  await pressButton('Add part');

  expect(getParts(app.services.store.database, state.id)).toMatchObject([
    { id: readMarks()[0].partId, name: 'Spring', quantity: 2 }
  ]);
});

it('keeps the name of a new part that could not be saved', async () => {
  const { app } = await openEditorWithPin();
  await typeNewPartName('Spring');
  app.services.storage.setFreeSpace(0);

  await pressButton('Add part');
  await pressButton('OK');

  expect(screen.getByLabelText('New part')).toHaveDisplayValue('Spring');
});

it('asks before it discards the name of a new part', async () => {
  await openEditorWithPin();
  await typeNewPartName('Spring');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('marks eight identical screws, 15 px apart, with eight taps', async () => {
  const { state, readMarks } = await openEditorWithPin();
  await linkPinToScrew();
  await pressControl('radio', 'Green');

  for (let index = 1; index < 8; index += 1) {
    const x = FIRST_SCREW.x + 15 * (index % 4);
    await tapPhoto({ x, y: FIRST_SCREW.y + 15 * Math.floor(index / 4) });
  }

  const inheritedValues = { color: 'green', partId: state.parts[0].id };
  expect(readMarks()).toMatchObject(
    [1, 2, 3, 4, 5, 6, 7, 8].map(pinNumber => ({ pinNumber, ...inheritedValues }))
  );
});

it('gives a new pin the colour of the last pin, not of an arrow drawn since', async () => {
  const { readMarks } = await openEditorWithPin();
  await pressControl('radio', 'Arrow');
  await pressControl('radio', 'Blue');
  await dragOnPhoto({ x: 50, y: 50 }, { x: 200, y: 50 });
  await pressControl('radio', 'Pin');

  await tapPhoto({ x: 300, y: 400 });

  expect(readMarks().map(mark => mark.color)).toEqual(['red', 'blue', 'red']);
});

it('gives a new pin a colour that was chosen for it', async () => {
  const { readMarks } = await openEditorWithPin();
  await pressControl('radio', 'Pin');
  await pressControl('radio', 'Blue');

  await tapPhoto({ x: 300, y: 400 });

  expect(readMarks().map(mark => mark.color)).toEqual(['red', 'blue']);
});

it('adds a pin inside a circle', async () => {
  const { readMarks } = await openEditorWithPin({ marks: [buildCircle()] });

  expect(readMarks().map(mark => mark.kind)).toEqual(['circle', 'pin']);
});

it('adds no second pin on a tap on a pin', async () => {
  const { readMarks } = await openEditorWithPin();

  await tapPhoto(FIRST_SCREW);

  expect(readMarks()).toHaveLength(1);
});
