import { randomUUID } from 'node:crypto';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraHandle, CameraService, CameraViewProps } from '@/platform/services/camera';
import { createTestJpeg } from '@tests/support/test-images';
import type { VideoScript } from '@tests/support/test-videos';

import type { FakePermissions } from './fake-permissions';
import { startFakeRecording, type FakeRecording } from './fake-recording';
import type { FakeStorage } from './fake-storage';

function FakeCameraView({ camera, ref, ...props }: CameraViewProps & { camera: FakeCamera }) {
  const reportMount = useEffectEvent(() =>
    camera.mountError ? props.onMountError(camera.mountError) : props.onReady()
  );

  useImperativeHandle(ref, () => camera, [camera]);
  useEffect(() => camera.setViewProps(props));
  useEffect(() => {
    const unbindView = camera.bindView();
    reportMount();

    return unbindView;
  }, [camera]);

  return <View testID="camera-view" style={props.style} />;
}

/** The camera service and its view's handle, so a test without React can use it as a handle. */
export class FakeCamera implements CameraService, CameraHandle {
  readonly recordingDirectoryUri: string;
  /** The latest props of the mounted view; null when no view is mounted. */
  viewProps: CameraViewProps | null = null;
  /** When set, a view that mounts reports it in place of `onReady`. */
  mountError: Error | null = null;
  /** Results of the next shots. When empty, each shot is a distinct small JPEG. */
  queuedPictures: (Uint8Array | Promise<Uint8Array> | Error)[] = [];
  pictureCount = 0;
  /** False simulates iOS before 18. */
  canPause = true;
  /** The time between `recordVideo` and the first frame. */
  startLatencyMs = 0;
  /** Applied to each recorded file. */
  videoScript: Partial<VideoScript> = {};
  recording: FakeRecording | null = null;
  private settleRecording: ((error?: Error) => void) | null = null;
  private isUnbound = false;
  private readonly storage: FakeStorage;
  private readonly permissions: FakePermissions;

  constructor(storage: FakeStorage, permissions: FakePermissions) {
    this.storage = storage;
    this.permissions = permissions;
    this.recordingDirectoryUri = `${storage.cacheDirectoryUri}Camera/`;
  }

  CameraView = (props: CameraViewProps) => <FakeCameraView camera={this} {...props} />;

  setViewProps(props: CameraViewProps) {
    this.viewProps = props;
  }

  /** As on Android, the returned function unbinds the camera even if another view is mounted. */
  bindView() {
    this.isUnbound = false;

    return () => {
      this.isUnbound = true;
      this.viewProps = null;
      this.stopRecording();
    };
  }

  async takePicture() {
    this.assertUsable('picture');
    this.pictureCount += 1;
    const queuedPicture = this.queuedPictures.shift();
    const picture = await (queuedPicture ?? createTestJpeg({ seed: this.pictureCount }));
    if (picture instanceof Error) {
      throw picture;
    }
    const uri = `${this.recordingDirectoryUri}${randomUUID()}.jpg`;
    this.storage.reportFileCall('takePicture', uri);
    if (!this.storage.writeAvailableBytes(uri, picture)) {
      this.storage.removeFile(uri);
      throw new Error('Failed to save the picture');
    }

    return uri;
  }

  async recordVideo() {
    this.assertUsable('video');
    const hasAudio = this.viewProps?.isAudioEnabled ?? false;
    if (hasAudio && this.permissions.statuses.microphone !== 'granted') {
      throw new Error('isAudioEnabled requires the microphone permission');
    }
    if (this.recording) {
      throw new Error('recordVideo was called during a recording');
    }
    const uri = `${this.recordingDirectoryUri}${randomUUID()}.mp4`;
    this.storage.reportFileCall('recordVideo', uri);
    this.recording = startFakeRecording(this.storage, {
      uri,
      script: { hasAudio, ...this.videoScript },
      startLatencyMs: this.startLatencyMs
    });

    return new Promise<string>((resolve, reject) => {
      this.settleRecording = error => (error ? reject(error) : resolve(uri));
    });
  }

  /** A test calls this to simulate an interruption. Rejects when no frame could be saved. */
  stopRecording() {
    const isPlayable = this.recording?.writeFile(true);
    this.endRecording(isPlayable ? undefined : new Error('The recording has no valid data'));
  }

  /** Rejects the pending `recordVideo` and leaves its file in `recordingDirectoryUri`. */
  failRecording({ isPlayable }: { isPlayable: boolean }) {
    this.recording?.writeFile(isPlayable);
    this.endRecording(new Error('Video recording failed'));
  }

  isPauseSupported() {
    return this.canPause;
  }

  async toggleRecordingPause() {
    if (!this.canPause) {
      throw new Error('toggleRecordingPause is not supported on this device');
    }
    this.recording?.togglePause();
  }

  private endRecording(error?: Error) {
    this.settleRecording?.(error);
    this.settleRecording = null;
    this.recording = null;
  }

  private assertUsable(mode: CameraViewProps['mode']) {
    if (this.isUnbound || this.permissions.statuses.camera === 'denied') {
      throw new Error('The camera is unbound or its permission is denied');
    }
    if (this.viewProps && this.viewProps.mode !== mode) {
      throw new Error(`Expected camera mode ${mode}, received ${this.viewProps.mode}`);
    }
  }
}
