import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { ComponentProps } from 'react';

import { PhotoView } from '@/features/markup/components/photo-view';
import { findPhoto } from '@/features/photos/photo.repository';
import { createStateFixture } from '@tests/features/markup/markup-fixtures';
import { createMark } from '@tests/support/factories';
import { renderComponent } from '@tests/support/render-component';
import { pressButton } from '@tests/support/user-actions';

function renderPhotoView(
  { services, photoId } = createStateFixture(),
  props: Partial<ComponentProps<typeof PhotoView>> = {}
) {
  const photo = findPhoto(services.store.database, photoId)!;
  renderComponent(<PhotoView photo={photo} label="Primary photo" {...props} />, services);

  return photo;
}

function failImageLoad() {
  act(() => screen.UNSAFE_getByType(Image).props.onError());
}

it('mounts no canvas for a photo without marks', () => {
  renderPhotoView();

  expect(screen.queryByTestId('markup-canvas')).toBeNull();
});

it('decodes the photo at display size', () => {
  renderPhotoView();

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    allowDownscaling: true,
    enforceEarlyResizing: true
  });
});

it('reports the part of a pressed pin', async () => {
  const fixture = createStateFixture({ parts: [{}] });
  const partId = fixture.state.parts[0].id;
  createMark(fixture.services, fixture.photoId, { pinNumber: 1, partId });
  const onPinPress = jest.fn();
  renderPhotoView(fixture, { onPinPress });

  await pressButton('Pin 1');

  expect(onPinPress).toHaveBeenCalledWith(partId);
});

it('shows a placeholder when the file cannot be decoded', () => {
  renderPhotoView();

  failImageLoad();

  expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
});

it('shows the replacement of a damaged photo', () => {
  const photo = renderPhotoView();
  failImageLoad();

  screen.rerender(<PhotoView photo={{ ...photo, path: 'photos/new.jpg' }} label="New photo" />);

  expect(screen.getByRole('img', { name: 'New photo' })).toBeOnTheScreen();
});
