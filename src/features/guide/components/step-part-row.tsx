import type { ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { Checkbox } from '@/components/ui/checkbox';
import { ListRow } from '@/components/ui/list-row';
import type { GuideProgress } from '@/features/guide/guide-progress.repository';
import { setPartChecked } from '@/features/guide/guide-run.repository';
import type { StepPart } from '@/features/guide/guide-step.repository';
import type { StepSelection } from '@/features/guide/hooks/use-step-selection';
import { PinBadges } from '@/features/markup/components/pin-badge';
import { formatPartLabel } from '@/features/parts/part-label';

interface StepPartRowProps {
  progress: GuideProgress;
  part: StepPart;
  selection: StepSelection;
}

export function StepPartRow({ progress, part, selection }: StepPartRowProps): ReactElement {
  const runTransaction = useTransaction();
  const pins = selection.pins.filter(pin => pin.partId === part.id);
  const isHighlighted = pins.length > 0 && selection.highlightedPartId === part.id;
  const label = formatPartLabel(part);

  function saveChecked(isChecked: boolean): void {
    runTransaction(transaction =>
      setPartChecked(transaction, progress.projectId, part.id, isChecked)
    );
  }

  return (
    <ListRow
      title={label}
      subtitle={part.note}
      leading={<PinBadges pins={pins} />}
      isHighlighted={isHighlighted}
      aria-selected={isHighlighted}
      accessibilityHint="Shows its pins on the photo"
      onPress={pins.length > 0 ? () => selection.togglePartHighlight(part.id) : undefined}
      actions={
        progress.status !== 'notStarted' && (
          <Checkbox label={label} value={part.isChecked} onChange={saveChecked} />
        )
      }
    />
  );
}
