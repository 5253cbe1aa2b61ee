import type { CameraFeed } from './camera-feed';

export async function openWebcamFeed(): Promise<CameraFeed> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 } }
  });
  const element = document.createElement('video');
  element.muted = true;
  element.srcObject = stream;
  await element.play();

  return {
    size: { width: element.videoWidth, height: element.videoHeight },
    isLive: true,
    getFrame: () => element,
    close: () => stream.getTracks().forEach(track => track.stop())
  };
}
