import { getPartNameSuggestions, type PartDetails } from '@/features/parts/part.repository';
import { createProjectFixture } from '@tests/support/project-fixture';

function suggestNames(parts: Partial<PartDetails>[], text: string) {
  return getPartNameSuggestions(createProjectFixture([{ parts }]).database, text, 'new-part');
}

it('suggests prefix matches first, then the more frequent name', () => {
  const parts = ['Long screw', 'Short screw', 'Short screw', 'Screen'].map(name => ({ name }));

  expect(suggestNames(parts, 'scr')).toEqual(['Screen', 'Short screw', 'Long screw']);
});

it('does not suggest a part for a match in its note', () => {
  expect(suggestNames([{ name: 'Lid', note: 'Two screws' }], 'scr')).toEqual([]);
});

it('matches the end of a name that folding lengthens', () => {
  expect(suggestNames([{ name: '짧은 나사' }], '나사')).toEqual(['짧은 나사']);
});
