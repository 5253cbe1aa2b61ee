import type { CameraHandle, CameraViewProps } from '@/platform/services/camera';

import { createCanvasContext, encodeCanvas } from '../canvas';
import { CACHE_DIRECTORY_URI, writeBlob } from '../services/files';
import type { CameraFeed } from './camera-feed';
import { recordCanvas } from './canvas-recorder';

export const CAMERA_DIRECTORY_URI = `${CACHE_DIRECTORY_URI}Camera/`;

const FRAME_SIZES = { picture: { width: 1080, height: 1440 }, video: { width: 720, height: 1280 } };
const FRAME_INTERVAL_MS = 1000 / 30;
const RECORDED_STAGE_DURATION_MS = 4000;
const MAX_ZOOM_FACTOR = 4;
const LIGHT_COLOR = '#fff6e033';

type CameraOptions = Pick<CameraViewProps, 'zoom' | 'isTorchEnabled' | 'isFlashEnabled'>;

/** Draws a feed on the canvas that the viewfinder shows and that photos and videos copy. */
export class CameraSession implements CameraHandle {
  readonly canvas: HTMLCanvasElement;
  private readonly context: CanvasRenderingContext2D;
  private options: CameraOptions = { zoom: 0, isTorchEnabled: false };
  private feed?: CameraFeed;
  private frameTimer?: number;
  private recorder?: MediaRecorder;

  constructor(mode: CameraViewProps['mode']) {
    this.context = createCanvasContext(FRAME_SIZES[mode]);
    this.canvas = this.context.canvas;
  }

  attachFeed(feed: CameraFeed): void {
    this.feed = feed;
    this.drawFrame();
    this.frameTimer = window.setInterval(() => {
      // A canvas stream emits a frame only when the canvas is drawn on.
      if (feed.isLive || this.recorder?.state === 'recording') {
        this.drawFrame();
      }
    }, FRAME_INTERVAL_MS);
  }

  detachFeed(): void {
    this.stopRecording();
    clearInterval(this.frameTimer);
    this.feed?.close?.();
    this.feed = undefined;
  }

  setOptions(options: CameraOptions): void {
    this.options = options;
    this.drawFrame();
  }

  async takePicture(): Promise<string> {
    if (!this.feed) {
      throw new Error('takePicture was called before onReady');
    }
    const uri = `${CAMERA_DIRECTORY_URI}${crypto.randomUUID()}.jpg`;
    this.drawFrame(this.options.isTorchEnabled || this.options.isFlashEnabled);
    const photo = await encodeCanvas(this.canvas, 'image/jpeg');
    this.drawFrame();
    await writeBlob(uri, photo);
    this.advanceStage();
    return uri;
  }

  async recordVideo(): Promise<string> {
    const uri = `${CAMERA_DIRECTORY_URI}${crypto.randomUUID()}.mp4`;
    const { recorder, video } = recordCanvas(this.canvas);
    this.recorder = recorder;
    const stageTimer = setInterval(() => this.advanceStage(), RECORDED_STAGE_DURATION_MS);
    await writeBlob(uri, await video.finally(() => clearInterval(stageTimer)));
    return uri;
  }

  stopRecording(): void {
    this.recorder?.stop();
  }

  isPauseSupported(): boolean {
    return true;
  }

  async toggleRecordingPause(): Promise<void> {
    if (this.recorder?.state === 'paused') {
      this.recorder.resume();
    } else {
      this.recorder?.pause();
    }
  }

  private advanceStage(): void {
    this.feed?.advanceStage?.();
    this.drawFrame();
  }

  private drawFrame(isLightOn = this.options.isTorchEnabled): void {
    const { canvas, context, feed } = this;
    if (!feed) {
      return;
    }
    const coverScale = Math.max(canvas.width / feed.size.width, canvas.height / feed.size.height);
    const scale = coverScale * MAX_ZOOM_FACTOR ** this.options.zoom;
    const width = feed.size.width * scale;
    const height = feed.size.height * scale;
    const left = (canvas.width - width) / 2;
    const top = (canvas.height - height) / 2;
    context.drawImage(feed.getFrame(), left, top, width, height);

    if (isLightOn) {
      context.fillStyle = LIGHT_COLOR;
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
  }
}
