import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export interface PreviewSettings {
  isCameraDenied: boolean;
  isLargeTextEnabled: boolean;
  isMicrophoneDenied: boolean;
  isStorageFull: boolean;
  isWebcamEnabled: boolean;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  isCameraDenied: false,
  isLargeTextEnabled: false,
  isMicrophoneDenied: false,
  isStorageFull: false,
  isWebcamEnabled: false
};

export const usePreviewSettings = create(
  persist(() => DEFAULT_SETTINGS, { name: 'preview-settings' })
);

// The shell and the framed app are separate windows, each with its own copy of the store.
window.addEventListener('storage', () => usePreviewSettings.persist.rehydrate());
