import type { AppServices } from '@/db/app-services';
import { getPendingPaths } from '@/db/pending-deletions';
import { getFileName, resolveDocumentUri, storeCacheFile } from '@/platform/file-locations';
import { runWithFreeSpaceCheck } from '@/platform/free-space';
import type { CameraHandle } from '@/platform/services/camera';

// Every camera's picture waits in this directory until it is committed or discarded. Its
// destination is in its name, so that one rename makes both survive a kill.
const PENDING_SHOT_DIRECTORY = 'pending-shots/';
const FIELD_SEPARATOR = '_';
const FILE_EXTENSION = '.jpg';

export interface ShotDestination {
  projectId: string;
  /** The number of states after the shot's position when it was taken. */
  followingStateCount: number;
  /** The state whose slot the shot is for. Undefined for a shot that becomes a new state. */
  stateId?: string;
}

export interface PendingShot extends ShotDestination {
  /** The primary key of the photo that the shot becomes, so a second commit of it fails. */
  photoId: string;
  /** Relative to the document directory. */
  path: string;
  takenAt: Date;
}

function parseFileName(fileName: string): PendingShot {
  const fields = fileName.replace(FILE_EXTENSION, '').split(FIELD_SEPARATOR);
  const [takenAtMs, projectId, followingStateCount, photoId, stateId] = fields;
  return {
    photoId,
    path: PENDING_SHOT_DIRECTORY + fileName,
    takenAt: new Date(Number(takenAtMs)),
    projectId,
    followingStateCount: Number(followingStateCount),
    stateId: stateId || undefined
  };
}

/** Takes a picture and moves it to private storage. Throws `StorageFullError`. */
export function takePendingShot(
  { files, crypto }: AppServices,
  camera: Pick<CameraHandle, 'takePicture'>,
  { projectId, followingStateCount, stateId }: ShotDestination
): Promise<PendingShot> {
  return runWithFreeSpaceCheck(files, async () => {
    const pictureUri = await camera.takePicture();
    const fields = [Date.now(), projectId, followingStateCount, crypto.createUuid(), stateId];
    const shot = parseFileName(fields.join(FIELD_SEPARATOR) + FILE_EXTENSION);
    await storeCacheFile(files, pictureUri, shot.path);
    return shot;
  });
}

/** Lists the shots in captured order, without a committed one whose file is not deleted yet. */
export async function listPendingShots({ files, store }: AppServices): Promise<PendingShot[]> {
  const shotFiles = await files.listFiles(resolveDocumentUri(files, PENDING_SHOT_DIRECTORY));
  const committedPaths = getPendingPaths(store.database, 'obsolete');
  return shotFiles
    .map(({ uri }) => getFileName(uri))
    .sort()
    .map(parseFileName)
    .filter(shot => !committedPaths.includes(shot.path));
}
