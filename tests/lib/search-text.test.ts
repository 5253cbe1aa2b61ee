import { createSearchText } from '@/lib/search-text';

it.each([
  ['Écrou', 'ecrou'],
  ['e\u0301crou', 'écrou'],
  ['Straße', 'STRASSE'],
  ['Łożysko', 'lozysko'],
  ['Δίσκος', 'δισκοσ'],
  ['Tom’s', "tom's"]
])('treats %j and %j as equal', (first, second) => {
  expect(createSearchText(first)).toBe(createSearchText(second));
});

it('puts each non-empty value on its own line', () => {
  expect(createSearchText('Lid', null, 'Bag A')).toBe('LID\nBAG A');
});
