import { File } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';

import type { ExternalFile, IncomingFileService } from '@/platform/services/file-exchange';

// Android excludes `file:`, with which another app could name one of this app's private files.
const FILE_URL_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

/** Many Android providers end the URL with a row id, which means nothing to the user. */
function getDisplayName(url: string): string {
  const { name } = new File(url);
  return /\.[a-z]+$/i.test(name) ? name : 'File from another app';
}

/** On Android the result is a lower bound, whereas `File.size` may read the whole stream. */
async function readSizeBytes(url: string): Promise<number | null> {
  const info = await getInfoAsync(url).catch(() => null);
  return (info?.exists && info.size) || null;
}

/** Returns null when `url` is not a file, such as the launch URL of a development build. */
async function parseFileUrl(url: string | null): Promise<ExternalFile | null> {
  if (!url?.startsWith(FILE_URL_PREFIX)) {
    return null;
  }
  return { uri: url, name: getDisplayName(url), sizeBytes: await readSizeBytes(url) };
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
      const subscription = Linking.addEventListener('url', async ({ url }) => {
        const file = await parseFileUrl(url);
        if (file) {
          listener(file);
        }
      });
      return () => subscription.remove();
    }
  };
}
