import { fireEvent, screen } from '@testing-library/react-native';

import { createProjectFixture } from '@tests/features/states/state-fixtures';
import type { ProjectOptions } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';

/** Opens the last of the states. */
export async function openStateEditor(stateOptions: ProjectOptions['states'] = 1) {
  const { services, states } = createProjectFixture(stateOptions);
  const app = await renderApp(services);
  const state = states[states.length - 1];
  await app.openScreen('StateEditor', { stateId: state.id });

  return { app, services: app.services, state };
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
