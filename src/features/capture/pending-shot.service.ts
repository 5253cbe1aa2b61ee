import type { AppServices } from '@/db/app-services';
import { commitDeletion, type ProgressOptions } from '@/db/file-transactions';
import { markFilesObsolete } from '@/db/pending-deletions';
import { listPendingShots, type PendingShot } from '@/features/capture/shot-file.service';
import {
  addUnsavedShot,
  clearUnsavedShots,
  removeUnsavedShot
} from '@/features/capture/unsaved-shots';
import { findPhoto } from '@/features/photos/photo.repository';
import { deleteProject, findProject } from '@/features/projects/project.repository';
import {
  createStateFromPhoto,
  saveSlotPhoto,
  type SlotTarget
} from '@/features/states/state-photo.service';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { Database } from '@/platform/services/database';

/**
 * Saves `shot` in `target`, or as a new state by default, and returns the state's id. After a
 * failure, the shot is still pending.
 */
export async function savePendingShot(
  services: AppServices,
  shot: PendingShot,
  target?: SlotTarget
): Promise<string> {
  const { photoId, path, projectId, followingStateCount, takenAt } = shot;
  const source = {
    photoId,
    sourceUri: resolveDocumentUri(services.files, path),
    obsoletePaths: [path]
  };
  const stateId = target
    ? await saveSlotPhoto(services, { ...source, ...target }).then(() => target.stateId)
    : await createStateFromPhoto(services, { ...source, projectId, followingStateCount, takenAt });
  removeUnsavedShot(shot);
  return stateId;
}

/**
 * False once the shot's project is deleted or the shot is committed. After an Android activity
 * restart, the previous activity's queue and `recoverPendingShots` both try to commit it.
 */
export function isShotPending(database: Database, { projectId, photoId }: PendingShot): boolean {
  return (
    findProject(database, projectId) !== undefined && findPhoto(database, photoId) === undefined
  );
}

export async function discardPendingShot({ files }: AppServices, shot: PendingShot): Promise<void> {
  await files.deleteFile(resolveDocumentUri(files, shot.path));
  removeUnsavedShot(shot);
}

/**
 * Saves each shot of an earlier launch that was going to be a new state. One that fails becomes an
 * unsaved shot, and so does a shot for a slot, because saving it may replace a photo.
 */
export async function recoverPendingShots(services: AppServices): Promise<void> {
  const { database, openedAtMs } = services.store;
  // The list outlives an Android activity restart.
  clearUnsavedShots();

  for (const shot of await listPendingShots(services)) {
    const takenAtMs = shot.takenAt.getTime();
    // A time in the future means that the clock was set back after the shot.
    const isFromThisLaunch = takenAtMs > openedAtMs && takenAtMs <= Date.now();
    if (isFromThisLaunch || !isShotPending(database, shot)) {
      continue;
    }
    if (shot.stateId === undefined) {
      await Promise.allSettled([savePendingShot(services, shot)]);
    }
    if (isShotPending(database, shot)) {
      addUnsavedShot(shot);
    }
  }
}

/** No row refers to a pending shot, so `deleteProject` alone would leave its file. */
export async function deleteProjectWithShots(
  services: AppServices,
  projectId: string,
  options?: ProgressOptions
): Promise<void> {
  const shots = (await listPendingShots(services)).filter(shot => shot.projectId === projectId);
  const shotPaths = shots.map(shot => shot.path);
  await commitDeletion(
    services,
    transaction => {
      deleteProject(transaction, projectId);
      markFilesObsolete(transaction, shotPaths);
    },
    options
  );
  shots.forEach(removeUnsavedShot);
}
