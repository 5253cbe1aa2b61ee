import type { TestAppServices } from '@tests/support/create-test-app-services';
import type { ProjectOptions } from '@tests/support/factories';
import { createProjectFixture } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { advanceTime } from '@tests/support/user-actions';

/** Longer than any period in which volume events are ignored. */
export const VOLUME_TIMEOUT_MS = 1000;

interface CameraOptions {
  states?: ProjectOptions['states'];
  insertPosition?: number;
  configureDevice?: (services: TestAppServices) => void;
}

export async function openCamera({ states, insertPosition, configureDevice }: CameraOptions = {}) {
  const { services, projectId } = createProjectFixture(states);
  configureDevice?.(services);
  const app = await renderApp(services);
  await app.openScreen('PhotoCapture', { projectId, insertPosition });
  await advanceTime(VOLUME_TIMEOUT_MS);

  return { app, services: app.services };
}
