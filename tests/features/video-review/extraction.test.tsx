import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { countStates } from '@/features/states/state-order.repository';
import type { TestServices } from '@tests/support/create-test-services';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { dragTimelineTo, renderReview } from './render-review';

const THREE_MARKERS = { markerTimesMs: [1000, 5000, 9000] };

/** The checksum is the last step of a photo, so its files exist during the delay. */
function delayPhotoWrites({ crypto }: TestServices) {
  const { computeSha256 } = crypto;
  crypto.computeSha256 = bytes => delay(1000).then(() => computeSha256(bytes));
}

it('decodes only the full-size frames of markers that were scored during review', async () => {
  const { services } = await renderReview({
    segments: [{ sharpTimesMs: [1066] }],
    markerTimesMs: [1000, 5000]
  });
  services.video.frameRequests.length = 0;

  await pressButton('Extract 2 states');
  await screen.findByText('2 states added');

  expect(services.video.frameRequests).toMatchObject([
    { timesMs: [1066], maxEdgePx: undefined },
    { timesMs: [5000], maxEdgePx: undefined }
  ]);
});

it('saves the frame that the paused player showed when sharpening is off', async () => {
  const { services } = await renderReview({ segments: [{ sharpTimesMs: [18_700] }] });
  const { frameRequests } = services.video;
  await pressControl('switch', 'Sharpen frames');
  await dragTimelineTo(0.3107);
  const stillRequest = frameRequests.findLast(request => request.maxEdgePx === 1280);
  await pressButton('Add marker');

  await pressButton('Extract 1 state');
  await screen.findByText('1 state added');

  const fullSizeRequests = frameRequests.filter(request => request.maxEdgePx === undefined);
  expect(fullSizeRequests).toMatchObject([{ timesMs: stillRequest?.timesMs }]);
});

it('extracts once when the button is tapped twice', async () => {
  const { store, projectId } = await renderReview(THREE_MARKERS);
  const button = screen.getByRole('button', { name: 'Extract 3 states' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('3 states added');

  expect(countStates(store.database, projectId)).toBe(3);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('returns to the open review without states on Cancel', async () => {
  const { app, store, projectId } = await renderReview(THREE_MARKERS);
  delayPhotoWrites(app.services);
  await pressButton('Extract 3 states');

  await pressButton('Cancel');
  await advanceTime(4000);

  expect(screen.getByRole('button', { name: 'Extract 3 states' })).toBeEnabled();
  expect(countStates(store.database, projectId)).toBe(0);
  expectConsistentStorage(app.services);
});

it('keeps the draft open and leaves no file after a kill', async () => {
  const { app, draftId } = await renderReview(THREE_MARKERS);
  delayPhotoWrites(app.services);
  await pressButton('Extract 3 states');

  const relaunchedApp = await app.relaunch();
  await relaunchedApp.openScreen('VideoReview', { draftId });

  expect(screen.getByRole('button', { name: 'Extract 3 states' })).toBeEnabled();
  expectConsistentStorage(relaunchedApp.services);
});

it('reports full storage', async () => {
  const { services } = await renderReview(THREE_MARKERS);
  services.storage.setFreeSpace(0);

  await pressButton('Extract 3 states');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

it('names the time of a marker whose frame is damaged', async () => {
  await renderReview({
    ...THREE_MARKERS,
    segments: [{ undecodableTimesMs: [5000] }],
    sharpen: false
  });

  await pressButton('Extract 3 states');

  expect(await screen.findByText(/The video is damaged at 0:05.000/)).toBeOnTheScreen();
});
