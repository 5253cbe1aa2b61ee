import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { showSnackbar } from '@/components/ui/snackbar';
import { useAppServices } from '@/db/app-services';
import { useIsScreenInteractive } from '@/features/capture/hooks/use-is-screen-interactive';
import { listenForVolumeKeys } from '@/features/capture/volume-keys.service';

/** Calls `onPress` for either volume key while `isEnabled` and the screen is interactive. */
export function useVolumeKeys(onPress: () => void, isEnabled: boolean): void {
  const { volume } = useAppServices();
  const isListening = useIsScreenInteractive() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isListening) {
      return;
    }
    // On Android, a focused text input receives the keys in place of the volume library.
    Keyboard.dismiss();
    const abortController = new AbortController();
    listenForVolumeKeys(volume, () => handlePress(), abortController.signal).catch(() =>
      showSnackbar('The volume keys are not responding. Use the button on the screen.')
    );
    return () => abortController.abort();
  }, [isListening, volume]);
}
