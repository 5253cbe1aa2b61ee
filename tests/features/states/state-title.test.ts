import { formatStateTitle } from '@/features/states/state-title';

it.each([
  ['Back cover\nPrise at the notch', 'Screw', 'Back cover'],
  [null, 'Screw', 'Screw'],
  [null, null, 'State 3']
])('titles a state with note %j and first part %j as %j', (changeNote, firstPartName, title) => {
  expect(formatStateTitle({ position: 2, changeNote, firstPartName })).toBe(title);
});
