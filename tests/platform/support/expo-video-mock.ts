import { EventEmitter } from 'node:events';

import { Bitmap, SharedObject } from './expo-image-manipulator-mock';

class NativePlayer extends SharedObject {
  events = new EventEmitter();
  status = 'loading';
  duration = 0;
  currentTime = 0;
  playing = false;
  timeUpdateEventInterval = 0;

  addListener(eventName: string, listener) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  play() {
    this.assertNotReleased();
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  /** Returns the 1920×1080 frames in time order, with times truncated natively. */
  async generateThumbnailsAsync(
    times: number[],
    options?: { maxWidth: number; maxHeight: number }
  ) {
    this.assertNotReleased();
    const scale = options ? Math.min(options.maxWidth / 1920, options.maxHeight / 1080) : 1;
    return [...times]
      .sort((first, second) => first - second)
      .map(time =>
        Object.assign(new Bitmap(1920 * scale, 1080 * scale), { requestedTime: time - 1e-9 })
      );
  }

  emitSourceLoad({ duration = 60, frameRate = 30 } = {}) {
    this.duration = duration;
    this.events.emit('sourceLoad', { duration, availableVideoTracks: [{ frameRate }] });
  }

  emitStatus(status: string, error?: { message: string }) {
    this.status = status;
    this.events.emit('statusChange', { status, error });
  }

  emitTimeUpdate(currentTime: number) {
    if (this.timeUpdateEventInterval > 0) {
      this.events.emit('timeUpdate', { currentTime });
    }
  }
}

/** The most recently created player. */
export let nativePlayer: NativePlayer;

export function createVideoPlayer() {
  nativePlayer = new NativePlayer();
  return nativePlayer;
}

export const VideoView = jest.fn(() => null);
