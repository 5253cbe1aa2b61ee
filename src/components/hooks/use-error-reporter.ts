import { showErrorMessage } from '@/components/ui/error-message';
import { useAppServices } from '@/db/app-services';

/** Returns `showErrorMessage` with an error haptic, for a user who is not looking at the screen. */
export function useErrorReporter(): (error: unknown) => void {
  const { haptics } = useAppServices();

  return error => {
    haptics.playHaptic('error');
    showErrorMessage(error);
  };
}
