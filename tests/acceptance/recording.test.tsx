import { screen } from '@testing-library/react-native';

import {
  openRecordSession,
  queryMarkerTicks,
  recordFor
} from '@tests/features/recording/render-project';
import { advanceTime, pressButton } from '@tests/support/user-actions';

it('check 4: pressing volume down twice during a recording shows 2 marker ticks, and the review later lists 2 markers', async () => {
  const { app } = await openRecordSession();
  await recordFor(1000);

  await app.pressVolumeKey('down');
  await advanceTime(1000);
  await app.pressVolumeKey('down');
  const tickCount = queryMarkerTicks().length;
  await pressButton('Stop');

  expect(tickCount).toBe(2);
  expect(await screen.findAllByRole('button', { name: /^Marker \d,/ })).toHaveLength(2);
});

it('check 12: a recording started with the audio toggle left alone has hasAudio = false', async () => {
  const { services, readVideo } = await openRecordSession();

  await recordFor(2000);
  await pressButton('Stop');

  expect(readVideo()).toMatchObject({ origin: 'recorded', problem: null, hasAudio: false });
  expect(services.permissions.requestedKinds).not.toContain('microphone');
});
