import { CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement, type RefObject } from 'react';

import type { CameraHandle, CameraService, CameraViewProps } from '@/platform/services/camera';

function createCameraHandle(cameraRef: RefObject<CameraView | null>): CameraHandle {
  return {
    async takePicture() {
      // `exif` and `skipProcessing` stay unset: with either, Android does not rotate the pixels.
      const picture = await cameraRef.current?.takePictureAsync();
      // iOS resolves without `uri` when it cannot write the file.
      if (!picture?.uri) {
        throw new Error('takePictureAsync returned no file URI');
      }
      return picture.uri;
    },
    async recordVideo() {
      const recording = await cameraRef.current?.recordAsync();
      if (!recording?.uri) {
        throw new Error('recordAsync returned no file URI');
      }
      return recording.uri;
    },
    stopRecording() {
      cameraRef.current?.stopRecording();
    },
    isPauseSupported() {
      return cameraRef.current?.getSupportedFeatures().toggleRecordingAsyncAvailable ?? false;
    },
    async toggleRecordingPause() {
      await cameraRef.current?.toggleRecordingAsync();
    }
  };
}

function DeviceCameraView({
  ref,
  mode,
  zoom,
  isTorchEnabled,
  isFlashEnabled = false,
  isAudioEnabled = false,
  style,
  onReady,
  onMountError
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => createCameraHandle(cameraRef), []);

  // `autofocus` stays unset, which means continuous focus; "on" focuses only once.
  return (
    <CameraView
      ref={cameraRef}
      style={style}
      mode={mode}
      ratio={mode === 'picture' ? '4:3' : '16:9'}
      zoom={zoom}
      enableTorch={isTorchEnabled}
      flash={isFlashEnabled ? 'on' : 'off'}
      mute={!isAudioEnabled}
      videoQuality="1080p"
      // Stabilization crops the frame and delays it relative to marker times.
      videoStabilizationMode="off"
      // Without this, iOS captures a landscape scene sideways while rotation lock is on.
      responsiveOrientationWhenOrientationLocked
      // Android's animation turns the whole window white and ignores Reduce Motion.
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onMountError(new Error(message))}
    />
  );
}

export const deviceCamera: CameraService = {
  CameraView: DeviceCameraView,
  recordingDirectoryUri: new Directory(Paths.cache, 'Camera').uri
};
