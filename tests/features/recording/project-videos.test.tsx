import { screen } from '@testing-library/react-native';

import { appendPendingSegment, markSegmentUnplayable } from '@/features/video/segment.repository';
import { failCalls } from '@tests/support/fail-calls';
import { expectConsistentStorage, listMediaPaths } from '@tests/support/storage-consistency';
import { createTestVideo } from '@tests/support/test-videos';
import { advanceTime, pressButton } from '@tests/support/user-actions';
import { createVideoDraft } from '@tests/support/video-factories';

import { readVideos } from './recorder-fixture';
import { openProject, openRecordSession, recordFor } from './render-project';

const DRAFT_CARD = /^Resume unfinished video review/;

describe('Import video', () => {
  it('works when the camera is denied', async () => {
    const { app } = await openRecordSession(({ permissions, filePicker }) => {
      permissions.statuses.camera = 'denied';
      filePicker.queueSelection({ name: 'repair.mp4', bytes: createTestVideo() });
    });
    await screen.findByRole('button', { name: 'Open settings' });
    await pressButton('Close');

    await pressButton('Import video');

    expect(app.getRoute().name).toBe('VideoReview');
  });

  it('says on iOS how to get a video from Photos into Files when none is picked', async () => {
    await openProject();

    await pressButton('Import video');

    expect(screen.getByText(/tap Share, then Save to Files/)).toBeOnTheScreen();
  });

  it('names a file that is not a video', async () => {
    await openProject(({ filePicker }) =>
      filePicker.queueSelection({ name: 'notes.mp4', bytes: Buffer.from('Not a video') })
    );

    await pressButton('Import video');

    expect(screen.getByText(/“notes.mp4” is damaged, or is not a video/)).toBeOnTheScreen();
  });
});

describe('draft cards', () => {
  it('reopens a recording with its markers after a kill', async () => {
    const { app, projectId } = await openRecordSession();
    await recordFor(2000);
    await pressButton('Mark');

    const nextApp = await app.relaunch();
    await nextApp.openScreen('Project', { projectId });
    await pressButton('Resume unfinished video review, 0:02, 1 marker, Today');

    expect(screen.getByRole('button', { name: 'Extract 1 state' })).toBeOnTheScreen();
  });

  it('reports an unplayable recording and deletes it on request', async () => {
    const { app, projectId } = await openRecordSession();
    await recordFor(2000);
    const nextApp = await app.relaunch({ isRecordingPlayable: false });
    await nextApp.openScreen('Project', { projectId });

    await pressButton('Delete: This recording won’t play');
    await pressButton('Delete recording');

    expect(readVideos(nextApp.services, projectId)).toEqual([]);
    expect(listMediaPaths(nextApp.services)).toEqual([]);
  });

  it('deletes only the unplayable part of a recording', async () => {
    const { app, projectId } = await openRecordSession(({ camera }) => (camera.canPause = false));
    await recordFor(2000);
    await pressButton('Pause');
    await pressButton('Resume');
    const nextApp = await app.relaunch({ isRecordingPlayable: false });
    await nextApp.openScreen('Project', { projectId });

    await pressButton('Delete: Part of a recording won’t play');
    await pressButton('Delete part');

    expect(screen.getByRole('button', { name: DRAFT_CARD })).toBeOnTheScreen();
    expect(readVideos(nextApp.services, projectId)).toMatchObject([{ problem: null }]);
    expectConsistentStorage(nextApp.services);
  });

  it('offers no retry for an unplayable part that has no file', async () => {
    await openProject((services, projectId) => {
      const { videoSourceId } = createVideoDraft(services, projectId);
      services.store.runTransaction(transaction => {
        appendPendingSegment(transaction, { id: 'empty', videoSourceId, path: 'videos/empty.mp4' });
        markSegmentUnplayable(transaction, 'empty', 0);
      });
    });

    expect(screen.getByText('Part of a recording won’t play')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('completes an unsaved recording on Try again', async () => {
    const { services } = await openRecordSession();
    await recordFor(2000);
    const removeFailure = failCalls(services, 'moveFile', Infinity);
    await pressButton('Stop');
    await pressButton('OK');
    removeFailure();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: DRAFT_CARD })).toBeOnTheScreen();
  });

  it("deletes the camera's file with an unsaved recording", async () => {
    const { services } = await openRecordSession();
    await recordFor(2000);
    failCalls(services, 'moveFile', Infinity);
    await pressButton('Stop');
    await pressButton('OK');

    await pressButton('Delete: Recording not saved yet');
    await pressButton('Delete video');

    expect(services.storage.listCachePaths()).toEqual([]);
  });

  it('makes an open draft the main action of a project without states', async () => {
    const { app } = await openProject(createVideoDraft);

    await pressButton('Finish video review');

    expect(app.getRoute().name).toBe('VideoReview');
  });

  it('shows three drafts and links to the rest', async () => {
    await openProject((services, projectId) =>
      Array.from({ length: 5 }, () => createVideoDraft(services, projectId))
    );

    expect(screen.getAllByRole('button', { name: DRAFT_CARD })).toHaveLength(3);
    expect(screen.getByRole('button', { name: '2 more unfinished videos' })).toBeOnTheScreen();
  });

  it('releases its player after decoding the poster', async () => {
    const { services } = await openProject(createVideoDraft);

    await advanceTime(100);

    expect(services.video.frameRequests).toHaveLength(1);
    expect(services.video.openPlayers).toEqual([]);
  });
});
