export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireWakeLock(): () => void;
}
