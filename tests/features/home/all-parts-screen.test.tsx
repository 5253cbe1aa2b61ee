import { screen } from '@testing-library/react-native';

import { createProjectFixture } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton, typeText } from '@tests/support/user-actions';

async function openProject() {
  const { services, projectId } = createProjectFixture([
    { containerLabel: 'Bag A', parts: [{ name: 'M2 screw', quantity: 4 }, { name: 'Cover' }] },
    {
      changeNote: 'Under the cover',
      containerLabel: 'Bag B',
      parts: [{ name: 'm2 Screw', quantity: 2, note: 'Crème head, 50% longer' }]
    },
    {}
  ]);
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId });

  return app;
}

it('totals the parts that share a name', async () => {
  await openProject();

  await pressButton(/All parts/);

  expect(await screen.findByText('6 in total')).toBeOnTheScreen();
});

it.each([
  ['cover', '1 × Cover, state 1, Bag A'],
  ['creme', '2 × m2 Screw, state 2, Bag B'],
  ['bag b', '2 × m2 Screw, state 2, Bag B'],
  ['%', '2 × m2 Screw, state 2, Bag B']
])('filters by %j', async (filter, expectedName) => {
  await openProject();
  await pressButton(/All parts/);

  typeText('Filter parts', filter);
  await advanceTime(300);

  expect(screen.getByRole('button', { name: /×/ })).toHaveAccessibleName(expectedName);
});

it('opens the state of a part before the guide is started', async () => {
  const app = await openProject();
  await pressButton(/All parts/);

  await pressButton(/Cover, state 1/);

  expect(app.getHeaderTitle()).toBe('State 1 of 3');
});

it('opens the step of a part during a guide run', async () => {
  const app = await openProject();
  await pressButton('Follow guide');
  await pressButton('Start');
  await app.goBack();
  await pressButton(/All parts/);

  await pressButton(/Cover, step 3/);

  expect(app.getHeaderTitle()).toBe('Step 3 of 3');
});
