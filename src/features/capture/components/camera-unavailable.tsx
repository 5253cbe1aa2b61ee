import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ErrorView } from '@/components/ui/status-view';
import { useAppServices } from '@/db/app-services';
import type { CameraController } from '@/features/capture/hooks/use-camera';

export function CameraUnavailable({ camera }: { camera: CameraController }): ReactElement {
  const { permissions } = useAppServices();
  const openSettings = useAsyncAction(() => permissions.openSystemSettings());

  if (camera.status === 'denied') {
    return (
      <Screen footer={<Button label="Open settings" onPress={() => openSettings.run()} />}>
        <ErrorView
          icon={CameraOff}
          iconTone="warning"
          title="Camera access is off"
          message="Allow Putback to use the camera in your phone’s settings. You can still import a video or add photos from files."
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<Button label="Try again" onPress={() => camera.setViewStatus('starting')} />}>
      <ErrorView
        icon={CameraOff}
        title="The camera did not start"
        message="Your photos are safe. Close any other app that is using the camera, then try again."
      />
    </Screen>
  );
}
