import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MarkupCanvas } from '@/features/markup/components/markup-canvas';
import type { OptionalSlot } from '@/features/states/photo-slots';
import { getStatePhotos } from '@/features/states/state.repository';
import { createMark } from '@tests/support/factories';
import { getStoredStates } from '@tests/support/project-fixture';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { createGuide } from './guide-fixture';
import { listLoadedPhotoPaths, renderGuide } from './render-guide';

async function openOverlay({ slots = [] as OptionalSlot[], tab = 'Primary' } = {}) {
  const guide = createGuide({ states: [{ slots }, {}], completedCount: 1 });
  const [state] = guide.states;
  createMark(guide.services, state.primaryPhotoId);
  const app = await renderGuide(guide);
  await pressControl('tab', tab);
  await pressButton('Overlay');

  return { ...guide, app, getPhotos: () => getStatePhotos(guide.store.database, state.id) };
}

function getTargetOpacity() {
  return getAnimatedStyle(screen.getByTestId('overlay-target')).opacity;
}

async function slideOpacity(opacity: number) {
  const slider = screen.getByRole('slider', { name: 'Photo opacity' });
  fireEvent(slider, 'valueChange', opacity);
  fireEvent(slider, 'slidingComplete', opacity);
  await advanceTime(50);
}

describe('the target photo', () => {
  it('is the photo of the selected tab', async () => {
    const { getPhotos } = await openOverlay({ slots: ['tray'], tab: 'Tray' });

    expect(listLoadedPhotoPaths()).toEqual([getPhotos().tray?.path]);
  });

  it('starts at half opacity', async () => {
    await openOverlay();

    expect(getTargetOpacity()).toBe(0.5);
  });

  it('follows the opacity slider', async () => {
    await openOverlay();

    await slideOpacity(0.8);

    expect(getTargetOpacity()).toBe(0.8);
    expect(screen.getByText('80%', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps its opacity after a relaunch', async () => {
    const { app, projectId } = await openOverlay();
    await slideOpacity(0);

    await (await app.relaunch()).openScreen('Guide', { projectId });
    await pressButton('Overlay');

    expect(getTargetOpacity()).toBe(0);
  });

  it('alternates with the live view while Blink is on', async () => {
    await openOverlay();
    const opacities = [];

    await pressControl('switch', 'Blink');
    for (const delayMs of [300, 600, 600]) {
      await advanceTime(delayMs);
      opacities.push(getTargetOpacity());
    }

    expect(opacities).toEqual([1, 0, 1]);
  });

  it('loses its marks when Markup is turned off', async () => {
    await openOverlay();
    const target = screen.getByTestId('overlay-target');
    expect(target.findAllByType(MarkupCanvas)).toHaveLength(1);

    await pressControl('switch', 'Markup');

    expect(target.findAllByType(MarkupCanvas)).toHaveLength(0);
  });

  it('still fills the 390 by 520 viewfinder after a quarter turn', async () => {
    await openOverlay();

    await pressButton('Turn photo');

    expect(screen.getByTestId('rotated-view')).toHaveStyle({
      width: 520,
      height: 390,
      transform: [{ rotate: '90deg' }]
    });
  });
});

describe('a shot', () => {
  it('fills the chosen slot and leaves the progress unchanged', async () => {
    const { services, getPhotos, getProgress } = await openOverlay();
    const progressBefore = getProgress();
    await pressButton('Shutter');

    await pressButton(/Tray/);

    await screen.findByText('Saved as Tray');
    expect(getPhotos().tray).toBeDefined();
    expect(getProgress()).toEqual(progressBefore);
    expectConsistentStorage(services);
  });

  it.each([/Primary/, /Tray/])('does not replace the %s photo unconfirmed', async slotLabel => {
    const { getPhotos } = await openOverlay({ slots: ['tray'] });
    const photosBefore = getPhotos();
    await pressButton('Shutter');
    await pressButton(slotLabel);

    await pressButton('Cancel');

    expect(getPhotos()).toEqual(photosBefore);
  });

  it('is refused as a third detail photo', async () => {
    await openOverlay({ slots: ['detail1', 'detail2'] });
    await pressButton('Shutter');

    await pressButton(/Detail 1/);

    expect(screen.getByText('Up to two detail photos')).toBeOnTheScreen();
  });

  it('can be saved again after full storage', async () => {
    const { services, getPhotos } = await openOverlay();
    await pressButton('Shutter');
    services.storage.setFreeSpace(0);
    await pressButton(/Tray/);
    await pressButton('OK');
    services.storage.setFreeSpace(1_000_000_000);

    await pressButton(/Tray/);

    expect(getPhotos().tray).toBeDefined();
  });

  it('leaves no file when it is discarded', async () => {
    const { services } = await openOverlay();
    await pressButton('Shutter');
    await pressButton('Discard');

    await pressButton('Discard');

    expectConsistentStorage(services);
  });

  it('stays in the project as an unsaved photo when its sheet is closed', async () => {
    const { app, projectId } = await openOverlay();
    await pressButton('Shutter');
    await pressButton('Close');

    await app.openScreen('Project', { projectId });

    expect(screen.getByRole('button', { name: /1 unsaved photo/ })).toBeOnTheScreen();
  });

  it('can be saved to a slot of its state after a kill', async () => {
    const { app } = await openOverlay();
    await pressButton('Shutter');
    const { services } = await app.relaunch();
    await pressButton(/1 unsaved photo/);

    await pressButton(/Tray/);

    expect(getStoredStates(services)).toMatchObject([{ trayPhotoId: expect.any(String) }, {}]);
    expectConsistentStorage(services);
  });

  it('keeps the camera open until the picture is taken', async () => {
    const { app, services } = await openOverlay();
    jest.spyOn(services.camera, 'takePicture').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Shutter');

    await pressButton('Close');

    expect(app.getRoute().name).toBe('OverlayCamera');
  });
});

it('leaves the volume keys to the system', async () => {
  const { app, services } = await openOverlay();
  const levelBefore = services.volume.level;
  await advanceTime(1000);

  await app.pressVolumeKey('up');
  await advanceTime(1000);

  expect(services.volume.level).toBeGreaterThan(levelBefore);
  expect(services.camera.pictureCount).toBe(0);
});

it('offers Open settings when the camera permission is denied', async () => {
  const guide = createGuide({ completedCount: 0 });
  guide.services.permissions.statuses.camera = 'denied';
  await renderGuide(guide);

  await pressButton('Overlay');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
