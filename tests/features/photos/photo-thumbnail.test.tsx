import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createProjectFixture } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';

it('loads photos after the document directory moves between launches', async () => {
  const { services, states } = createProjectFixture(1);
  const firstLaunch = await renderApp(services);

  const app = await firstLaunch.relaunch({ movesDocumentDirectory: true });
  await app.openScreen('StateEditor', { stateId: states[0].id });

  const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect([...app.services.storage.filesByUri.keys()]).toEqual(expect.arrayContaining(uris));
});
