import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showConfirmDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { usePreference } from '@/features/preferences/preferences';
import { assertFreeSpace } from '@/platform/free-space';

interface VideoDefaults {
  audioDefault: boolean;
  sharpenDefault: boolean;
  changeAudioDefault: (isEnabled: boolean) => void;
  changeSharpenDefault: (isEnabled: boolean) => void;
}

export function useVideoDefaults(): VideoDefaults {
  const { files, permissions } = useAppServices();
  const [audioDefault, setAudioDefault] = usePreference('audioDefault');
  const [sharpenDefault, setSharpenDefault] = usePreference('sharpenDefault');

  async function savePreference(writeValue: () => void): Promise<void> {
    try {
      writeValue();
    } catch (error) {
      // The key-value store reports full storage without an error code.
      await assertFreeSpace(files);
      throw error;
    }
  }

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await showConfirmDialog({
      title: 'Microphone access is off',
      message: 'Recordings stay silent until you allow the microphone in your phone’s settings.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now'
    });
    if (isConfirmed) {
      await permissions.openSystemSettings();
    }
  }

  const audioAction = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await permissions.requestPermission('microphone'))) {
      await offerSystemSettings();
      return;
    }
    await savePreference(() => setAudioDefault(isEnabled));
  });
  const sharpenAction = useAsyncAction((isEnabled: boolean) =>
    savePreference(() => setSharpenDefault(isEnabled))
  );

  return {
    audioDefault,
    sharpenDefault,
    changeAudioDefault: audioAction.run,
    changeSharpenDefault: sharpenAction.run
  };
}
