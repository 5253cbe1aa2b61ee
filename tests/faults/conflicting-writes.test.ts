import { getMarks } from '@/features/markup/markup.repository';
import { PhotoChangedError } from '@/features/photos/photo-changed-error';
import { findPhoto } from '@/features/photos/photo.repository';
import { movePartsToPreviousState } from '@/features/states/part-move.repository';
import { swapWithPrimary } from '@/features/states/slot.repository';
import { mergeStateIntoSlot, splitSlotIntoState } from '@/features/states/state-merge.repository';
import { rotatePhotoClockwise, saveSlotPhoto } from '@/features/states/state-photo.service';
import { createMark } from '@tests/support/factories';
import { createProjectFixture, getStoredStates } from '@tests/support/project-fixture';
import { listMediaPaths } from '@tests/support/storage-consistency';

it('deletes no photo that enters a slot while its replacement is being saved', async () => {
  const { services, runTransaction, states } = createProjectFixture([{ slots: ['detail1'] }]);
  const [{ id: stateId, primaryPhotoId: replacedPhotoId }] = states;
  const expectedPaths = listMediaPaths(services);
  const sourceUri = await services.camera.takePicture();

  const replacement = saveSlotPhoto(services, {
    stateId,
    slot: 'primary',
    sourceUri,
    replacedPhotoId
  });
  runTransaction(transaction => swapWithPrimary(transaction, stateId, 'detail1'));

  await expect(replacement).rejects.toThrow(PhotoChangedError);
  expect(listMediaPaths(services)).toEqual(expectedPaths);
});

it('turns a photo and its marks once when two rotations overlap', async () => {
  const { services, database, states } = createProjectFixture(1);
  const photo = findPhoto(database, states[0].primaryPhotoId)!;
  createMark(services, photo.id, { x1: 0, y1: 0 });

  await Promise.allSettled([
    rotatePhotoClockwise(services, photo),
    rotatePhotoClockwise(services, photo)
  ]);

  expect(findPhoto(database, photo.id)?.width).toBe(photo.height);
  expect(getMarks(database, photo.id)).toMatchObject([{ x1: 1, y1: 0 }]);
});

it('does not move back a part that changed state after the merge when the merge is undone', () => {
  const { services, runTransaction, projectId, states } = createProjectFixture([
    {},
    {},
    { parts: [{}] }
  ]);
  const stateId = states[1].id;
  const mergeRecord = runTransaction(transaction =>
    mergeStateIntoSlot(transaction, { stateId: states[2].id, targetStateId: stateId, slot: 'tray' })
  );
  runTransaction(transaction => movePartsToPreviousState(transaction, projectId, 1));

  runTransaction(transaction =>
    splitSlotIntoState(transaction, { stateId, slot: 'tray', newStateId: 'new', mergeRecord })
  );

  expect(getStoredStates(services).map(state => state.parts.length)).toEqual([1, 0, 0]);
});
