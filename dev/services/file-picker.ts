import type {
  ExternalFile,
  FilePickerOptions,
  FilePickerService,
  IncomingFileService
} from '@/platform/services/file-exchange';

import { writeBlob } from './files';
import { createListenerSet } from './listener-set';

const filesByUri = new Map<string, File>();
const dropListeners = createListenerSet<ExternalFile>();

function createExternalFile(file: File): ExternalFile {
  const uri = `content://preview/${crypto.randomUUID()}`;
  filesByUri.set(uri, file);
  return { uri, name: file.name, sizeBytes: file.size };
}

function pickFiles({
  mimeType,
  allowsMultiple = false
}: FilePickerOptions): Promise<ExternalFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeType;
    input.multiple = allowsMultiple;
    input.onchange = () => resolve(Array.from(input.files ?? [], createExternalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const filePicker: FilePickerService = {
  pickFiles,
  async transferFile({ uri }, destinationUri) {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new Error(`External file ${uri} was already transferred or released`);
    }
    await writeBlob(destinationUri, file);
    filesByUri.delete(uri);
  },
  async releaseFile({ uri }) {
    filesByUri.delete(uri);
  }
};

// A file dropped on the app stands in for a file opened from another app.
window.addEventListener('dragover', event => event.preventDefault());
window.addEventListener('drop', event => {
  event.preventDefault();
  const file = event.dataTransfer?.files[0];
  if (file) {
    dropListeners.notifyListeners(createExternalFile(file));
  }
});

export const incomingFiles: IncomingFileService = {
  getLaunchFile: () => Promise.resolve(null),
  addFileListener: dropListeners.addListener
};
