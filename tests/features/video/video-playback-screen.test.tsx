import { screen } from '@testing-library/react-native';

import { findVideoSource } from '@/features/video/video-source.repository';
import { renderApp } from '@tests/support/render-app';
import { advanceTime, pressButton } from '@tests/support/user-actions';

import { createVideoFixture } from './video-fixture';

const TWO_SEGMENTS = [{ durationMs: 5000 }, { durationMs: 5000 }];

async function watchVideo(
  { services, videoSourceId } = createVideoFixture({ segments: TWO_SEGMENTS })
) {
  const app = await renderApp(services);
  await app.openScreen('VideoPlayback', { videoSourceId, timeMs: 7000 });

  return app;
}

it('plays from the time of the state', async () => {
  await watchVideo();

  await advanceTime(500);

  expect(screen.getByText('0:07.500')).toBeOnTheScreen();
});

it('returns to the time of the state on Replay', async () => {
  await watchVideo();
  await advanceTime(500);

  await pressButton('Replay from this state');

  expect(screen.getByText('0:07.000')).toBeOnTheScreen();
});

it('pauses when the app goes to the background', async () => {
  const app = await watchVideo();

  await app.setAppState('background');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('releases every player when the screen closes', async () => {
  const app = await watchVideo();

  await app.goBack();

  expect(app.services.video.openPlayers).toEqual([]);
});

it('keeps the timeline when only one segment is missing', async () => {
  const fixture = createVideoFixture({ segments: TWO_SEGMENTS });
  fixture.services.storage.removeFile(fixture.segmentUris[1]);

  await watchVideo(fixture);

  expect(screen.getByText('This part of the video is missing or damaged.')).toBeOnTheScreen();
  expect(screen.getByRole('slider', { name: 'Timeline' })).toBeOnTheScreen();
});

it('deletes a damaged video from its placeholder and leaves the screen', async () => {
  const fixture = createVideoFixture();
  fixture.services.storage.writeFile(fixture.segmentUris[0], new Uint8Array(10));
  const app = await watchVideo(fixture);

  await pressButton('Delete video');
  await pressButton('Delete video');

  expect(findVideoSource(app.services.store.database, fixture.videoSourceId)).toBeUndefined();
  expect(app.getRoute().name).toBe('Projects');
});

it('plays after Try again when the failure was temporary', async () => {
  const fixture = createVideoFixture();
  jest
    .spyOn(fixture.services.video, 'openPlayer')
    .mockRejectedValue(new Error('No decoder is free'));
  await watchVideo(fixture);
  jest.mocked(fixture.services.video.openPlayer).mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
