import { Platform } from 'react-native';

import type { AppServices } from '@/db/app-services';
import { commitWithFiles } from '@/db/file-transactions';
import { hasAudioTrack } from '@/features/recording/mp4-tracks';
import { createNewVideo, createSegmentPath } from '@/features/recording/new-video';
import { appendVideoSegment } from '@/features/recording/recording.repository';
import { markSegmentPlayable } from '@/features/video/segment.repository';
import { probeVideo, type VideoMeasurements } from '@/features/video/video-probe.service';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { ExternalFile } from '@/platform/services/file-exchange';

const CONTAINER_EXTENSION = /\.(mov|m4v|3gp|webm|mkv)$/;

export class UnplayableVideoError extends Error {
  override readonly name = 'UnplayableVideoError';
}

interface VideoFile extends VideoMeasurements {
  bytes: number;
  hasAudio: boolean;
}

async function transferVideo(
  { filePicker, files, video }: AppServices,
  file: ExternalFile,
  uri: string
): Promise<VideoFile> {
  await filePicker.transferFile(file, uri);
  const bytes = (await files.getFileInfo(uri))?.sizeBytes ?? 0;
  // A truncated copy whose index is at the start would pass the probe.
  if (bytes < (file.sizeBytes ?? 0)) {
    throw new Error(`Transferred ${bytes} of ${file.sizeBytes} bytes to ${uri}`);
  }
  if (bytes === 0) {
    throw new UnplayableVideoError(`${file.name} has 0 bytes`);
  }
  const measurements = await probeVideo(video, uri).catch((error: unknown) => {
    throw new UnplayableVideoError(`${file.name} failed the video probe`, { cause: error });
  });
  return { ...measurements, bytes, hasAudio: await hasAudioTrack(files, uri) };
}

/**
 * Copies `file` into private storage and returns the id of its draft. A failure, such as
 * `StorageFullError` or `UnplayableVideoError`, leaves no row or file.
 */
export async function importVideo(
  services: AppServices,
  projectId: string,
  file: ExternalFile
): Promise<string> {
  const newVideo = createNewVideo(services, projectId, 'imported');
  const segmentId = services.crypto.createUuid();
  const extension = CONTAINER_EXTENSION.exec(file.name.toLowerCase())?.[1] ?? 'mp4';
  const path = createSegmentPath(segmentId, extension);

  try {
    await commitWithFiles(services, {
      paths: [path],
      // The iOS picker has already made the copy, and moving it needs no space.
      requiredBytes: Platform.OS === 'ios' ? 0 : (file.sizeBytes ?? 0),
      writeFiles: () => transferVideo(services, file, resolveDocumentUri(services.files, path)),
      writeRows: (transaction, { hasAudio, ...videoFile }) => {
        appendVideoSegment(transaction, { ...newVideo, hasAudio }, { id: segmentId, path });
        markSegmentPlayable(transaction, segmentId, videoFile);
      }
    });
  } catch (error) {
    await Promise.allSettled([services.filePicker.releaseFile(file)]);
    throw error;
  }
  return newVideo.draftId;
}
