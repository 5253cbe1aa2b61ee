import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderApp } from '@tests/support/render-app';

import type { createGuide } from './guide-fixture';

export async function renderGuide(guide: ReturnType<typeof createGuide>, stateId?: string) {
  const app = await renderApp(guide.services);
  await app.openScreen('Guide', { projectId: guide.projectId, stateId });

  return app;
}

/** Returns the paths, relative to the document directory, that photo views have loaded. */
export function listLoadedPhotoPaths({ includeHiddenElements = false } = {}) {
  return screen
    .getAllByLabelText(/\w photo of step|^Target photo$/, { includeHiddenElements })
    .flatMap(view => view.findAllByType(Image))
    .map(image => image.props.source.uri.replace('file:///documents/', ''));
}
