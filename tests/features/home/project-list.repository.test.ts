import { getProjectSummaries } from '@/features/home/project-list.repository';
import { markProjectOpened } from '@/features/projects/project.repository';
import { createGuide } from '@tests/features/guide/guide-fixture';
import { createTestAppServices } from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';

afterEach(() => jest.useRealTimers());

it('lists the most recently opened project first', () => {
  const services = createTestAppServices();
  jest.useFakeTimers();
  const projects = ['Lamp', 'Radio', 'Kettle'].map(title => {
    jest.advanceTimersByTime(1000);
    return createProject(services, { title });
  });

  jest.advanceTimersByTime(1000);
  services.store.runTransaction(transaction => markProjectOpened(transaction, projects[1].id));

  const titles = getProjectSummaries(services.store.database).map(project => project.title);
  expect(titles).toEqual(['Radio', 'Kettle', 'Lamp']);
});

it('gives a project without states no steps and no cover', () => {
  const { store } = createGuide({ states: 0 });

  expect(getProjectSummaries(store.database)).toMatchObject([
    { stepCount: 0, coverThumbnailPath: null }
  ]);
});

it('counts the steps and completed steps of each project separately', () => {
  const { services, store } = createGuide({ title: 'Radio', completedCount: 2 });
  createProject(services, { title: 'Lamp', states: 1 });

  expect(getProjectSummaries(store.database)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Radio', stepCount: 3, completedCount: 2 }),
      expect.objectContaining({ title: 'Lamp', stepCount: 1, completedCount: 0 })
    ])
  );
});

it.each([
  { guide: 'not started', completedCount: undefined, isInProgress: false },
  { guide: 'just started', completedCount: 0, isInProgress: true },
  { guide: 'partly done', completedCount: 2, isInProgress: true },
  { guide: 'finished', completedCount: 3, isInProgress: false }
])(
  'sets isInProgress to $isInProgress for a guide that is $guide',
  ({ completedCount, isInProgress }) => {
    const { store } = createGuide({ completedCount });

    expect(getProjectSummaries(store.database)).toMatchObject([{ isInProgress }]);
  }
);
