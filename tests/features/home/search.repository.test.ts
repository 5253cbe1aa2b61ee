import { searchProjects, searchStates } from '@/features/home/search.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

const services = createTestAppServices();
createProject(services, { title: 'Café grinder', description: 'Bought used\nSerial 4471' });
createProject(services, {
  title: 'Desk radio',
  states: [
    {
      changeNote: 'Back panel',
      containerLabel: 'Bag A',
      parts: [{ name: 'M2 screw', quantity: 4 }]
    },
    {
      changeNote: 'Dial at 50%',
      containerLabel: 'Bag B',
      parts: [{ name: 'Écrou', note: 'Flat side down' }]
    },
    { changeNote: 'Maker’s "rev_b" board' },
    { changeNote: 'Speaker\nThe two thin wires run behind the frame and under the magnet' }
  ]
});

function findMatches(query: string) {
  const { database } = services.store;
  return [...searchProjects(database, query), ...searchStates(database, query)];
}

function findTitles(query: string) {
  return findMatches(query).map(match => match.title);
}

it.each([
  ['title', 'radio', 'Desk radio'],
  ['description', '4471', 'Café grinder'],
  ['change note', 'panel', 'Back panel'],
  ['part name', 'screw', 'Back panel'],
  ['part note', 'flat side', 'Dial at 50%'],
  ['container label', 'bag b', 'Dial at 50%']
])('searches the %s', (_field, query, expectedTitle) => {
  expect(findTitles(query)).toEqual([expectedTitle]);
});

it.each([
  ['CAFE', 'Café grinder'],
  ['ecrou', 'Dial at 50%'],
  ['rádio', 'Desk radio']
])('ignores the case and accents of %s', (query, expectedTitle) => {
  expect(findTitles(query)).toEqual([expectedTitle]);
});

it.each([
  ['%', 'Dial at 50%'],
  ['_', 'Maker’s "rev_b" board'],
  ["'", 'Maker’s "rev_b" board'],
  ['"', 'Maker’s "rev_b" board']
])('treats %j as ordinary text', (query, expectedTitle) => {
  expect(findTitles(query)).toEqual([expectedTitle]);
});

it('matches words in any order across a note and its parts', () => {
  expect(findTitles(' screw  back ')).toEqual(['Back panel']);
});

it.each([
  ['radio screw', ['Back panel']],
  ['grinder screw', []]
])('limits the states that match %j to the project that it names', (query, expectedTitles) => {
  expect(findTitles(query)).toEqual(expectedTitles);
});

it('requires every word to match', () => {
  expect(findTitles('screw magnet')).toEqual([]);
});

it('accepts a pasted query of thousands of words', () => {
  expect(findTitles('screw '.repeat(2000))).toEqual(['Back panel']);
});

it.each([
  ['screw', '4 × M2 screw'],
  ['4471', 'Serial 4471'],
  ['magnet', '…frame and under the magnet'],
  ['panel', undefined]
])('explains the match for %s with the excerpt %j', (query, excerpt) => {
  expect(findMatches(query)).toMatchObject([{ excerpt }]);
});
