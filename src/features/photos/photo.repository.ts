import { eq, inArray } from 'drizzle-orm';

import { markFilesObsolete } from '@/db/pending-deletions';
import { photos, type Photo } from '@/db/schema/project-tables';
import type { Transaction } from '@/db/transaction';
import { listPhotoPaths, type PhotoFile } from '@/features/photos/photo-file.service';
import type { Database } from '@/platform/services/database';

export function findPhoto(database: Database, photoId: string): Photo | undefined {
  return database.select().from(photos).where(eq(photos.id, photoId)).get();
}

export function getPhotos(database: Database, photoIds: string[]): Photo[] {
  return database.select().from(photos).where(inArray(photos.id, photoIds)).all();
}

export function insertPhoto(transaction: Transaction, photo: Omit<Photo, 'createdAt'>): void {
  transaction
    .insert(photos)
    .values({ ...photo, createdAt: new Date() })
    .run();
}

/** Points the photo at `file` and marks its previous files obsolete. */
export function replacePhotoFile(transaction: Transaction, photoId: string, file: PhotoFile): void {
  markFilesObsolete(transaction, getPhotos(transaction, [photoId]).flatMap(listPhotoPaths));
  const updatedRows = transaction
    .update(photos)
    .set(file)
    .where(eq(photos.id, photoId))
    .returning({ id: photos.id })
    .all();
  if (updatedRows.length === 0) {
    throw new Error(`No photo has photoId ${photoId}`);
  }
}

/** The photos must no longer be in a state's slot. */
export function deletePhotos(transaction: Transaction, photoIds: string[]): void {
  const deletedPhotos = transaction
    .delete(photos)
    .where(inArray(photos.id, photoIds))
    .returning()
    .all();
  markFilesObsolete(transaction, deletedPhotos.flatMap(listPhotoPaths));
}
