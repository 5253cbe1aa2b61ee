import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useDoubleTapGuard } from '@/components/hooks/use-double-tap-guard';
import { useQuery } from '@/db/use-query';
import { EmptyGuideView } from '@/features/guide/components/empty-guide-view';
import { GuideFinishedView } from '@/features/guide/components/guide-finished-view';
import { GuideStartView } from '@/features/guide/components/guide-start-view';
import { GuideStepView } from '@/features/guide/components/guide-step-view';
import { findGuideProgress } from '@/features/guide/guide-progress.repository';
import { findFirstExistingState } from '@/features/guide/guide-step.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement | null {
  const { projectId } = route.params;
  const progress = useQuery(findGuideProgress, projectId);
  const [selectedStateId, setSelectedStateId] = useState(route.params.stateId);
  const currentStateId = progress?.status === 'inProgress' ? progress.currentStateId : null;
  if (selectedStateId === currentStateId) {
    // Without a selection, the view advances with the run.
    setSelectedStateId(undefined);
  }
  const viewedState = useQuery(findFirstExistingState, selectedStateId, currentStateId);
  useRemoveScreenWhen(progress === undefined);

  const isOpenedFromSummary =
    progress?.status === 'finished' && viewedState !== undefined && !route.params.stateId;
  usePreventRemove(isOpenedFromSummary, () => setSelectedStateId(undefined));

  // Every view has an action at the position of the Project screen's Follow guide button.
  const isFooterLocked = useDoubleTapGuard(viewedState?.id ?? progress?.status);

  if (progress === undefined) {
    return null;
  }
  if (progress.stepCount === 0) {
    return <EmptyGuideView projectId={projectId} />;
  }

  const viewProps = { progress, isFooterLocked };
  if (viewedState) {
    return <GuideStepView {...viewProps} state={viewedState} onViewState={setSelectedStateId} />;
  }
  if (progress.status === 'finished') {
    return <GuideFinishedView {...viewProps} onViewState={setSelectedStateId} />;
  }
  return <GuideStartView {...viewProps} />;
}
