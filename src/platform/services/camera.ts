import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface CameraHandle {
  /** Resolves with the URI of a JPEG in the cache, which may carry an EXIF orientation. */
  takePicture(): Promise<string>;
  /**
   * Starts a 1080p recording and resolves with its cache URI when it ends. No event marks the
   * first frame, and an interruption settles the promise without `stopRecording`. A rejection may
   * leave a playable file in `recordingDirectoryUri`. Await one call before making the next.
   */
  recordVideo(): Promise<string>;
  stopRecording(): void;
  /** False on iOS before 18, where `toggleRecordingPause` rejects. */
  isPauseSupported(): boolean;
  toggleRecordingPause(): Promise<void>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** Constant for the life of the view. `picture` needs a 3:4 box and `video` a 9:16 box. */
  mode: 'picture' | 'video';
  /** From 0 (1×) to 1 (a maximum that the camera does not expose). */
  zoom: number;
  isTorchEnabled: boolean;
  /** Affects `takePicture` only. */
  isFlashEnabled?: boolean;
  /** Needs microphone permission and must not change during a recording. Defaults to false. */
  isAudioEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onReady(): void;
  onMountError(error: Error): void;
}

export interface CameraService {
  /** Mount one at a time: on Android, unmounting any view unbinds every camera. */
  CameraView: ComponentType<CameraViewProps>;
  /** The cache directory in which the camera writes its files. Ends with a slash. */
  readonly recordingDirectoryUri: string;
}
