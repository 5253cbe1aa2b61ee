import type { PreviewSettings } from './preview-settings';

/** Dispatched on the parent window once `window.previewControls` is set. */
export const APP_START_EVENT = 'previewappstart';

export type VolumeKey = 'up' | 'down';

/** The commands that the app's window exposes to the control panel and to Playwright. */
export interface PreviewControls {
  pressVolumeKey(key: VolumeKey): Promise<void>;
  simulateAppSwitch(): Promise<void>;
  updateSettings(settings: Partial<PreviewSettings>): void;
  /** Reload the app after this resolves. */
  loadSampleProjects(): Promise<void>;
  /** Reload the app after this resolves. */
  resetData(): Promise<void>;
}

declare global {
  interface Window {
    /** Undefined until the app has started. */
    previewControls?: PreviewControls;
  }
}
