import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { pressButton } from '@tests/support/user-actions';

function launchFreshInstall() {
  return renderApp(undefined, { isFirstLaunch: true });
}

it('check 1: a fresh install shows "No projects yet" with New project and Import buttons', async () => {
  await launchFreshInstall();

  await pressButton('I understand');

  expect(screen.getByRole('heading', { name: 'No projects yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

it('shows the safety notice at each launch until it is accepted', async () => {
  const app = await launchFreshInstall();

  await app.relaunch();

  expect(screen.getByText(/no diagnosis, repair advice or safety advice/)).toBeOnTheScreen();
});

it('does not show an accepted safety notice again', async () => {
  const app = await launchFreshInstall();
  await pressButton('I understand');

  await app.relaunch();

  expect(screen.queryByText('Safety notice')).toBeNull();
});

it('closes the safety notice when storage is full', async () => {
  const app = await launchFreshInstall();
  app.services.storage.setFreeSpace(0);

  await pressButton('I understand');

  expect(screen.queryByText('Safety notice')).toBeNull();
});
