import { act, screen } from '@testing-library/react-native';

import { resetGuideRun } from '@/features/guide/guide-run.repository';
import type { RootStackParamList } from '@/navigation/root-stack';
import { renderApp } from '@tests/support/render-app';

import { createDataset, MAIN_PROJECT_TITLE, relaunchWithStalledCleanup } from './dataset';
import { getTopScreen, measureScreenCost } from './screen-cost';

type RouteName = keyof RootStackParamList;

/** The guide is reset, so that its screen lists the parts. */
async function openScreen(routeName: RouteName, stateCount: number) {
  const { services, projectId, states } = createDataset({ projectCount: 1, stateCount });
  services.store.runTransaction(transaction => resetGuideRun(transaction, projectId));
  const app = await renderApp(services);
  services.database.statements.length = 0;
  const params = routeName === 'StateEditor' ? { stateId: states[1].id } : { projectId };
  await app.openScreen(routeName, params);

  return services;
}

it.each<RouteName>([
  'Project',
  'AllParts',
  'ChooseCover',
  'Guide',
  'StateEditor',
  'PhotoCapture',
  'Settings'
])('%s has the same statements, views and images for 30 and 300 states', async routeName => {
  const expectedCost = measureScreenCost(await openScreen(routeName, 30));
  screen.unmount();

  const cost = measureScreenCost(await openScreen(routeName, 300));

  expect(cost).toEqual(expectedCost);
});

it('launches with the same statements, views and images for 20 and 60 projects', async () => {
  async function measureLaunch(projectCount: number) {
    const { services } = createDataset({ projectCount, stateCount: 2 });
    services.database.statements.length = 0;
    await renderApp(services);
    const cost = measureScreenCost(services);
    screen.unmount();

    return cost;
  }

  expect(await measureLaunch(60)).toEqual(await measureLaunch(20));
});

it('lists the projects without waiting for the startup cleanup', async () => {
  const dataset = createDataset({ projectCount: 1, stateCount: 2 });

  await renderApp(relaunchWithStalledCleanup(dataset));

  expect(screen.getByRole('button', { name: MAIN_PROJECT_TITLE })).toBeOnTheScreen();
});

it.each<[RouteName, number, number[]]>([
  ['Project', 150, [60, 120, 150]],
  ['AllParts', 30, [60, 120, 150]],
  ['Guide', 30, [60, 120, 150]],
  // The first 60 tiles end within the threshold, so the grid loads more as it opens.
  ['ChooseCover', 70, [120, 240, 280]]
])(
  '%s reads more rows each time its list nears the end',
  async (routeName, stateCount, expectedRowCounts) => {
    await openScreen(routeName, stateCount);
    const getListProps = () => getTopScreen().findAll(node => node.props.onEndReached)[0].props;

    const rowCounts = expectedRowCounts.map(() => {
      const { data, onEndReached } = getListProps();
      act(() => onEndReached());

      return data.length;
    });

    expect(rowCounts).toEqual(expectedRowCounts);
  }
);
