import { getCoverChoices } from '@/features/home/cover-choice.repository';
import { createProjectFixture } from '@tests/support/project-fixture';

it('offers every photo as a cover, by state and slot', () => {
  const { database, projectId } = createProjectFixture([{ slots: ['tray', 'detail1'] }, {}]);

  expect(getCoverChoices(database, projectId, 10)).toMatchObject([
    { statePosition: 0, slot: 'primary' },
    { statePosition: 0, slot: 'detail1' },
    { statePosition: 0, slot: 'tray' },
    { statePosition: 1, slot: 'primary' }
  ]);
});
