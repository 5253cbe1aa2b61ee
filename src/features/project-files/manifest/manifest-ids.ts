import { memoize } from 'es-toolkit/function';

import type { Manifest } from '@/features/project-files/manifest/manifest.schema';

/** Returns a copy of `manifest` in which every id is new and every reference follows it. */
export function replaceManifestIds(manifest: Manifest, createUuid: () => string): Manifest {
  const { project, guideRun } = manifest;
  const getNewId = memoize((_oldId: string) => createUuid());

  return {
    ...manifest,
    project: {
      ...project,
      id: getNewId(project.id),
      coverPhotoId: project.coverPhotoId && getNewId(project.coverPhotoId)
    },
    states: manifest.states.map(state => ({
      ...state,
      id: getNewId(state.id),
      primaryPhotoId: getNewId(state.primaryPhotoId),
      detailPhotoIds: state.detailPhotoIds.map(getNewId),
      trayPhotoId: state.trayPhotoId && getNewId(state.trayPhotoId)
    })),
    parts: manifest.parts.map(part => ({
      ...part,
      id: getNewId(part.id),
      stateId: getNewId(part.stateId)
    })),
    markup: manifest.markup.map(mark => ({
      ...mark,
      id: getNewId(mark.id),
      photoId: getNewId(mark.photoId),
      partId: mark.partId && getNewId(mark.partId)
    })),
    photos: manifest.photos.map(photo => ({ ...photo, id: getNewId(photo.id) })),
    guideRun: guideRun && {
      ...guideRun,
      completedStateIds: guideRun.completedStateIds.map(getNewId),
      checkedPartIds: guideRun.checkedPartIds.map(getNewId)
    }
  };
}
