import { randomUUID } from 'node:crypto';

import type { Transaction } from '@/db/transaction';
import { openDraft } from '@/features/video/draft.repository';
import { addMarker } from '@/features/video/marker.repository';
import { appendPendingSegment, markSegmentPlayable } from '@/features/video/segment.repository';
import { getTimeline, insertVideoSource } from '@/features/video/video-source.repository';
import { resolveDocumentUri } from '@/platform/file-locations';

import type { TestAppServices } from './create-test-app-services';
import { createTestVideo, parseVideoScript, type VideoScript } from './test-videos';

interface DraftOptions {
  markerTimesMs?: number[];
  sharpen?: boolean;
}

export interface VideoDraftOptions extends DraftOptions {
  /** One script per segment. The default is one segment of 60 seconds. */
  segments?: Partial<VideoScript>[];
}

function writeSegment(
  services: TestAppServices,
  transaction: Transaction,
  videoSourceId: string,
  script: Partial<VideoScript>
) {
  const id = randomUUID();
  const path = `videos/${id}.mp4`;
  const uri = resolveDocumentUri(services.files, path);
  const content = createTestVideo({ width: 96, height: 54, ...script });
  const { durationMs, frameRate, width, height } = parseVideoScript(content);
  services.storage.writeFile(uri, content);
  appendPendingSegment(transaction, { id, videoSourceId, path });
  markSegmentPlayable(transaction, id, {
    durationMs,
    frameRate,
    aspectRatio: width / height,
    bytes: content.length
  });

  return uri;
}

/** Opens a draft of an existing source and returns its id. */
export function createDraft(
  services: TestAppServices,
  videoSourceId: string,
  { markerTimesMs = [], sharpen = true }: DraftOptions = {}
) {
  return services.store.runTransaction(transaction => {
    const draftId = openDraft(transaction, { id: randomUUID(), videoSourceId, sharpen });
    for (const timeMs of markerTimesMs) {
      addMarker(transaction, { id: randomUUID(), draftId, timeMs });
    }

    return draftId;
  });
}

/** Creates an imported source with playable files and an open draft. */
export function createVideoDraft(
  services: TestAppServices,
  projectId: string,
  { segments = [{}], ...draftOptions }: VideoDraftOptions = {}
) {
  const videoSourceId = randomUUID();
  const segmentUris = services.store.runTransaction(transaction => {
    insertVideoSource(transaction, {
      id: videoSourceId,
      projectId,
      hasAudio: false,
      origin: 'imported'
    });

    return segments.map(script => writeSegment(services, transaction, videoSourceId, script));
  });

  return {
    videoSourceId,
    segmentUris,
    draftId: createDraft(services, videoSourceId, draftOptions),
    timeline: getTimeline(services.store.database, videoSourceId)
  };
}
