import { Platform } from 'react-native';

import { TimelinePlayer } from '@/features/video/timeline-player';

import { runAcrossAppSwitch } from './background-decoder';
import { createVideoFixture } from './video-fixture';

async function openTimelinePlayer() {
  const fixture = createVideoFixture({
    segments: Array(3).fill({ durationMs: 1000, frameRate: 25 })
  });
  const player = new TimelinePlayer(fixture.services, fixture.timeline);
  player.open();
  await jest.advanceTimersByTimeAsync(0);

  return { ...fixture, player, video: fixture.services.video };
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('plays on into the next segment', async () => {
  const { player, video, segmentUris } = await openTimelinePlayer();

  player.play();
  await jest.advanceTimersByTimeAsync(1400);

  expect(player.getTimeMs()).toBe(1400);
  expect(video.openPlayers).toMatchObject([{ uri: segmentUris[1], isPlaying: true }]);
});

it('pauses on the last frame of the last segment', async () => {
  const { player } = await openTimelinePlayer();

  player.play();
  await jest.advanceTimersByTimeAsync(4000);

  expect(player.store.getState()).toMatchObject({ timeMs: 2960, mode: 'paused' });
});

it('plays from the start when it is at the end', async () => {
  const { player } = await openTimelinePlayer();
  player.seekTo(3000);

  player.play();

  expect(player.getTimeMs()).toBe(0);
});

it('ends on the segment of the last of several rapid seeks', async () => {
  const { player, video, segmentUris } = await openTimelinePlayer();

  player.seekTo(1200);
  player.seekTo(2400);
  await jest.advanceTimersByTimeAsync(0);

  expect(video.openPlayers).toMatchObject([{ uri: segmentUris[2], timeMs: 410 }]);
});

it('seeks a quarter of a frame before the frame on Android', async () => {
  const { player, video } = await openTimelinePlayer();
  jest.replaceProperty(Platform, 'OS', 'android');

  player.seekTo(400);

  expect(video.openPlayers[0].timeMs).toBe(390);
});

it('turns scrubbing mode off before it plays', async () => {
  const { player, video } = await openTimelinePlayer();
  player.seekTo(400, 'scrubbing');

  player.play();

  expect(video.openPlayers).toMatchObject([{ isScrubbing: false, isPlaying: true }]);
});

it('pauses at a segment whose file is missing', async () => {
  const { services, player, segmentUris } = await openTimelinePlayer();
  services.storage.removeFile(segmentUris[1]);

  player.play();
  await jest.advanceTimersByTimeAsync(1400);

  expect(player.store.getState()).toMatchObject({ mode: 'paused', isSegmentUnreadable: true });
});

it('does not report a segment that loads across an app switch as unreadable', async () => {
  const { services, player } = await openTimelinePlayer();

  await runAcrossAppSwitch(services, () => player.seekTo(1200));

  expect(player.store.getState().isSegmentUnreadable).toBe(false);
});

it('releases a player that finishes loading after release', async () => {
  const { player, video } = await openTimelinePlayer();
  player.seekTo(1200);

  player.release();
  await jest.advanceTimersByTimeAsync(0);

  expect(video.openPlayers).toEqual([]);
});
