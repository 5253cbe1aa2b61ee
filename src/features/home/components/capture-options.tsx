import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TileButton } from '@/components/ui/tile-button';
import { usePhotoCaptureLauncher } from '@/features/home/hooks/use-photo-capture-launcher';
import { VideoImportSheet } from '@/features/recording/components/video-import-sheet';
import { useVideoImport } from '@/features/recording/hooks/use-video-import';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function CaptureOptions({ projectId }: { projectId: string }): ReactElement {
  const navigation = useAppNavigation();
  const openPhotoCapture = usePhotoCaptureLauncher(projectId);
  const videoImport = useVideoImport(projectId);

  return (
    <View className="flex-row gap-2">
      <TileButton
        icon={Camera}
        iconTone="accent"
        label="Photo capture"
        onPress={openPhotoCapture}
      />
      <TileButton
        icon={Video}
        iconTone="accent"
        label="Record session"
        onPress={() => navigation.navigate('RecordSession', { projectId })}
      />
      <TileButton
        icon={Film}
        iconTone="accent"
        label="Import video"
        onPress={videoImport.pickVideo}
      />
      <VideoImportSheet videoImport={videoImport} />
    </View>
  );
}
