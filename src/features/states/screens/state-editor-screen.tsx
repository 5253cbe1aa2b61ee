import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { HeaderButton } from '@/components/ui/header-button';
import { ScrollScreen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAppServices } from '@/db/app-services';
import type { PhotoSlot } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { StateDetailsForm } from '@/features/states/components/state-details-form';
import { StateEditorMenu } from '@/features/states/components/state-editor-menu';
import { StatePhotoSection } from '@/features/states/components/state-photo-section';
import { countStates } from '@/features/states/state-order.repository';
import {
  findStateAtPosition,
  findStateWithoutText,
  type StateWithoutText
} from '@/features/states/state.repository';
import type { RootStackParamList, ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

interface StateHeaderProps {
  state: StateWithoutText;
  onOpenState: (params: RootStackParamList['StateEditor']) => void;
}

function StateHeader({ state, onOpenState }: StateHeaderProps): ReactElement {
  const { database } = useAppServices().store;
  const { projectId, position } = state;
  const stateCount = useQuery(countStates, projectId);

  function openPosition(nextPosition: number, slot?: PhotoSlot): void {
    const nextState = findStateAtPosition(database, projectId, nextPosition);
    if (nextState) {
      onOpenState({ stateId: nextState.id, slot });
    }
  }

  return (
    <ScreenHeader title={`State ${position + 1} of ${stateCount}`}>
      <HeaderButton
        icon={ChevronUp}
        label="Previous state"
        disabled={position === 0}
        onPress={() => openPosition(position - 1)}
      />
      <HeaderButton
        icon={ChevronDown}
        label="Next state"
        disabled={position === stateCount - 1}
        onPress={() => openPosition(position + 1)}
      />
      <StateEditorMenu state={state} onOpenPosition={openPosition} />
    </ScreenHeader>
  );
}

export function StateEditorScreen({
  route,
  navigation
}: ScreenProps<'StateEditor'>): ReactElement | null {
  const state = useQuery(findStateWithoutText, route.params.stateId);
  useRemoveScreenWhen(state === undefined);
  if (state === undefined) {
    return null;
  }

  return (
    // The padding lets Add part scroll clear of a snackbar.
    <ScrollScreen className="pb-20">
      <StateHeader state={state} onOpenState={params => navigation.replaceParams(params)} />
      <StatePhotoSection key={state.id} state={state} initialSlot={route.params.slot} />
      <StateDetailsForm projectId={state.projectId} stateId={state.id} />
    </ScrollScreen>
  );
}
