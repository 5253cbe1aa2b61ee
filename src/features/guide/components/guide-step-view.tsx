import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, type ReactElement } from 'react';

import { useKeepAwake } from '@/components/hooks/use-keep-awake';
import { ActionMenu } from '@/components/ui/action-menu';
import { useAnnouncement } from '@/components/ui/announcement';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import type { CapturedState } from '@/db/schema/state-tables';
import { StepDetails, type StepDetailsHandle } from '@/features/guide/components/step-details';
import { StepFooter } from '@/features/guide/components/step-footer';
import { StepPhotoArea } from '@/features/guide/components/step-photo-area';
import { StepStrip } from '@/features/guide/components/step-strip';
import { getStatePosition, getStepIndex, ORDER_LABELS } from '@/features/guide/guide-order';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { useGuideActions } from '@/features/guide/hooks/use-guide-actions';
import { useStepSelection } from '@/features/guide/hooks/use-step-selection';
import { findStateAtPosition } from '@/features/states/state.repository';
import { useAppNavigation } from '@/navigation/use-app-navigation';

// The progress text shares the native header with the title.
const MAX_FONT_SCALE = 1.15;

interface GuideStepViewProps {
  progress: GuideProgress;
  state: CapturedState;
  isFooterLocked: boolean;
  /** An undefined `stateId` returns to the run's own view. */
  onViewState: (stateId: string | undefined) => void;
}

export function GuideStepView({
  progress,
  state,
  isFooterLocked,
  onViewState
}: GuideStepViewProps): ReactElement {
  const { projectId, order, stepCount } = progress;
  const { store } = useAppServices();
  const navigation = useAppNavigation();
  const selection = useStepSelection(state.id);
  const detailsRef = useRef<StepDetailsHandle>(null);
  const returnToRun = (): void => onViewState(undefined);
  const { undoAction, changeOrderAction, resetAction } = useGuideActions(progress, returnToRun);
  const stepIndex = getStepIndex(progress, state.position);
  const title = `Step ${stepIndex + 1} of ${stepCount}`;
  const stepProps = { progress, stepIndex, selection };
  useKeepAwake();
  useAnnouncement(title);

  function selectStep(index: number): void {
    const position = getStatePosition({ order, stepCount }, index);
    onViewState(findStateAtPosition(store.database, projectId, position)?.id);
  }

  function highlightPartRow(partId: string): void {
    selection.togglePartHighlight(partId);
    detailsRef.current?.scrollToPart(partId);
  }

  function openOverlay(): void {
    navigation.navigate('OverlayCamera', {
      stateId: state.id,
      slot: selection.slot,
      stepNumber: stepIndex + 1
    });
  }

  const editAction = {
    label: 'Edit state',
    icon: Pencil,
    onSelect: () => navigation.navigate('StateEditor', { stateId: state.id, slot: selection.slot })
  };

  return (
    <Screen
      isFullWidth
      footer={
        <StepFooter
          progress={progress}
          stateId={state.id}
          isLocked={isFooterLocked}
          onOpenOverlay={openOverlay}
          onReturnToRun={returnToRun}
        />
      }
    >
      <ScreenHeader title={title}>
        <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`${ORDER_LABELS[order]} · ${progress.percent}%`}
        </Text>
        <ActionMenu
          label="Guide options"
          actions={[undoAction, editAction, changeOrderAction, resetAction]}
        />
      </ScreenHeader>
      <StepStrip progress={progress} viewedIndex={stepIndex} onSelectStep={selectStep} />
      <StepPhotoArea {...stepProps} onPinPress={highlightPartRow} onSelectStep={selectStep} />
      <StepDetails key={state.id} ref={detailsRef} state={state} {...stepProps} />
    </Screen>
  );
}
