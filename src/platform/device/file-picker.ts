import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createParentDirectory, deviceFiles } from '@/platform/device/files';
import type { FilePickerService } from '@/platform/services/file-exchange';

/** iOS provides a temporary copy of an external file. Android's URI is the user's original. */
const IS_TEMPORARY_COPY = Platform.OS === 'ios';

async function copyFromProvider(contentUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  createParentDirectory(destination);
  await new File(contentUri).copy(destination, { overwrite: true });
  // A provider that streams through a pipe reports length 0, and `copy` then writes no bytes.
  if (destination.size === 0) {
    await copyAsync({ from: contentUri, to: destinationUri });
  }
}

export const deviceFilePicker: FilePickerService = {
  async pickFiles({ mimeType, allowsMultiple = false }) {
    const { assets } = await getDocumentAsync({
      type: mimeType,
      multiple: allowsMultiple,
      // Android would copy on the UI thread, and iOS would copy its own temporary copy.
      copyToCacheDirectory: false
    });
    // Some providers report an unknown size as 0.
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size || null }));
  },

  transferFile(file, destinationUri) {
    return IS_TEMPORARY_COPY
      ? deviceFiles.moveFile(file.uri, destinationUri)
      : copyFromProvider(file.uri, destinationUri);
  },

  async releaseFile(file) {
    if (IS_TEMPORARY_COPY) {
      await deviceFiles.deleteFile(file.uri);
    }
  }
};
