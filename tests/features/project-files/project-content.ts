import { range } from 'es-toolkit/math';
import { omit, pick } from 'es-toolkit/object';

import type { Photo } from '@/db/schema/project-tables';
import { findGuideRunSnapshot } from '@/features/guide/guide-run.repository';
import { getMarks } from '@/features/markup/markup.repository';
import { getParts } from '@/features/parts/part.repository';
import { findProject } from '@/features/projects/project.repository';
import { countStates } from '@/features/states/state-order.repository';
import { findStateAtPosition, getStatePhotos } from '@/features/states/state.repository';
import { resolveDocumentUri } from '@/platform/file-locations';
import type { TestAppServices } from '@tests/support/create-test-app-services';

/** Reads a project without its ids and paths, through the queries that the screens use. */
export function readProjectContent({ store, storage, files }: TestAppServices, projectId: string) {
  const { database } = store;
  const project = findProject(database, projectId)!;
  const run = findGuideRunSnapshot(database, projectId);

  function readState(position: number) {
    const state = findStateAtPosition(database, projectId, position)!;
    const parts = getParts(database, state.id);
    const { primary, detail1, detail2, tray } = getStatePhotos(database, state.id);
    const readPhoto = (photo: Photo) => ({
      ...pick(photo, ['width', 'height', 'sha256', 'bytes', 'createdAt']),
      base64: Buffer.from(storage.getFile(resolveDocumentUri(files, photo.path)).bytes).toString(
        'base64'
      ),
      isCover: photo.id === project.coverPhotoId,
      marks: getMarks(database, photo.id).map(mark => ({
        ...omit(mark, ['id', 'photoId', 'partId']),
        partIndex: parts.findIndex(part => part.id === mark.partId)
      }))
    });

    return {
      ...pick(state, ['changeNote', 'containerLabel', 'searchText', 'createdAt']),
      isCompleted: run?.completedStateIds.includes(state.id),
      primary: readPhoto(primary!),
      details: [detail1, detail2].filter(photo => photo !== undefined).map(readPhoto),
      tray: tray && readPhoto(tray),
      parts: parts.map(part => ({
        ...pick(part, ['name', 'quantity', 'note', 'searchText']),
        isChecked: run?.checkedPartIds.includes(part.id)
      }))
    };
  }

  return {
    ...pick(project, ['title', 'description', 'direction', 'searchText', 'createdAt', 'updatedAt']),
    run: run && pick(run, ['order', 'runCount']),
    states: range(countStates(database, projectId)).map(readState)
  };
}
