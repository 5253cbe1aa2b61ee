import { getNextContainerLabel } from '@/features/states/container-label.repository';
import { createProjectFixture } from '@tests/support/project-fixture';

it.each([
  [[], 'Bag A'],
  [['Bag A', 'bag b'], 'Bag C'],
  [['Bag C', 'Bag A'], 'Bag D'],
  [['Bag Z'], 'Bag AA'],
  [['Bag AZ'], 'Bag BA'],
  [['Bag ZZ', 'Bag AAA'], 'Bag AAB'],
  [['Jam jar', 'Bag top'], 'Bag A']
])('follows the labels %j with %j', (labels, expectedLabel) => {
  const { database, projectId } = createProjectFixture(
    labels.map(containerLabel => ({ containerLabel }))
  );

  expect(getNextContainerLabel(database, projectId)).toBe(expectedLabel);
});
