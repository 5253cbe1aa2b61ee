import { useEffect, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { getPreference } from '@/features/preferences/preferences';

const DENIED_NOTICE = 'Microphone access is off, so this recording is silent.';

interface RecordingAudio {
  /** For the camera view. Never true without permission, because iOS would prompt for it. */
  isEnabled: boolean;
  /** True while the permission prompt is open, when `isEnabled` is about to change. */
  isToggling: boolean;
  toggleAudio: () => void;
  /** Checks the permission again. Resolves with `isEnabled` once the camera view has received it. */
  confirmAudio: () => Promise<boolean>;
}

export function useRecordingAudio(): RecordingAudio {
  const { keyValueStorage, permissions } = useAppServices();
  const [isRequested, setIsRequested] = useState(() =>
    getPreference(keyValueStorage, 'audioDefault')
  );
  const [audio, setAudio] = useState<{ isEnabled: boolean; onRendered?: () => void }>();

  useEffect(() => audio?.onRendered?.(), [audio]);

  useEffect(() => {
    if (isRequested) {
      void permissions
        .hasPermission('microphone')
        .catch(() => false)
        .then(isEnabled => setAudio(current => current ?? { isEnabled }));
    }
  }, [isRequested, permissions]);

  const settingsLink = useAsyncAction(() => permissions.openSystemSettings());

  const toggle = useAsyncAction(async () => {
    const isTurningOn = !audio?.isEnabled;
    const isEnabled = isTurningOn && (await permissions.requestPermission('microphone'));
    if (isTurningOn && !isEnabled) {
      showSnackbar(DENIED_NOTICE, { label: 'Open settings', onPress: settingsLink.run });
    }
    setIsRequested(isEnabled);
    setAudio({ isEnabled });
  });

  async function confirmAudio(): Promise<boolean> {
    const isEnabled = isRequested && (await permissions.hasPermission('microphone'));
    if (isRequested && !isEnabled) {
      showSnackbar(DENIED_NOTICE);
    }
    await new Promise<void>(onRendered => setAudio({ isEnabled, onRendered }));
    return isEnabled;
  }

  return {
    isEnabled: audio?.isEnabled ?? false,
    isToggling: toggle.isRunning,
    toggleAudio: () => void toggle.run(),
    confirmAudio
  };
}
