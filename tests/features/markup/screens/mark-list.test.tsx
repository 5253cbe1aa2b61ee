import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MARKUP_KINDS } from '@/db/schema/enums';
import type { Markup } from '@/db/schema/state-tables';
import { buildMark, buildPin } from '@tests/features/markup/markup-fixtures';
import { openEditor } from '@tests/features/markup/open-editor';
import { pressButton } from '@tests/support/user-actions';

async function openMarkList(marks: Markup[]) {
  const fixture = await openEditor({ marks });
  await pressButton('Marks');

  return fixture;
}

it('names a mark with its colour and position', async () => {
  await openMarkList([buildPin({ color: 'blue', x1: 0.2, y1: 0.7 })]);

  expect(
    await screen.findByRole('button', { name: 'Pin 1, Blue, 20% across, 70% down' })
  ).toBeOnTheScreen();
});

it.each(MARKUP_KINDS)('adds a mark of kind %s without a gesture', async kind => {
  const { readMarks } = await openMarkList([]);

  await pressButton(`Add ${kind}`);

  expect(readMarks()).toMatchObject([{ kind }]);
});

it('nudges the selected mark', async () => {
  const { readMarks } = await openMarkList([buildMark()]);
  await pressButton(/^Arrow, Red/);

  await pressButton('Move down');

  expect(readMarks()).toMatchObject([{ y1: 0.52, y2: 0.52 }]);
});

it('shows the photo beside the nudge buttons', async () => {
  await openMarkList([buildMark()]);

  await pressButton(/^Arrow, Red/);

  expect(screen.getByRole('img', { name: 'Preview' })).toBeOnTheScreen();
});

it('announces the position after a nudge', async () => {
  await openMarkList([buildMark()]);
  await pressButton(/^Arrow, Red/);

  await pressButton('Move left');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '48% across, 50% down'
  );
});

it('enlarges the selected mark around its centre', async () => {
  const { readMarks } = await openMarkList([buildMark()]);
  await pressButton(/^Arrow, Red/);

  await pressButton('Make larger');

  expect(readMarks()).toMatchObject([{ x1: 0.1875, x2: 0.8125 }]);
});

it('deletes a mark', async () => {
  const { readMarks } = await openMarkList([buildMark(), buildPin()]);

  await pressButton('Delete pin 1');

  expect(readMarks()).toMatchObject([{ kind: 'arrow' }]);
});
