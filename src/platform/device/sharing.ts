import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharingService } from '@/platform/services/file-exchange';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Resolves with null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) {
      return null;
    }
    throw error;
  }
}

/** Resolves with false when `directory` already has a file with the name of `source`. */
async function copyIfAbsent(source: File, directory: Directory): Promise<boolean> {
  try {
    await source.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) {
      return false;
    }
    throw error;
  }
}

/**
 * Copies natively, replaces no file and deletes partial output. A copy into a provider's directory
 * always takes the name of `source`, so `source` is temporarily renamed on a name conflict.
 */
async function copyWithUniqueName(source: File, directory: Directory): Promise<void> {
  const { name, extension } = source;
  const baseName = name.slice(0, name.length - extension.length);
  const existingUris = new Set(directory.list().map(entry => entry.uri));
  try {
    let copyNumber = 1;
    while (!(await copyIfAbsent(source, directory))) {
      copyNumber += 1;
      source.rename(`${baseName} (${copyNumber})${extension}`);
    }
  } catch (error) {
    const partialCopy = directory
      .list()
      .find(entry => entry.name === source.name && !existingUris.has(entry.uri));
    partialCopy?.delete();
    throw error;
  } finally {
    if (source.name !== name) {
      source.rename(name);
    }
  }
}

export const deviceSharing: SharingService = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  canSaveToDevice: Platform.OS === 'android',

  async saveToDevice(uri) {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    await copyWithUniqueName(new File(uri), directory);
    return true;
  }
};
