import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { PermissionService } from '@/platform/services/permissions';

export const devicePermissions: PermissionService = {
  async hasPermission(kind) {
    const response =
      kind === 'camera'
        ? await Camera.getCameraPermissionsAsync()
        : await Camera.getMicrophonePermissionsAsync();
    return response.granted;
  },

  async requestPermission(kind) {
    const response =
      kind === 'camera'
        ? await Camera.requestCameraPermissionsAsync()
        : await Camera.requestMicrophonePermissionsAsync();
    return response.granted;
  },

  openSystemSettings: () => Linking.openSettings()
};
