import type { PermissionKind, PermissionService } from '@/platform/services/permissions';

import { usePreviewSettings } from '../preview-settings';
import { simulateAppSwitch } from './app-switch';

// On a phone a permission changes in Settings, while the app is in the background.
usePreviewSettings.subscribe((settings, previousSettings) => {
  if (
    settings.isCameraDenied !== previousSettings.isCameraDenied ||
    settings.isMicrophoneDenied !== previousSettings.isMicrophoneDenied
  ) {
    void simulateAppSwitch();
  }
});

async function hasPermission(kind: PermissionKind): Promise<boolean> {
  const { isCameraDenied, isMicrophoneDenied } = usePreviewSettings.getState();
  return kind === 'camera' ? !isCameraDenied : !isMicrophoneDenied;
}

/** Stands in for a user who grants both permissions in Settings and returns. */
async function openSystemSettings(): Promise<void> {
  usePreviewSettings.setState({ isCameraDenied: false, isMicrophoneDenied: false });
}

export const permissions: PermissionService = {
  hasPermission,
  requestPermission: hasPermission,
  openSystemSettings
};
