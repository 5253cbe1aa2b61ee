import { screen } from '@testing-library/react-native';

import { failCalls } from '@tests/support/fail-calls';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { openRecordSession, queryMarkerTicks, recordFor } from './render-project';

describe('before Record', () => {
  it('shows about how many minutes fit', async () => {
    await openRecordSession(({ storage }) => storage.setFreeSpace(2_100_000_000));

    expect(screen.getByText('Room for about 12 minutes')).toBeOnTheScreen();
  });

  it('says when no minute fits', async () => {
    await openRecordSession(({ storage }) => storage.setFreeSpace(100_000_000));

    expect(screen.getByText('Not enough storage to record')).toBeOnTheScreen();
  });

  it('answers a volume key with only an error haptic', async () => {
    const { app, services, readVideo } = await openRecordSession();

    await app.pressVolumeKey('up');

    expect(services.haptics.events).toEqual(['error']);
    expect(readVideo()).toBeUndefined();
  });

  it('says when the recording did not start', async () => {
    await openRecordSession(services => failCalls(services, 'recordVideo'));

    await recordFor(100);

    expect(screen.getByText('The recording did not start')).toBeOnTheScreen();
  });
});

describe('while recording', () => {
  it('confirms Mark with a haptic, a tick and a border flash', async () => {
    const { services } = await openRecordSession();
    await recordFor(1000);

    await pressButton('Mark');

    expect(services.haptics.events).toEqual(['commit']);
    expect(queryMarkerTicks()).toHaveLength(1);
    expect(screen.getByTestId('border-flash')).toBeOnTheScreen();
  });

  it('says when a marker was not saved', async () => {
    const { services } = await openRecordSession();
    await recordFor(1000);
    failCalls(services, 'commit');

    await pressButton('Mark');

    expect(screen.getByText(/That marker was not saved/)).toBeOnTheScreen();
    expect(queryMarkerTicks()).toHaveLength(0);
  });

  it('advances the timer without rendering the camera view', async () => {
    const { services } = await openRecordSession();
    await recordFor(1000);
    const { viewProps } = services.camera;

    await advanceTime(4200);

    expect(screen.getByRole('timer')).toHaveTextContent('00:05');
    expect(services.camera.viewProps).toBe(viewProps);
  });

  it('answers Mark with only an error haptic after Pause', async () => {
    const { services } = await openRecordSession();
    await recordFor(1000);
    await pressButton('Pause');

    await pressButton('Mark');

    expect(screen.getByText('Paused, not recording')).toBeOnTheScreen();
    expect(services.haptics.events).toEqual(['error']);
    expect(queryMarkerTicks()).toHaveLength(0);
  });

  it('is paused and ready to resume after an app switch', async () => {
    const { app } = await openRecordSession();
    await recordFor(2000);

    await app.setAppState('background');
    await app.setAppState('active');

    expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });

  it('keeps recording under Control Center', async () => {
    const { app, services } = await openRecordSession();
    await recordFor(2000);

    await app.setAppState('inactive');

    expect(services.camera.recording?.isPaused).toBe(false);
  });

  it('opens the review on low storage and says why until dismissed', async () => {
    const { app, services } = await openRecordSession();
    await recordFor(1000);

    services.storage.setFreeSpace(150_000_000);
    await advanceTime(30_000);

    expect(app.getRoute().name).toBe('VideoReview');
    expect(screen.getByText(/almost full. Your video and markers are saved/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('waits until the recording is saved', async () => {
    const { app, services, readVideo } = await openRecordSession();
    await recordFor(2000);
    // The probe's retry keeps the save running.
    failCalls(services, 'openPlayer');

    await pressButton('Close');
    await pressButton('Stop and save');
    const routeWhileSaving = app.getRoute().name;
    await advanceTime(1000);

    expect([routeWhileSaving, app.getRoute().name]).toEqual(['RecordSession', 'Project']);
    expect(readVideo().problem).toBeNull();
  });

  it('keeps recording when the user stays', async () => {
    const { app, services } = await openRecordSession();
    await recordFor(2000);

    await app.goBack();
    await pressButton('Stay here');

    expect(app.getRoute().name).toBe('RecordSession');
    expect(services.camera.recording).not.toBeNull();
  });
});

describe('audio', () => {
  it('records audio after the user turns it on', async () => {
    const { services, readVideo } = await openRecordSession();

    await pressControl('switch', 'Audio');
    await recordFor(1000);

    expect(services.camera.viewProps?.isAudioEnabled).toBe(true);
    expect(readVideo().hasAudio).toBe(true);
  });

  it('stays off with a notice when the microphone is denied', async () => {
    await openRecordSession(({ permissions }) => (permissions.statuses.microphone = 'denied'));

    await pressControl('switch', 'Audio');

    expect(screen.getByRole('switch', { name: 'Audio' })).not.toBeChecked();
    expect(screen.getByText(/Microphone access is off/)).toBeOnTheScreen();
  });

  it('starts on when that is the default, without a permission request', async () => {
    const { services } = await openRecordSession(({ keyValueStorage, permissions }) => {
      keyValueStorage.setValue('audioDefault', true);
      permissions.statuses.microphone = 'granted';
    });

    expect(screen.getByRole('switch', { name: 'Audio' })).toBeChecked();
    expect(services.permissions.requestedKinds).toEqual(['camera']);
  });

  it('records silently with a notice when the permission is gone at Record', async () => {
    const { services, readVideo } = await openRecordSession();
    await pressControl('switch', 'Audio');
    services.permissions.statuses.microphone = 'denied';

    await recordFor(1000);

    expect(services.camera.recording).not.toBeNull();
    expect(readVideo().hasAudio).toBe(false);
    expect(screen.getByText(/Microphone access is off/)).toBeOnTheScreen();
  });

  it('is fixed once recording starts', async () => {
    await openRecordSession();

    await recordFor(1000);

    expect(screen.getByRole('switch', { name: 'Audio' })).toBeDisabled();
  });
});
