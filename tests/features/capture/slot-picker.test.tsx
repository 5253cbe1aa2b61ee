import { screen } from '@testing-library/react-native';

import { openCamera } from '@tests/features/capture/open-camera';
import type { StateOptions } from '@tests/support/factories';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { pressButton, pressControl, typeText } from '@tests/support/user-actions';

async function takeShotAfter(precedingState: StateOptions = {}) {
  const { app, services } = await openCamera({ states: [precedingState] });
  await pressButton('Shutter');

  return { app, services, photoId: getStoredStates(services)[1].primaryPhotoId };
}

async function addNoteAndPart() {
  await pressButton('Note and parts');
  typeText('Change note', 'Clip faces left');
  await pressButton('Add part');
  typeText('Part name', 'Clip');
  await pressButton('Back to camera');
}

it('saves a shot as a new state before a slot is picked', async () => {
  const { app } = await takeShotAfter();
  expect(screen.getByRole('radio', { name: 'New state' })).toBeChecked();

  const { services } = await app.relaunch();

  expect(getStoredStates(services)).toHaveLength(2);
});

it('disables the other slots for the first state', async () => {
  await openCamera();

  await pressButton('Shutter');

  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
});

it('moves the note and parts of a shot with it to the preceding state', async () => {
  const { services, photoId } = await takeShotAfter({
    changeNote: 'Lid',
    parts: [{ name: 'Lid' }]
  });
  await addNoteAndPart();

  await pressControl('radio', 'Detail 1');

  expect(getStoredStates(services)).toMatchObject([
    {
      detail1PhotoId: photoId,
      changeNote: 'Lid\nClip faces left',
      parts: [{ name: 'Lid' }, { name: 'Clip' }]
    }
  ]);
});

it('returns the note and parts when the shot becomes a new state again', async () => {
  const { services, photoId } = await takeShotAfter({
    changeNote: 'Lid',
    parts: [{ name: 'Lid' }]
  });
  await addNoteAndPart();
  await pressControl('radio', 'Detail 1');
  await pressControl('radio', 'Parts tray');

  await pressControl('radio', 'New state');

  expect(getStoredStates(services)).toMatchObject([
    { changeNote: 'Lid', parts: [{ name: 'Lid' }], detail1PhotoId: null, trayPhotoId: null },
    { changeNote: 'Clip faces left', parts: [{ name: 'Clip' }], primaryPhotoId: photoId }
  ]);
});

it('accepts the selection with the next shot', async () => {
  const { services, photoId } = await takeShotAfter();
  await pressControl('radio', 'Parts tray');

  await pressButton('Shutter');

  expect(getStoredStates(services)).toMatchObject([{ trayPhotoId: photoId }, { position: 1 }]);
});

it('refuses a third detail photo and keeps the shot as a state', async () => {
  const { services } = await takeShotAfter({ slots: ['detail1', 'detail2'] });

  await pressControl('radio', 'Detail 1');

  expect(screen.getByText('Up to two detail photos')).toBeOnTheScreen();
  expect(getStoredStates(services)).toHaveLength(2);
});

it('says why a shot cannot move after its state gained another photo', async () => {
  const { app } = await takeShotAfter();
  await pressButton('Edit state 2');
  await pressButton('Add detail photo');
  await pressButton('Take photo');
  await pressButton('Shutter');
  await app.goBack();

  await pressControl('radio', 'Parts tray');

  expect(screen.getByText('This state has other photos')).toBeOnTheScreen();
});

it('offers the empty detail slot when the picked one is filled', async () => {
  const { services, photoId } = await takeShotAfter({ slots: ['detail1'] });
  await pressControl('radio', 'Detail 1');

  await pressButton('Use Detail 2');

  expect(getStoredStates(services)).toMatchObject([
    { detail1PhotoId: expect.any(String), detail2PhotoId: photoId }
  ]);
});

it('keeps both photos when replacing a filled slot is cancelled', async () => {
  const { services } = await takeShotAfter({ slots: ['tray'] });
  const expectedStates = getStoredStates(services);
  await pressControl('radio', 'Parts tray');

  await pressButton('Cancel');

  expect(getStoredStates(services)).toEqual(expectedStates);
});

it('replaces the photo in a filled slot after confirmation', async () => {
  const { services, photoId } = await takeShotAfter({ slots: ['tray'] });
  await pressControl('radio', 'Parts tray');

  await pressButton('Replace');

  expect(getStoredStates(services)).toMatchObject([{ trayPhotoId: photoId }]);
  expectConsistentStorage(services);
});

it.each(['New state', 'Detail 1'])('discards only the shot from %s', async slotName => {
  const { services } = await takeShotAfter({ changeNote: 'Lid' });
  await pressControl('radio', slotName);

  await pressButton('Discard');
  await pressButton('Discard');

  expect(getStoredStates(services)).toMatchObject([{ changeNote: 'Lid', detail1PhotoId: null }]);
  expectConsistentStorage(services);
});
