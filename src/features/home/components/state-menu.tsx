import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import type { StateSummary } from '@/features/home/state-list.repository';
import { useStateDeletion } from '@/features/states/hooks/use-state-deletion';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export interface StateMenuProps {
  projectId: string;
  state: StateSummary;
  stateCount: number;
  onChoosePosition: (state: StateSummary) => void;
}

export function StateMenu({
  projectId,
  state,
  stateCount,
  onChoosePosition
}: StateMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const requestDeletion = useStateDeletion();

  return (
    <ActionMenu
      label={`Options for state ${state.position + 1}`}
      tone="muted"
      actions={[
        {
          label: 'Insert photo after',
          icon: ImagePlus,
          onSelect: () =>
            navigation.navigate('PhotoCapture', { projectId, insertPosition: state.position + 1 })
        },
        {
          label: 'Move to position',
          icon: ArrowUpDown,
          disabled: stateCount < 2,
          onSelect: () => onChoosePosition(state)
        },
        {
          label: 'Delete',
          icon: Trash2,
          isDestructive: true,
          onSelect: () => requestDeletion(state.id)
        }
      ]}
    />
  );
}
