import { File } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import type { ExternalFile, IncomingFileService } from '@/platform/services/file-exchange';

// Android excludes `file:`, with which another app could name one of this app's private files.
const FILE_URL_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

/** Returns null when `url` is not a file, such as the launch URL of a development build. */
function parseFileUrl(url: string | null): ExternalFile | null {
  if (!url?.startsWith(FILE_URL_PREFIX)) {
    return null;
  }
  const file = new File(url);
  // On Android, `size` may read the provider's whole stream synchronously.
  return { uri: url, name: file.name, sizeBytes: Platform.OS === 'ios' ? file.size : null };
}

export function createDeviceIncomingFiles(): IncomingFileService {
  let isLaunchUrlConsumed = false;

  return {
    // `getInitialURL` keeps its value, so a remount would otherwise open the same file again.
    async getLaunchFile() {
      if (isLaunchUrlConsumed) {
        return null;
      }
      isLaunchUrlConsumed = true;
      return parseFileUrl(await Linking.getInitialURL());
    },

    addFileListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        const file = parseFileUrl(url);
        if (file) {
          listener(file);
        }
      });
      return () => subscription.remove();
    }
  };
}
