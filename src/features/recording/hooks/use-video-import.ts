import prettyBytes from 'pretty-bytes';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showMessageDialog } from '@/components/ui/dialog';
import { hideSnackbar, showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { importVideo, UnplayableVideoError } from '@/features/recording/video-import.service';
import { StorageFullError } from '@/lib/storage-full-error';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import type { ExternalFile } from '@/platform/services/file-exchange';

// The iOS file picker cannot show the Photos library.
const PHOTOS_HINT = {
  title: 'Is your video in Photos?',
  message:
    'Putback imports from Files. Open the video in Photos, tap Share, then Save to Files. You can then import it here.'
};

export interface VideoImport {
  pickVideo: () => void;
  /** The file that is being copied, if any. */
  file: ExternalFile | null;
}

function describeFailure(error: unknown, file: ExternalFile): { title: string; message: string } {
  if (error instanceof StorageFullError) {
    const space = file.sizeBytes === null ? 'more space' : prettyBytes(file.sizeBytes);
    return {
      title: 'Not enough storage',
      message: `This video needs ${space}. Nothing was added to your project. Free up some space on this phone, then try again.`
    };
  }
  if (error instanceof UnplayableVideoError) {
    return {
      title: 'This file won’t play',
      message: `“${file.name}” is damaged, or is not a video that this phone can play. Nothing was added to your project. Try another copy of the video.`
    };
  }
  return {
    title: 'The video could not be copied',
    message: `Nothing was added to your project. Check that “${file.name}” is saved on this phone, then try again.`
  };
}

/** Picks a video, copies it and opens its review. Pass the result to `VideoImportSheet`. */
export function useVideoImport(projectId: string): VideoImport {
  const services = useAppServices();
  const navigation = useAppNavigation();
  const [file, setFile] = useState<ExternalFile | null>(null);

  async function importFile(pickedFile: ExternalFile): Promise<void> {
    const releaseWakeLock = services.keepAwake.acquireWakeLock();
    // A snackbar would cover the sheet.
    hideSnackbar();
    setFile(pickedFile);
    const [result] = await Promise.allSettled([importVideo(services, projectId, pickedFile)]);
    setFile(null);
    releaseWakeLock();

    if (result.status === 'rejected') {
      services.haptics.playHaptic('error');
      void showMessageDialog(describeFailure(result.reason, pickedFile));
    } else if (navigation.isFocused()) {
      navigation.navigate('VideoReview', { draftId: result.value });
    } else {
      showSnackbar('Video imported and ready to review');
    }
  }

  const picker = useAsyncAction(async () => {
    const [pickedFile] = await services.filePicker.pickFiles({ mimeType: 'video/*' });
    if (pickedFile !== undefined) {
      await importFile(pickedFile);
    } else if (Platform.OS === 'ios') {
      await showMessageDialog(PHOTOS_HINT);
    }
  });

  return { pickVideo: () => void picker.run(), file };
}
