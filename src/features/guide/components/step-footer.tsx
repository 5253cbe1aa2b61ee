import Blend from 'lucide-react-native/icons/blend';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { useAppServices } from '@/db/app-services';
import { FooterButton } from '@/features/guide/components/footer-button';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { completeStep } from '@/features/guide/guide-run.repository';

interface StepFooterProps {
  progress: GuideProgress;
  stateId: string;
  isLocked: boolean;
  onOpenOverlay: () => void;
  onReturnToRun: () => void;
}

export function StepFooter({
  progress,
  stateId,
  isLocked,
  onOpenOverlay,
  onReturnToRun
}: StepFooterProps): ReactElement {
  const { haptics } = useAppServices();
  const runTransaction = useTransaction();
  const isCurrentStep = progress.status === 'inProgress' && progress.currentStateId === stateId;
  const returnLabels = {
    notStarted: 'Back to start',
    inProgress: `Back to step ${progress.currentIndex + 1}`,
    finished: 'Back to summary'
  };

  function completeCurrentStep(): void {
    const { isSaved } = runTransaction(transaction =>
      completeStep(transaction, progress.projectId, stateId)
    );
    if (isSaved) {
      const isFinalStep = progress.completedCount + 1 === progress.stepCount;
      haptics.playHaptic(isFinalStep ? 'success' : 'commit');
    }
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <FooterButton
        label="Overlay"
        icon={Blend}
        variant="secondary"
        size="large"
        className="grow"
        isLocked={isLocked}
        onPress={onOpenOverlay}
      />
      {isCurrentStep ? (
        <FooterButton
          label="Done, next"
          icon={Check}
          size="large"
          className="grow-12"
          isLocked={isLocked}
          onPress={completeCurrentStep}
        />
      ) : (
        <FooterButton
          label={returnLabels[progress.status]}
          variant="tonal"
          size="large"
          className="grow-12"
          isLocked={isLocked}
          onPress={onReturnToRun}
        />
      )}
    </View>
  );
}
