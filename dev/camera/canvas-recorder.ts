interface CanvasRecording {
  recorder: MediaRecorder;
  /** Resolves when `recorder` stops. */
  video: Promise<Blob>;
}

/** Records `canvas` without sound. Hiding the page ends it, as leaving the app does on a phone. */
export function recordCanvas(canvas: HTMLCanvasElement): CanvasRecording {
  // Unlike Chromium's WebM output, its MP4 output is seekable.
  const options = { mimeType: 'video/mp4;codecs=avc1', videoKeyFrameIntervalDuration: 1000 };
  const recorder = new MediaRecorder(canvas.captureStream(), options);

  function stopIfHidden(): void {
    if (document.visibilityState === 'hidden') {
      recorder.stop();
    }
  }

  const video = new Promise<Blob>((resolve, reject) => {
    recorder.ondataavailable = event => resolve(event.data);
    recorder.onerror = event => reject(event.error);
  }).finally(() => {
    document.removeEventListener('visibilitychange', stopIfHidden);
    recorder.stream.getTracks().forEach(track => track.stop());
  });
  document.addEventListener('visibilitychange', stopIfHidden);
  recorder.start();

  return { recorder, video };
}
