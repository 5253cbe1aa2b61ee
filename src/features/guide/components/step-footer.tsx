import Blend from 'lucide-react-native/icons/blend';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAppServices } from '@/db/app-services';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { completeStep } from '@/features/guide/guide-run.repository';

// Above this scale, two labels do not fit in one row of the narrowest screen.
const MAX_OVERLAY_LABEL_FONT_SCALE = 1.2;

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
  const hasOverlayLabel = useWindowDimensions().fontScale <= MAX_OVERLAY_LABEL_FONT_SCALE;
  const overlayProps = { label: 'Overlay', icon: Blend, isLocked, onPress: onOpenOverlay };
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
    <View className="flex-row items-center gap-3">
      {hasOverlayLabel ? (
        <Button {...overlayProps} variant="secondary" size="large" />
      ) : (
        <IconButton
          {...overlayProps}
          size="large"
          className="border-border bg-card rounded-lg border"
        />
      )}
      {isCurrentStep ? (
        <Button
          label="Done, next"
          icon={Check}
          size="large"
          className="flex-1"
          isLocked={isLocked}
          onPress={completeCurrentStep}
        />
      ) : (
        <Button
          label={returnLabels[progress.status]}
          variant="tonal"
          size="large"
          className="flex-1"
          isLocked={isLocked}
          onPress={onReturnToRun}
        />
      )}
    </View>
  );
}
