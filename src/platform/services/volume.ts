/** The media volume, from 0 to 1. The system reports level changes, never key presses. */
export interface VolumeService {
  /** iOS reports changes only while its audio session is active. No effect on Android. */
  activateAudioSession(): Promise<void>;
  getVolume(): Promise<number>;
  /** May echo to the listener. Android truncates `volume` to a whole step. */
  setVolume(volume: number): Promise<void>;
  setSystemIndicatorVisible(isVisible: boolean): Promise<void>;
  /**
   * Fires nothing for a key press at a limit. With the indicator hidden, Android steps the volume
   * on key down, on each repeat and on key up. Returns a function that removes `listener`; on
   * Android that stops every listener, so keep one at a time.
   */
  addVolumeListener(listener: (volume: number) => void): () => void;
}
