import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ProjectDirection } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { CameraScreen } from '@/features/capture/components/camera-screen';
import { HeaderToggle, TorchToggle } from '@/features/capture/components/header-toggle';
import { useCamera } from '@/features/capture/hooks/use-camera';
import { useVolumeKeys } from '@/features/capture/hooks/use-volume-keys';
import { findProject } from '@/features/projects/project.repository';
import { IdleControls } from '@/features/recording/components/idle-controls';
import { RecordingControls } from '@/features/recording/components/recording-controls';
import { RecordingOverlay } from '@/features/recording/components/recording-overlay';
import { useMarkerAction } from '@/features/recording/hooks/use-marker-action';
import { useRecorder } from '@/features/recording/hooks/use-recorder';
import { useRecordingAudio } from '@/features/recording/hooks/use-recording-audio';
import { useRecordingExit } from '@/features/recording/hooks/use-recording-exit';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

const HINTS: Record<ProjectDirection, string> = {
  teardown: 'Mark before you remove a part',
  build: 'Mark after you fit a part'
};

export function RecordSessionScreen({ route }: ScreenProps<'RecordSession'>): ReactElement {
  const { projectId } = route.params;
  const project = useQuery(findProject, projectId);
  const camera = useCamera();
  const audio = useRecordingAudio();
  const recorder = useRecorder(projectId);
  const isIdle = useStore(recorder.store, state => state.status === 'idle');
  const hasStartFailed = useStore(recorder.store, state => state.interruption === 'notStarted');
  const addMarker = useMarkerAction(recorder);
  useVolumeKeys(addMarker, camera.status === 'ready');
  useRecordingExit(recorder);
  useRemoveScreenWhen(project === undefined);

  const start = useAsyncAction(async () => {
    const hasAudio = await audio.confirmAudio();
    await recorder.startRecording(camera.getHandle(), hasAudio);
  });

  const controls = isIdle ? (
    <IdleControls
      hasStartFailed={hasStartFailed}
      disabled={camera.status !== 'ready' || audio.isToggling || start.isRunning}
      onRecord={start.run}
    />
  ) : (
    <RecordingControls recorder={recorder} camera={camera} onMark={addMarker} />
  );

  return (
    <>
      <ScreenHeader title="Record session" hasCloseButton>
        <TorchToggle camera={camera} />
        <HeaderToggle
          label="Audio"
          icon={audio.isEnabled ? Mic : MicOff}
          caption={audio.isEnabled ? 'Audio on' : 'Audio off'}
          isOn={audio.isEnabled}
          disabled={camera.status !== 'ready' || !isIdle || start.isRunning}
          onToggle={audio.toggleAudio}
        />
      </ScreenHeader>
      <CameraScreen
        camera={camera}
        mode="video"
        hint={isIdle ? project && HINTS[project.direction] : undefined}
        isAudioEnabled={audio.isEnabled}
        controls={controls}
      >
        {!isIdle && <RecordingOverlay recorder={recorder} />}
      </CameraScreen>
    </>
  );
}
