import { showChoiceDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { findCurrentStepInsertPosition } from '@/features/guide/guide-progress.repository';
import { findInsertionAnswer, saveInsertionAnswer } from '@/features/home/insertion-answer.service';
import { useAppNavigation } from '@/navigation/use-app-navigation';

function askToInsertAtCurrentStep(): Promise<boolean | null> {
  return showChoiceDialog({
    title: 'Where should new photos go?',
    message:
      'This guide runs in reverse, so a photo at the end becomes step 1. Your answer is kept until you reset the guide.',
    choices: [
      { value: true, label: 'At the current step', variant: 'primary' },
      { value: false, label: 'At the end' }
    ]
  });
}

/** Returns a function that opens Photo capture. During a reverse run it asks once where to insert. */
export function usePhotoCaptureLauncher(projectId: string): () => Promise<void> {
  const services = useAppServices();
  const navigation = useAppNavigation();

  return async () => {
    const currentStepPosition = findCurrentStepInsertPosition(services.store.database, projectId);
    if (currentStepPosition === undefined) {
      navigation.navigate('PhotoCapture', { projectId });
      return;
    }

    const isAtCurrentStep =
      findInsertionAnswer(services, projectId) ?? (await askToInsertAtCurrentStep());
    if (isAtCurrentStep !== null) {
      saveInsertionAnswer(services, projectId, isAtCurrentStep);
      const insertPosition = isAtCurrentStep ? currentStepPosition : undefined;
      navigation.navigate('PhotoCapture', { projectId, insertPosition });
    }
  };
}
