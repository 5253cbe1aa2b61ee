import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useKeepAwake } from '@/components/hooks/use-keep-awake';
import { useAppServices } from '@/db/app-services';
import { useIsAppActive } from '@/features/capture/hooks/use-is-app-active';
import type { CameraHandle } from '@/platform/services/camera';

type ViewStatus = 'starting' | 'ready' | 'failed';

export interface CameraController {
  /** `inactive` while the permission is unknown or another screen is focused. */
  status: 'inactive' | 'denied' | ViewStatus;
  isTorchEnabled: boolean;
  toggleTorch: () => void;
  /** Throws unless the camera view is mounted. */
  getHandle: () => CameraHandle;
  setHandle: (handle: CameraHandle | null) => void;
  setViewStatus: (status: ViewStatus) => void;
}

/** Requests the permission once, and checks it on each return from the system settings. */
function useCameraPermission(): boolean | undefined {
  const { permissions } = useAppServices();
  const isAppActive = useIsAppActive();
  const [isGranted, setIsGranted] = useState<boolean>();
  const hasAnswer = isGranted !== undefined;

  useEffect(() => {
    permissions.requestPermission('camera').then(setIsGranted, () => setIsGranted(false));
  }, [permissions]);

  useEffect(() => {
    if (hasAnswer && isAppActive) {
      permissions.hasPermission('camera').then(setIsGranted, () => setIsGranted(false));
    }
  }, [hasAnswer, isAppActive, permissions]);

  return isGranted;
}

/** Holds the state of a screen's camera and keeps the screen awake. Pass it to `CameraScreen`. */
export function useCamera(): CameraController {
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const [viewStatus, setViewStatus] = useState<ViewStatus>('starting');
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  const handleRef = useRef<CameraHandle>(null);
  useKeepAwake();

  const canMountView = isGranted === true && isFocused;
  if (!canMountView && viewStatus !== 'starting') {
    setViewStatus('starting');
  }
  const unmountedStatus = isGranted === false ? 'denied' : 'inactive';

  function getHandle(): CameraHandle {
    if (handleRef.current === null) {
      throw new Error('getHandle was called without a mounted camera view');
    }
    return handleRef.current;
  }

  function setHandle(handle: CameraHandle | null): void {
    handleRef.current = handle;
  }

  return {
    status: canMountView ? viewStatus : unmountedStatus,
    isTorchEnabled,
    toggleTorch: () => setIsTorchEnabled(!isTorchEnabled),
    getHandle,
    setHandle,
    setViewStatus
  };
}
