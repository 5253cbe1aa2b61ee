import { screen } from '@testing-library/react-native';

import { countStates } from '@/features/states/state-order.repository';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { createState } from '@tests/support/factories';
import { expectConsistentStorage } from '@tests/support/storage-consistency';
import { pressButton } from '@tests/support/user-actions';
import { createVideoDraft } from '@tests/support/video-factories';

import { openProject } from './render-project';

async function openExtractedVideo() {
  const context = await openProject((services, projectId) => {
    const { videoSourceId, draftId } = createVideoDraft(services, projectId);
    createState(services, projectId, { sourceVideoId: videoSourceId, sourceTimeMs: 1000 });
    services.store.runTransaction(transaction =>
      updateOpenDraft(transaction, draftId, { status: 'extracted' })
    );
  });
  await context.app.openScreen('SourceVideos', { projectId: context.projectId });

  return context;
}

it("lists a video's length, size and states", async () => {
  const { readVideo } = await openExtractedVideo();

  const expectedText = `1:00 · ${readVideo().sizeBytes} B · Silent 1 state extracted`;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('deletes a video and keeps its states', async () => {
  const { services, projectId } = await openExtractedVideo();

  await pressButton(/^Delete video: Imported today/);
  await pressButton('Delete video');

  expect(screen.getByText('No videos')).toBeOnTheScreen();
  expect(countStates(services.store.database, projectId)).toBe(1);
  expectConsistentStorage(services);
});

it('reviews a video again in a new draft', async () => {
  const { app, readVideo } = await openExtractedVideo();

  await pressButton('Review again');

  const params = { draftId: readVideo().openDraftId };
  expect(app.getRoute()).toMatchObject({ name: 'VideoReview', params });
});

it('shows no draft card for a second review that is left without a marker', async () => {
  const { app } = await openExtractedVideo();
  await pressButton('Review again');

  await app.goBack();
  await app.goBack();

  expect(app.getRoute().name).toBe('Project');
  expect(screen.queryByText('Unfinished video review')).toBeNull();
});
