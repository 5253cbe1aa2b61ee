import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { commitDeletion } from '@/db/file-transactions';
import { findPhoto } from '@/features/photos/photo.repository';
import { deleteProject } from '@/features/projects/project.repository';
import { createGuide } from '@tests/features/guide/guide-fixture';
import { openStateEditor } from '@tests/features/states/open-state-editor';
import type { TestAppServices } from '@tests/support/create-test-app-services';
import { getStoredStates } from '@tests/support/project-fixture';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { createPopulatedDevice } from './populated-device';

function failPhotoLoad({ store }: TestAppServices, photoId: string) {
  const { path } = findPhoto(store.database, photoId)!;
  const images = screen
    .UNSAFE_getAllByType(Image)
    .filter(image => image.props.source.uri?.endsWith(path));
  act(() => images.forEach(image => image.props.onError()));
}

describe('a photo that cannot be decoded', () => {
  it.each(['Markup', 'View primary photo'])(
    'leads back to the state editor after %s',
    async buttonName => {
      const { app, services, state } = await openStateEditor();
      const editorKey = app.getRoute().key;
      await pressButton(buttonName);
      failPhotoLoad(services, state.primaryPhotoId);

      await pressButton('Replace photo');

      expect(app.getRoute().key).toBe(editorKey);
    }
  );

  it('cannot be rotated', async () => {
    const { services, state } = await openStateEditor();

    failPhotoLoad(services, state.primaryPhotoId);

    expect(screen.getByRole('button', { name: 'Rotate' })).toBeDisabled();
  });

  it('can be removed from the guide step that shows it', async () => {
    const { services, projectId, states } = createGuide({
      states: [{ slots: ['tray'] }],
      completedCount: 0
    });
    const app = await renderApp(services);
    await app.openScreen('Guide', { projectId });
    await pressControl('tab', 'Tray');
    failPhotoLoad(services, states[0].trayPhotoId!);

    await pressButton('Replace photo');
    await pressButton('Remove');
    await pressButton('Remove photo');

    expect(getStoredStates(services)).toMatchObject([{ trayPhotoId: null }]);
  });

  it('offers a replacement in the overlay', async () => {
    const { services, states } = createGuide();
    const params = { stateId: states[0].id, slot: 'primary' } as const;
    const app = await renderApp(services);
    await app.openScreen('OverlayCamera', { ...params, stepNumber: 1 });
    failPhotoLoad(services, states[0].primaryPhotoId);

    await pressButton('Replace photo');

    expect(app.getRoute()).toMatchObject({ name: 'StateEditor', params });
  });

  it('offers a replacement in a finished guide', async () => {
    const { services, projectId, states } = createGuide({ completedCount: 3 });
    const app = await renderApp(services);
    await app.openScreen('Guide', { projectId });
    failPhotoLoad(services, states[0].primaryPhotoId);

    await pressButton('Replace photo');

    expect(app.getRoute()).toMatchObject({
      name: 'StateEditor',
      params: { stateId: states[0].id }
    });
  });
});

it.each([
  'AllParts',
  'ChooseCover',
  'MarkupEditor',
  'OverlayCamera',
  'PhotoCapture',
  'PhotoViewer',
  'PrintGuide',
  'RecordSession',
  'SlotCapture',
  'SourceVideos',
  'StateEditor',
  'VideoPlayback',
  'VideoReview'
] as const)('returns from %s to the projects list when the project is deleted', async routeName => {
  const { services, projectId, states, video } = await createPopulatedDevice();
  const app = await renderApp(services);
  await app.openScreen('Project', { projectId });
  await app.openScreen(routeName, {
    projectId,
    stateId: states[0].id,
    photoId: states[0].primaryPhotoId,
    slot: 'primary',
    stepNumber: 1,
    draftId: video.draftId,
    videoSourceId: video.videoSourceId,
    timeMs: 0
  });

  await act(() =>
    commitDeletion(app.services, transaction => deleteProject(transaction, projectId))
  );
  await advanceTime(100);

  expect(app.getRoute().name).toBe('Projects');
  expect(screen.getByRole('button', { name: 'Keypad' })).toBeOnTheScreen();
});
