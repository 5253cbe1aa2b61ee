import { randomUUID } from 'node:crypto';

import { commitDeletion } from '@/db/file-transactions';
import type { Transaction } from '@/db/transaction';
import { deletePart } from '@/features/parts/part-deletion.repository';
import { deleteProject } from '@/features/projects/project.repository';
import { deleteSegmentsWhere } from '@/features/recording/recording.repository';
import { deleteSlotPhoto } from '@/features/states/slot.repository';
import { deleteState } from '@/features/states/state.repository';
import { deleteDraft } from '@/features/video/draft.repository';
import { appendPendingSegment, markSegmentUnplayable } from '@/features/video/segment.repository';
import { deleteVideoSource } from '@/features/video/video-source.repository';
import { resolveDocumentUri } from '@/platform/file-locations';

import { expectAtomicity } from './atomicity';
import { FAULTS } from './fault-injection';
import { createPopulatedDevice, type PopulatedDevice } from './populated-device';

const DELETIONS: Record<string, (transaction: Transaction, device: PopulatedDevice) => void> = {
  project: (transaction, { projectId }) => deleteProject(transaction, projectId),
  state: (transaction, { states }) => deleteState(transaction, states[0].id),
  'completed state with the cover': (transaction, { states }) =>
    deleteState(transaction, states[1].id),
  'detail photo': (transaction, { states }) =>
    deleteSlotPhoto(transaction, states[0].id, 'detail1'),
  part: (transaction, { states }) => deletePart(transaction, states[0].parts[0].id),
  video: (transaction, { video }) => deleteVideoSource(transaction, video.videoSourceId),
  draft: (transaction, { video }) => deleteDraft(transaction, video.draftId),
  segment: (transaction, { video }) =>
    deleteSegmentsWhere(transaction, video.videoSourceId, ({ status }) => status === 'unplayable')
};

function appendEmptySegment({ services, video: { videoSourceId } }: PopulatedDevice) {
  const segment = { id: randomUUID(), videoSourceId, path: 'videos/empty.mp4' };
  services.storage.writeFile(resolveDocumentUri(services.files, segment.path), new Uint8Array());
  services.store.runTransaction(transaction => {
    appendPendingSegment(transaction, segment);
    markSegmentUnplayable(transaction, segment.id, 0);
  });
}

describe.each(Object.entries(DELETIONS))('the deletion of a %s', (_, deleteRows) => {
  it.each(FAULTS)('is whole or absent after %s at any call', async fault => {
    const device = await createPopulatedDevice();
    appendEmptySegment(device);

    await expectAtomicity(device, fault, {
      run: ({ services }) =>
        commitDeletion(services, transaction => deleteRows(transaction, device))
    });
  });
});
