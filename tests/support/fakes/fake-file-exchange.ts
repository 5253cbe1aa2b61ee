import { randomUUID } from 'node:crypto';

import type {
  ExternalFile,
  FilePickerOptions,
  PdfOptions
} from '@/platform/services/file-exchange';

import type { FakeStorage } from './fake-storage';
import { createListenerSet } from './listener-set';

interface ExternalFileContent {
  name: string;
  bytes: Uint8Array;
  /** A size above `bytes.length` simulates a large file. */
  sizeBytes?: number;
  /** The size that the provider reports. Defaults to the real size. */
  reportedSizeBytes?: number | null;
}

interface SentFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function createFakeFilePicker(storage: FakeStorage) {
  const selections: ExternalFileContent[][] = [];

  const filePicker = {
    requests: [] as FilePickerOptions[],
    /** The files that were neither transferred nor released, by URI. */
    temporaryCopies: new Map<string, ExternalFileContent>(),

    /** Sets what the user picks next. With no queued selection, the user cancels. */
    queueSelection(...contents: ExternalFileContent[]) {
      selections.push(contents);
    },
    createExternalFile(content: ExternalFileContent): ExternalFile {
      const { name, bytes, sizeBytes = bytes.length, reportedSizeBytes = sizeBytes } = content;
      const uri = `content://provider/${randomUUID()}`;
      filePicker.temporaryCopies.set(uri, content);

      return { uri, name, sizeBytes: reportedSizeBytes };
    },

    async pickFiles(options: FilePickerOptions) {
      filePicker.requests.push(options);
      const contents = selections.shift() ?? [];

      return contents
        .slice(0, options.allowsMultiple ? undefined : 1)
        .map(filePicker.createExternalFile);
    },
    async transferFile(file: ExternalFile, destinationUri: string) {
      storage.reportFileCall('transferFile', destinationUri);
      const content = filePicker.temporaryCopies.get(file.uri);
      if (!content) {
        throw new Error(`${file.uri} was already transferred or released`);
      }
      storage.writeFile(destinationUri, content.bytes, content.sizeBytes);
      filePicker.temporaryCopies.delete(file.uri);
    },
    async releaseFile(file: ExternalFile) {
      filePicker.temporaryCopies.delete(file.uri);
    }
  };

  return filePicker;
}

export function createFakeIncomingFiles() {
  const listeners = createListenerSet<ExternalFile>();

  const incomingFiles = {
    /** The file that caused a cold start. */
    launchFile: null as ExternalFile | null,
    /** Opens a file while the app is running. */
    openFile: listeners.emitEvent,
    getLaunchFile: async () => incomingFiles.launchFile,
    addFileListener: listeners.addListener
  };

  return incomingFiles;
}

export function createFakeSharing(storage: FakeStorage, platform: 'android' | 'ios') {
  const sharing = {
    canSaveToDevice: platform === 'android',
    isSaveCanceled: false,
    sharedFiles: [] as SentFile[],
    savedFiles: [] as SentFile[],
    async shareFile(uri: string, mimeType: string) {
      sharing.sharedFiles.push({ uri, mimeType, bytes: storage.getFile(uri).bytes.slice() });
    },
    async saveToDevice(uri: string, mimeType: string) {
      if (!sharing.isSaveCanceled) {
        sharing.savedFiles.push({ uri, mimeType, bytes: storage.getFile(uri).bytes.slice() });
      }

      return !sharing.isSaveCanceled;
    }
  };

  return sharing;
}

export function createFakePrinting(storage: FakeStorage) {
  const documents: PdfOptions[] = [];

  return {
    documents,
    async createPdf(options: PdfOptions) {
      const uri = `${storage.cacheDirectoryUri}Print/${randomUUID()}.pdf`;
      storage.reportFileCall('createPdf', uri);
      storage.writeFile(uri, Buffer.from(`%PDF-1.4\n${options.html}`));
      documents.push(options);

      return uri;
    }
  };
}
