import { getStateSummaries } from '@/features/home/state-list.repository';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject, type StateOptions } from '@tests/support/factories';

const ROW_LIMIT = 10;

function createStates(states: StateOptions[]) {
  const services = createTestAppServices();
  createProject(services, { title: 'Other project', states: [{ parts: [{ name: 'Fuse' }] }] });
  return { database: services.store.database, projectId: createProject(services, { states }).id };
}

it('sums the part quantities of each state', () => {
  const { database, projectId } = createStates([{ parts: [{ quantity: 1 }, { quantity: 4 }] }, {}]);

  expect(
    getStateSummaries(database, projectId, ROW_LIMIT).map(state => state.totalQuantity)
  ).toEqual([5, 0]);
});

it('names the first part of each state', () => {
  const { database, projectId } = createStates([
    { parts: [{ name: 'Lid' }, { name: 'Bolt' }] },
    {}
  ]);

  expect(
    getStateSummaries(database, projectId, ROW_LIMIT).map(state => state.firstPartName)
  ).toEqual(['Lid', null]);
});

it('counts the filled photo slots of each state', () => {
  const { database, projectId } = createStates([{ slots: ['detail2', 'tray'] }, {}]);

  expect(getStateSummaries(database, projectId, ROW_LIMIT).map(state => state.photoCount)).toEqual([
    3, 1
  ]);
});
