import { importVideo } from '@/features/recording/video-import.service';
import { extractDraft } from '@/features/video-review/extraction.service';
import { updateOpenDraft } from '@/features/video/draft.repository';
import { FrameSource } from '@/features/video/frame-source';
import {
  exportToBytes,
  importFromBytes
} from '@tests/features/project-files/project-file-fixtures';
import { createTestVideo } from '@tests/support/test-videos';

import { expectAtomicity } from './atomicity';
import { FAULTS } from './fault-injection';
import { createPopulatedDevice } from './populated-device';

describe.each(FAULTS)('after %s at any call', fault => {
  it('a video import is whole or absent', async () => {
    const device = await createPopulatedDevice();
    const content = { name: 'bench.mp4', bytes: createTestVideo({ width: 32, height: 18 }) };

    await expectAtomicity(device, fault, {
      run: ({ services, projectId }) =>
        importVideo(services, projectId, services.filePicker.createExternalFile(content))
    });
  });

  it('an extraction is whole or absent', async () => {
    const device = await createPopulatedDevice();
    const { draftId, timeline } = device.video;
    const { signal } = new AbortController();
    device.services.store.runTransaction(transaction =>
      updateOpenDraft(transaction, draftId, { sharpen: false })
    );

    await expectAtomicity(device, fault, {
      run: ({ services }) =>
        extractDraft(services, new FrameSource(services, timeline), draftId, { signal })
    });
  });

  it('a project import is whole or absent', async () => {
    const device = await createPopulatedDevice();
    const bytes = await exportToBytes(device.services, device.projectId);

    await expectAtomicity(device, fault, {
      run: ({ services }) => importFromBytes(services, bytes)
    });
  });
});
