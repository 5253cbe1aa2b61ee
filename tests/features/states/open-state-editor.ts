import type { ProjectOptions } from '@tests/support/factories';
import { createProjectFixture } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';

/** Opens the last of the states. */
export async function openStateEditor(stateOptions: ProjectOptions['states'] = 1) {
  const { services, states } = createProjectFixture(stateOptions);
  const app = await renderApp(services);
  const state = states[states.length - 1];
  await app.openScreen('StateEditor', { stateId: state.id });

  return { app, services: app.services, state };
}
