import { savePendingShot } from '@/features/capture/pending-shot.service';
import { getSlotDestination } from '@/features/capture/shot-destination.repository';
import { deleteState } from '@/features/states/state.repository';
import { createShotFixture, listPhotoWidths } from '@tests/features/capture/shot-fixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [0, 1, 2],
  [2, 0, 1],
  [2, 1, 0]
])('keeps the captured order of shots saved in the order %i, %i, %i', async (...indexes) => {
  const { services, takeShot } = createShotFixture();
  const shots = [await takeShot(10), await takeShot(20), await takeShot(30)];

  for (const index of indexes) {
    await savePendingShot(services, shots[index]);
  }

  expect(listPhotoWidths(services)).toEqual([48, 10, 20, 30, 48]);
});

it('saves a shot for a deleted state at the position of that state', async () => {
  const { services, database, runTransaction, states, takeShot } = createShotFixture();
  const shot = await takeShot(10, getSlotDestination(database, states[0].id));
  runTransaction(transaction => deleteState(transaction, states[0].id));

  await savePendingShot(services, shot);

  expect(listPhotoWidths(services)).toEqual([10, 48]);
});

it('keeps the insertion point among states that are dated in the future', async () => {
  const { services, takeShot } = createShotFixture();
  jest.setSystemTime(Date.now() - 60_000);

  await savePendingShot(services, await takeShot(10));

  expect(listPhotoWidths(services)).toEqual([48, 10, 48]);
});
