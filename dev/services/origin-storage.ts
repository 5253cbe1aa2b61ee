/** public/storage-worker.js serves the origin private file system at this URI. */
export const STORAGE_ROOT_URI = `${location.origin}/storage/`;

/** Resolves when the storage worker handles this page's requests. */
export async function startStorageWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/storage-worker.js');
  const registration = await serviceWorker.ready;

  // A first visit and a forced reload both start without a controller.
  if (!serviceWorker.controller) {
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      registration.active?.postMessage({ type: 'claim' });
    });
  }
}

/** Writes `fileName` in the root directory. The write completes even if the page unloads. */
export function writeFileInWorker(fileName: string, bytes: Uint8Array): void {
  navigator.serviceWorker.controller?.postMessage({ type: 'write', fileName, bytes });
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

/** Returns the directory that `uri` names up to its last slash. */
export async function getDirectoryHandle(
  uri: string,
  options?: FileSystemGetDirectoryOptions
): Promise<FileSystemDirectoryHandle> {
  if (!uri.startsWith(STORAGE_ROOT_URI)) {
    throw new Error(`URI ${uri} is outside ${STORAGE_ROOT_URI}`);
  }
  let directory = await navigator.storage.getDirectory();
  for (const segment of uri.slice(STORAGE_ROOT_URI.length).split('/').slice(0, -1)) {
    directory = await directory.getDirectoryHandle(decodeURIComponent(segment), options);
  }
  return directory;
}

export async function getFileHandle(
  uri: string,
  options?: FileSystemGetFileOptions
): Promise<FileSystemFileHandle> {
  const directory = await getDirectoryHandle(uri, options);
  return directory.getFileHandle(getFileName(uri), options);
}

export async function getFile(uri: string): Promise<File> {
  return (await getFileHandle(uri)).getFile();
}
