import { screen } from '@testing-library/react-native';

import { openStateEditor } from '@tests/features/states/open-state-editor';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/user-actions';

it('check 2: after 3 photos are taken as new states, the Project screen lists 3 states in positions 0–2', async () => {
  const app = await renderApp(createProjectFixture().services);
  await pressButton('Desk radio');
  await pressButton('Photo capture');

  await pressButton('Shutter');
  await pressButton('Shutter');
  await pressButton('Shutter');
  await pressButton('Close');

  expect(await screen.findAllByRole('button', { name: /^State \d$/ })).toHaveLength(3);
  expect(getStoredStates(app.services).map(state => state.position)).toEqual([0, 1, 2]);
});

it('check 3: a state with 2 detail photos refuses a third with "Up to two detail photos"', async () => {
  const { app } = await openStateEditor([{ slots: ['detail1', 'detail2'] }]);

  await pressButton('Add detail photo');

  expect(screen.getByText('Up to two detail photos')).toBeOnTheScreen();
  expect(app.getRoute().name).toBe('StateEditor');
});
