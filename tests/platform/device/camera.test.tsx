import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { deviceCamera } from '@/platform/device/camera';

jest.mock('expo-camera', () => ({ CameraView: 'NativeCameraView' }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@tests/platform/support/expo-file-system-mock')
);

function renderCamera(props = {}, nativeMethods = {}) {
  const ref = createRef();
  render(
    <deviceCamera.CameraView ref={ref} mode="picture" zoom={0} isTorchEnabled={false} {...props} />,
    {
      createNodeMock: () => nativeMethods
    }
  );
  return ref.current;
}

it.each([
  [undefined, true],
  [true, false]
])('maps isAudioEnabled %s to mute %s', (isAudioEnabled, mute) => {
  renderCamera({ mode: 'video', isAudioEnabled });

  expect(screen.root).toHaveProp('mute', mute);
});

it.each([
  ['picture', '4:3'],
  ['video', '16:9']
])('previews the whole %s frame at %s', (mode, ratio) => {
  renderCamera({ mode });

  expect(screen.root).toHaveProp('ratio', ratio);
});

it('records unstabilized 1080p video', () => {
  renderCamera({ mode: 'video' });

  expect(screen.root.props).toMatchObject({ videoQuality: '1080p', videoStabilizationMode: 'off' });
});

it('follows the physical orientation while rotation is locked', () => {
  renderCamera();

  expect(screen.root).toHaveProp('responsiveOrientationWhenOrientationLocked', true);
});

it('keeps continuous autofocus', () => {
  renderCamera();

  expect(screen.root).not.toHaveProp('autofocus');
});

it('reports a mount failure as an Error', () => {
  const onMountError = jest.fn();
  renderCamera({ onMountError });

  screen.root.props.onMountError({ message: 'Camera is in use' });

  expect(onMountError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

it('resolves with the URI of a picture', async () => {
  const uri = 'file:///app/cache/Camera/1.jpg';
  const camera = renderCamera({}, { takePictureAsync: async () => ({ uri }) });

  expect(await camera.takePicture()).toBe(uri);
});

it('rejects when the picture could not be written', async () => {
  const camera = renderCamera(
    {},
    { takePictureAsync: async () => ({ width: 3024, height: 4032 }) }
  );

  await expect(camera.takePicture()).rejects.toThrow('no file URI');
});

it('resolves with a recording that ends after the view unmounts', async () => {
  const uri = 'file:///app/cache/Camera/1.mp4';
  const camera = renderCamera({ mode: 'video' }, { recordAsync: async () => ({ uri }) });
  const recordingPromise = camera.recordVideo();

  screen.unmount();

  expect(await recordingPromise).toBe(uri);
});

it('rejects a recording that starts after the view unmounts', async () => {
  const camera = renderCamera({ mode: 'video' });

  screen.unmount();

  await expect(camera.recordVideo()).rejects.toThrow('no file URI');
});

it.each([true, false])('reports native pause support as %s', toggleRecordingAsyncAvailable => {
  const getSupportedFeatures = () => ({ toggleRecordingAsyncAvailable });

  const camera = renderCamera({ mode: 'video' }, { getSupportedFeatures });

  expect(camera.isPauseSupported()).toBe(toggleRecordingAsyncAvailable);
});

it("exposes the library's output directory", () => {
  expect(deviceCamera.recordingDirectoryUri).toBe('file:///app/cache/Camera/');
});
