import type { AppServices } from '@/db/app-services';
import { InterruptedWriteError } from '@/db/file-transactions';
import { getPendingPaths } from '@/db/pending-deletions';
import { findProject } from '@/features/projects/project.repository';
import { createStateFromPhoto } from '@/features/states/state-photo.service';
import { getFileName, resolveDocumentUri, storeCacheFile } from '@/platform/file-locations';
import type { FileService } from '@/platform/services/files';

// Encoding a photo takes seconds, and shots can queue up. A picture waits in this directory, with
// its destination in its name, so that the next launch can save it after a kill.
const PENDING_SHOT_DIRECTORY = 'pending-shots/';
const FIELD_SEPARATOR = '_';

export interface ShotDestination {
  projectId: string;
  /** The number of states after the insertion point. */
  followingStateCount: number;
}

interface PendingShot extends ShotDestination {
  /** Relative to the document directory. */
  path: string;
  takenAtMs: number;
}

function parseFileName(fileName: string): PendingShot {
  const [takenAtMs, projectId, followingStateCount] = fileName.split(FIELD_SEPARATOR);
  return {
    path: PENDING_SHOT_DIRECTORY + fileName,
    takenAtMs: Number(takenAtMs),
    projectId,
    followingStateCount: Number(followingStateCount)
  };
}

/** Moves the camera's file at `pictureUri` to private storage, or deletes it after a failure. */
export async function storePendingShot(
  { files, crypto }: AppServices,
  pictureUri: string,
  { projectId, followingStateCount }: ShotDestination
): Promise<PendingShot> {
  const fields = [Date.now(), projectId, followingStateCount, crypto.createUuid()];
  const shot = parseFileName(`${fields.join(FIELD_SEPARATOR)}.jpg`);
  await storeCacheFile(files, pictureUri, shot.path);
  return shot;
}

async function listPendingShots(files: FileService): Promise<PendingShot[]> {
  const shotFiles = await files.listFiles(resolveDocumentUri(files, PENDING_SHOT_DIRECTORY));
  return shotFiles
    .map(({ uri }) => getFileName(uri))
    .sort()
    .map(parseFileName);
}

async function deleteShotFiles(files: FileService, shots: PendingShot[]): Promise<void> {
  await Promise.allSettled(
    shots.map(shot => files.deleteFile(resolveDocumentUri(files, shot.path)))
  );
}

function commitPendingShot(
  services: AppServices,
  { path, projectId, followingStateCount }: PendingShot
): Promise<string> {
  return createStateFromPhoto(services, {
    projectId,
    sourceUri: resolveDocumentUri(services.files, path),
    followingStateCount,
    obsoletePaths: [path]
  });
}

/** Saves `shot` as a new state and returns the state's id. A failure deletes the shot. */
export async function savePendingShot(services: AppServices, shot: PendingShot): Promise<string> {
  try {
    return await commitPendingShot(services, shot);
  } catch (error) {
    // After an interruption, the restarted app recovers the shot.
    if (!(error instanceof InterruptedWriteError)) {
      await deleteShotFiles(services.files, [shot]);
    }
    throw error;
  }
}

/** Saves the shots of earlier launches in captured order. A shot that fails stays pending. */
export async function recoverPendingShots(services: AppServices): Promise<void> {
  const { files, store } = services;

  for (const shot of await listPendingShots(files)) {
    const isFromEarlierLaunch = shot.takenAtMs <= store.openedAtMs;
    const isCommitted = getPendingPaths(store.database, 'obsolete').includes(shot.path);
    if (isFromEarlierLaunch && !isCommitted && findProject(store.database, shot.projectId)) {
      await Promise.allSettled([commitPendingShot(services, shot)]);
    }
  }
}

/** Deletes the shots of a deleted project that no launch could save. */
export async function deletePendingShots(files: FileService, projectId: string): Promise<void> {
  const shots = await listPendingShots(files);
  await deleteShotFiles(
    files,
    shots.filter(shot => shot.projectId === projectId)
  );
}
