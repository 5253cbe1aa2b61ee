import type { ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import { useAppServices } from '@/db/app-services';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { setPartChecked } from '@/features/guide/guide-run.repository';
import type { StepPart } from '@/features/guide/guide-step.repository';
import type { StepSelection } from '@/features/guide/hooks/use-step-selection';
import { formatPartLabel } from '@/features/parts/part-label';
import { PartPins } from '@/features/states/components/part-pins';

interface StepPartRowProps {
  progress: GuideProgress;
  part: StepPart;
  selection: StepSelection;
}

/** A press on the row highlights the part's pins, or checks a part that has none. */
export function StepPartRow({ progress, part, selection }: StepPartRowProps): ReactElement {
  const { haptics } = useAppServices();
  const runTransaction = useTransaction();
  const hasPins = selection.pins.some(pin => pin.partId === part.id);
  const isCheckable = progress.status !== 'notStarted';
  const isHighlighted = hasPins && selection.highlightedPartId === part.id;
  const label = formatPartLabel(part);

  function saveChecked(isChecked: boolean): void {
    runTransaction(transaction =>
      setPartChecked(transaction, progress.projectId, part.id, isChecked)
    );
  }

  function handleRowPress(): void {
    haptics.playHaptic('selection');
    if (hasPins) {
      selection.togglePartHighlight(part.id);
    } else {
      saveChecked(!part.isChecked);
    }
  }

  return (
    <ListRow
      title={label}
      subtitle={part.note}
      leading={
        <PartPins partId={part.id} statePins={selection.pins} visibleSlot={selection.slot} />
      }
      isHighlighted={isHighlighted}
      aria-selected={isHighlighted}
      accessibilityHint={hasPins ? 'Shows its pins on the photo' : 'Ticks or unticks this part'}
      onPress={hasPins || isCheckable ? handleRowPress : undefined}
      actions={
        isCheckable && <Checkbox label={label} value={part.isChecked} onChange={saveChecked} />
      }
    />
  );
}
