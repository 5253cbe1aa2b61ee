import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import * as stateList from '@/features/home/state-list.repository';
import { createGuide } from '@tests/features/guide/guide-fixture';
import { createTestServices } from '@tests/support/create-test-services';
import { renderApp } from '@tests/support/render-app';
import { listMediaPaths } from '@tests/support/storage-consistency';
import { advanceTime, pressButton } from '@tests/support/user-actions';

afterEach(() => jest.restoreAllMocks());

describe('when the database fails to open', () => {
  function createServicesThatFailOnce() {
    const { services } = createGuide();
    jest.spyOn(services.database, 'openConnection').mockImplementationOnce(() => {
      throw new Error('SQLITE_CANTOPEN');
    });
    return services;
  }

  it('explains the failure', async () => {
    await renderApp(createServicesThatFailOnce());

    expect(
      screen.getByRole('heading', { name: 'Your projects could not be opened' })
    ).toBeOnTheScreen();
  });

  it('names full storage as the cause of a failed migration', async () => {
    const services = createTestServices();
    services.storage.addCallListener(({ operation }) => {
      if (operation === 'commit') {
        throw new Error('database or disk is full');
      }
    });

    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Not enough storage' })).toBeOnTheScreen();
  });

  it('opens the projects with all their files after Retry', async () => {
    const services = createServicesThatFailOnce();
    const expectedPaths = listMediaPaths(services);
    await renderApp(services);

    await pressButton('Retry');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Desk radio' })).toBeOnTheScreen();
    expect(listMediaPaths(services)).toEqual(expectedPaths);
  });
});

it('returns to the projects list after a screen fails to render', async () => {
  await renderApp(createGuide().services);
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(stateList, 'getStateSummaries').mockImplementation(() => {
    throw new Error('SQLITE_IOERR');
  });
  await pressButton('Desk radio');

  await pressButton('Back to projects');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});

it('gives the native header of a dark screen the dark interface style', async () => {
  const { services, projectId } = createGuide();
  const app = await renderApp(services);

  await app.openScreen('PhotoCapture', { projectId });

  const headers = screen.UNSAFE_root.findAll(
    node => String(node.type) === 'RNSScreenStackHeaderConfig'
  );
  expect(headers.at(-1)?.props.userInterfaceStyle).toBe('dark');
});

it('clears the image disk cache at launch', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await renderApp();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
