import { indexStatesByPhotoId } from '@/features/project-files/manifest/manifest-references';
import type { Manifest, ManifestPhoto } from '@/features/project-files/manifest/manifest.schema';
import { ProjectFileError } from '@/features/project-files/project-file-error';
import { mapSequentially, type TaskOptions } from '@/lib/long-task';

/** Runs `task`, and makes a `ProjectFileError` from it name the state that owns `photo`. */
export async function runPhotoTask<TResult>(
  manifest: Manifest,
  photo: ManifestPhoto,
  task: () => TResult | Promise<TResult>
): Promise<TResult> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof ProjectFileError) {
      error.location.statePosition = indexStatesByPhotoId(manifest).get(photo.id)?.position;
    }
    throw error;
  }
}

/** Maps one photo at a time through `runPhotoTask`, with progress and cancellation. */
export function mapManifestPhotos<TResult>(
  manifest: Manifest,
  mapPhoto: (photo: ManifestPhoto, index: number) => Promise<TResult>,
  options?: TaskOptions
): Promise<TResult[]> {
  return mapSequentially(
    manifest.photos,
    (photo, index) => runPhotoTask(manifest, photo, () => mapPhoto(photo, index)),
    options
  );
}
