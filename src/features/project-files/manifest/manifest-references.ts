import type { Manifest, ManifestState } from '@/features/project-files/manifest/manifest.schema';
import { ProjectFileError } from '@/features/project-files/project-file-error';

function assertField(isValid: boolean, fieldPath: string, requirement: string): void {
  if (!isValid) {
    throw new ProjectFileError('manifest-schema', `${fieldPath} must ${requirement}`, {
      fieldPath
    });
  }
}

function collectUniqueValues<TRow, TKey extends keyof TRow & string>(
  rows: TRow[],
  listName: string,
  key: TKey
): Set<TRow[TKey]> {
  const values = new Set<TRow[TKey]>();
  rows.forEach((row, index) => {
    assertField(!values.has(row[key]), `${listName}[${index}].${key}`, 'be unique');
    values.add(row[key]);
  });
  return values;
}

function listSlotPhotoIds(state: ManifestState): string[] {
  return [state.primaryPhotoId, ...state.detailPhotoIds, state.trayPhotoId].filter(
    id => id !== null
  );
}

/** Maps each photo id to the state that has the photo in a slot. */
export function indexStatesByPhotoId({ states }: Manifest): Map<string, ManifestState> {
  return new Map(states.flatMap(state => listSlotPhotoIds(state).map(id => [id, state] as const)));
}

function verifyPhotoSlots({ states, photos }: Manifest): void {
  const unassignedIds = collectUniqueValues(photos, 'photos', 'id');
  states.forEach((state, index) => {
    const ownsItsPhotos = listSlotPhotoIds(state).every(id => unassignedIds.delete(id));
    assertField(ownsItsPhotos, `states[${index}]`, 'name listed photos that no other slot has');
  });
  photos.forEach(({ id }, index) => {
    assertField(!unassignedIds.has(id), `photos[${index}]`, 'belong to a slot');
  });
}

/** Throws unless ids are unique, references resolve and each photo is in exactly one slot. */
export function verifyReferences(manifest: Manifest): void {
  const { project, states, parts, markup, photos, guideRun } = manifest;
  const stateIds = collectUniqueValues(states, 'states', 'id');
  const partIds = collectUniqueValues(parts, 'parts', 'id');
  collectUniqueValues(markup, 'markup', 'id');
  collectUniqueValues(states, 'states', 'position');
  collectUniqueValues(photos, 'photos', 'path');
  verifyPhotoSlots(manifest);

  const statesByPhotoId = indexStatesByPhotoId(manifest);
  const stateIdsByPartId = new Map(parts.map(part => [part.id, part.stateId]));

  if (project.coverPhotoId !== null) {
    assertField(statesByPhotoId.has(project.coverPhotoId), 'project.coverPhotoId', 'name a photo');
  }
  states.forEach(({ position }, index) => {
    assertField(position < states.length, `states[${index}].position`, `be below ${states.length}`);
  });
  parts.forEach(({ stateId }, index) => {
    assertField(stateIds.has(stateId), `parts[${index}].stateId`, 'name a state');
  });
  markup.forEach(({ photoId, partId }, index) => {
    const stateId = statesByPhotoId.get(photoId)?.id;
    const isLinkValid = partId === null || stateIdsByPartId.get(partId) === stateId;
    assertField(stateId !== undefined, `markup[${index}].photoId`, 'name a photo');
    assertField(isLinkValid, `markup[${index}].partId`, "name a part of the photo's state");
  });
  if (guideRun !== null) {
    const areStatesListed = guideRun.completedStateIds.every(id => stateIds.has(id));
    const arePartsListed = guideRun.checkedPartIds.every(id => partIds.has(id));
    assertField(areStatesListed, 'guideRun.completedStateIds', 'name states');
    assertField(arePartsListed, 'guideRun.checkedPartIds', 'name parts');
  }
}
