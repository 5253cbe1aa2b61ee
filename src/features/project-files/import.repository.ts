import { eq } from 'drizzle-orm';

import { insertRows } from '@/db/insert-rows';
import { photos, projects } from '@/db/schema/project-tables';
import { markup, parts, states } from '@/db/schema/state-tables';
import type { Transaction } from '@/db/transaction';
import type { PhotoFile } from '@/features/photos/photo-file.service';
import { normalizeMarkup } from '@/features/project-files/manifest/manifest-markup';
import type { Manifest, ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { createUniqueTitle } from '@/features/project-files/unique-title';
import { createSearchText } from '@/lib/search-text';
import type { Database } from '@/platform/services/database';

/** A photo whose `path` is in the document directory and no longer in the archive. */
export type ImportedPhoto = ManifestPhoto & PhotoFile;

/** Returns the title that a project named `title` gets when it is imported. */
export function getImportTitle(database: Database, title: string): string {
  const titleRows = database.select({ title: projects.title }).from(projects).all();
  return createUniqueTitle(title, new Set(titleRows.map(row => row.title)));
}

function insertProjectWithPhotos(
  transaction: Transaction,
  { coverPhotoId, ...project }: Manifest['project'],
  importedPhotos: ImportedPhoto[]
): void {
  const title = getImportTitle(transaction, project.title);
  const searchText = createSearchText(title, project.description);
  const photoRows = importedPhotos.map(photo => ({ ...photo, projectId: project.id }));

  insertRows(transaction, projects, [{ ...project, title, searchText, lastOpenedAt: new Date() }]);
  insertRows(transaction, photos, photoRows);
  // The project and its cover photo refer to each other.
  transaction.update(projects).set({ coverPhotoId }).where(eq(projects.id, project.id)).run();
}

/** Inserts everything in `manifest` except its guide run. Its ids must be unused. */
export function insertImportedProject(
  transaction: Transaction,
  manifest: Manifest,
  importedPhotos: ImportedPhoto[]
): void {
  const stateRows = manifest.states.map(({ detailPhotoIds, ...state }) => ({
    ...state,
    projectId: manifest.project.id,
    detail1PhotoId: detailPhotoIds.at(0),
    detail2PhotoId: detailPhotoIds.at(1),
    searchText: createSearchText(state.changeNote, state.containerLabel)
  }));
  const partRows = manifest.parts.map((part, position) => ({
    ...part,
    position,
    searchText: createSearchText(part.name, part.note)
  }));

  insertProjectWithPhotos(transaction, manifest.project, importedPhotos);
  insertRows(transaction, states, stateRows);
  insertRows(transaction, parts, partRows);
  insertRows(transaction, markup, normalizeMarkup(manifest.markup));
}
