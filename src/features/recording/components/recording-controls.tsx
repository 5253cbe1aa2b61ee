import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { CameraController } from '@/features/capture/hooks/use-camera';
import { ControlsLayout } from '@/features/recording/components/controls-layout';
import { MarkerBar } from '@/features/recording/components/marker-bar';
import type { Recorder } from '@/features/recording/recorder';
import { mergeClassNames } from '@/theme/merge-class-names';

interface RecordingControlsProps {
  recorder: Recorder;
  camera: CameraController;
  onMark: () => void;
}

export function RecordingControls({
  recorder,
  camera,
  onMark
}: RecordingControlsProps): ReactElement {
  const status = useStore(recorder.store, state => state.status);
  const isToggleLocked = useStore(recorder.store, state => state.isToggleLocked);
  const resume = useAsyncAction(() => recorder.resumeRecording(camera.getHandle()));
  // Mark appears where Record was.
  const isMarkGuarded = useDoubleTapGuard();
  const isPaused = status === 'paused';
  const isSaving = status !== 'recording' && !isPaused;

  return (
    <ControlsLayout status={<MarkerBar recorder={recorder} />}>
      {isPaused ? (
        <IconButton
          icon={Play}
          label="Resume"
          size="large"
          tone="white"
          className="bg-primary"
          disabled={isToggleLocked || camera.status !== 'ready'}
          onPress={() => resume.run()}
        />
      ) : (
        <IconButton
          icon={Pause}
          label="Pause"
          size="large"
          variant="filled"
          disabled={isToggleLocked || isSaving}
          onPress={() => recorder.pauseRecording()}
        />
      )}
      {/* Stays enabled while paused, so that a press gives the error haptic. */}
      <Button
        label="Mark"
        size="large"
        icon={BookmarkPlus}
        className={mergeClassNames('min-h-19 flex-1', isPaused && 'opacity-40')}
        disabled={isSaving || isMarkGuarded}
        onPress={() => onMark()}
      />
      <Touchable
        aria-label="Stop"
        className="bg-muted h-16 w-16 items-center justify-center rounded-full"
        disabled={isSaving}
        onPress={() => recorder.stopRecording()}
      >
        <View className="bg-recording h-5.5 w-5.5 rounded-xs" />
      </Touchable>
    </ControlsLayout>
  );
}
