import { screen } from '@testing-library/react-native';

import {
  createTestAppServices,
  type TestAppServices
} from '@tests/support/create-test-app-services';
import { createProject } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton } from '@tests/support/user-actions';

import { readVideos } from './recorder-fixture';

type Arrangement = (services: TestAppServices, projectId: string) => unknown;

/** Opens a new teardown's Project screen, after `arrange` has prepared the phone. */
export async function openProject(arrange?: Arrangement) {
  const services = createTestAppServices();
  const projectId = createProject(services, { direction: 'teardown' }).id;
  arrange?.(services, projectId);
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId });

  return { app, services, projectId, readVideo: () => readVideos(services, projectId)[0] };
}

export async function openRecordSession(arrange?: Arrangement) {
  const context = await openProject(arrange);
  await pressButton('Record session');
  // The volume listener ignores events at first.
  await advanceTime(500);

  return context;
}

export async function recordFor(durationMs: number) {
  await pressButton('Record');
  await advanceTime(durationMs);
}

/** The ticks are decorative; screen readers get the marker count. */
export function queryMarkerTicks() {
  return screen.queryAllByTestId('marker-tick', { includeHiddenElements: true });
}
