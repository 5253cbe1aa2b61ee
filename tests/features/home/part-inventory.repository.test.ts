import { getPartGroups, getPartTotals } from '@/features/home/part-inventory.repository';
import { createProjectFixture } from '@tests/support/project-fixture';

function createParts() {
  return createProjectFixture([
    { parts: [{ name: 'M10 bolt' }, { name: 'M2 screw', quantity: 4 }, { name: 'Washer' }] },
    { parts: [{ name: 'm2 Screw', note: 'Longer' }, { name: 'Écrou' }] }
  ]);
}

it('sorts the groups by name, with numbers in numeric order', () => {
  const { database, projectId } = createParts();

  const groups = getPartGroups(database, projectId, '', 10);

  expect(groups.map(group => group.name)).toEqual(['Écrou', 'M2 screw', 'M10 bolt', 'Washer']);
});

it('ends with the whole group that reaches the row limit', () => {
  const { database, projectId } = createParts();

  const groups = getPartGroups(database, projectId, '', 2);

  expect(groups.map(group => group.uses.length)).toEqual([1, 2]);
});

it('totals only the parts that match the filter', () => {
  const { database, projectId } = createParts();

  expect(getPartTotals(database, projectId, 'screw')).toEqual({ groupCount: 1, totalQuantity: 5 });
});

it.each(['Große Tüte', '나사 상자'])('filters by the label %j, which folding lengthens', label => {
  const { database, projectId } = createProjectFixture([
    { changeNote: 'Lid', containerLabel: label, parts: [{ name: 'Nut' }] },
    { changeNote: label, parts: [{ name: 'Bolt' }] }
  ]);

  expect(getPartGroups(database, projectId, label, 10)).toMatchObject([{ name: 'Nut' }]);
});
