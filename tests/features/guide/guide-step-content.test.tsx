import { fireEvent, screen } from '@testing-library/react-native';

import { videoSources } from '@/db/schema/video-tables';
import { getStatePhotos } from '@/features/states/state.repository';
import { createMark, createState } from '@tests/support/factories';
import { advanceTime, pressButton, pressControl } from '@tests/support/user-actions';

import { createGuide } from './guide-fixture';
import { listLoadedPhotoPaths, renderGuide } from './render-guide';

/** The current step has pin 1 for its cover on the primary photo and pin 2 for its screw on a detail. */
function createGuideWithPins() {
  const guide = createGuide({
    states: [
      { slots: ['detail1'] },
      { slots: ['detail1'], parts: [{ name: 'Cover' }, { name: 'Screw' }] }
    ],
    completedCount: 0
  });
  const { id, parts, primaryPhotoId, detail1PhotoId } = guide.states[1];
  createMark(guide.services, primaryPhotoId, { pinNumber: 1, partId: parts[0].id });
  createMark(guide.services, detail1PhotoId!, { pinNumber: 2, partId: parts[1].id });

  return { ...guide, photos: getStatePhotos(guide.store.database, id) };
}

describe('photos', () => {
  it('disables the tab of an empty slot', async () => {
    await renderGuide(createGuideWithPins());

    expect(screen.getByRole('tab', { name: 'Detail 2' })).toBeDisabled();
  });

  it('shows the photo of the selected tab', async () => {
    const guide = createGuideWithPins();
    await renderGuide(guide);

    await pressControl('tab', 'Detail 1');

    expect(listLoadedPhotoPaths()).toEqual([guide.photos.detail1?.path]);
  });

  it('opens the next step on its primary photo', async () => {
    await renderGuide(createGuideWithPins());
    await pressControl('tab', 'Detail 1');

    await pressButton('Done, next');

    expect(screen.getByRole('tab', { name: 'Primary' })).toBeSelected();
  });

  it("prefetches only the next step's photo", async () => {
    const guide = createGuide({ states: 5, order: 'forward', completedCount: 2 });
    const photos = guide.states.map(({ id }) => getStatePhotos(guide.store.database, id).primary!);

    await renderGuide(guide);

    expect(listLoadedPhotoPaths({ includeHiddenElements: true })).toEqual([
      photos[1].thumbnailPath,
      photos[2].path,
      photos[3].path
    ]);
  });

  it("opens the previous step's photo from the Before thumbnail", async () => {
    const guide = createGuide({ completedCount: 1 });
    const app = await renderGuide(guide);

    await pressButton('Before: photo of step 1');

    expect(app.getRoute().params).toEqual({
      photoId: guide.states[2].primaryPhotoId,
      title: 'Before step 2'
    });
  });

  it("plays a state's video from the time of its frame", async () => {
    const guide = createGuide({ completedCount: 0 });
    const { projectId } = guide;
    const source = { durationMs: 9000, hasAudio: false, createdAt: new Date() };
    guide.store.database
      .insert(videoSources)
      .values({ id: 'video', projectId, origin: 'imported', ...source })
      .run();
    createState(guide.services, projectId, { sourceVideoId: 'video', sourceTimeMs: 0 });
    const app = await renderGuide(guide);

    await pressButton('Watch video');

    expect(app.getRoute().params).toEqual({ videoSourceId: 'video', timeMs: 0 });
  });
});

describe('parts', () => {
  it("shows the state's parts under their heading and container label", async () => {
    await renderGuide(createGuide({ completedCount: 2 }));

    for (const text of ['Put back', '3 parts', 'Bag A', '2 × Screw', 'Long one on the left']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('counts a single part, whose row can be below the viewport', async () => {
    await renderGuide(createGuide({ completedCount: 1 }));

    expect(screen.getByText('1 part')).toBeOnTheScreen();
  });

  it('keeps a checked part after a kill', async () => {
    const guide = createGuide({ completedCount: 1 });
    const app = await renderGuide(guide);
    await pressControl('checkbox', '1 × Battery');

    const relaunchedApp = await app.relaunch();
    await relaunchedApp.openScreen('Guide', { projectId: guide.projectId });

    expect(screen.getByRole('checkbox', { name: '1 × Battery' })).toBeChecked();
  });

  it('unchecks a part on the second press', async () => {
    await renderGuide(createGuide({ completedCount: 1 }));
    await pressControl('checkbox', '1 × Battery');

    await pressControl('checkbox', '1 × Battery');

    expect(screen.getByRole('checkbox', { name: '1 × Battery' })).not.toBeChecked();
  });

  it("shows and highlights a row's pins, also on another photo", async () => {
    await renderGuide(createGuideWithPins());

    await pressButton(/1 × Screw/);

    expect(screen.getByRole('tab', { name: 'Detail 1' })).toBeSelected();
    expect(screen.getAllByLabelText('Pin 2')[0]).toBeSelected();
  });

  it('names the photo of a pin that is not on the visible photo', async () => {
    await renderGuide(createGuideWithPins());

    expect(screen.getByRole('button', { name: /1 × Screw/ })).toHaveTextContent(/Detail 1/);
    expect(screen.getByRole('button', { name: /1 × Cover/ })).not.toHaveTextContent(/Primary/);
  });

  it('checks a part without pins when its row is pressed', async () => {
    await renderGuide(createGuide({ completedCount: 1 }));

    await pressButton(/1 × Battery/);

    expect(screen.getByRole('checkbox', { name: '1 × Battery' })).toBeChecked();
  });

  it("highlights a pin's row", async () => {
    await renderGuide(createGuideWithPins());
    const [pinOnPhoto] = screen.getAllByLabelText('Pin 1');

    fireEvent.press(pinOnPhoto);

    expect(screen.getByRole('button', { name: /1 × Cover/ })).toBeSelected();
    expect(screen.getByRole('button', { name: /1 × Screw/ })).not.toBeSelected();
  });
});

it('keeps the screen awake only while a step is shown', async () => {
  const app = await renderGuide(createGuide({ completedCount: 0 }));
  expect(app.services.keepAwake.isAwake).toBe(true);

  await app.goBack();

  expect(app.services.keepAwake.isAwake).toBe(false);
});

it('runs the same statements and mounts the same steps for 60 and 600 states', async () => {
  async function measureStep(stateCount: number) {
    const app = await renderGuide(createGuide({ states: stateCount, completedCount: 30 }));
    const { statements } = app.services.database;
    await advanceTime(1000);
    statements.length = 0;
    await pressButton('Done, next');
    const mountedStepCount = screen.getAllByLabelText(/^Step \d+,/).length;
    screen.unmount();

    return { statementCount: statements.length, mountedStepCount };
  }

  expect(await measureStep(600)).toEqual(await measureStep(60));
});
