import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import { useTransaction } from '@/components/hooks/use-transaction';
import { announceMessage } from '@/components/ui/announcement';
import { ChipButton } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { ProjectDirection } from '@/db/schema/enums';
import { MAX_CONTAINER_LABEL_LENGTH } from '@/db/schema/limits';
import { useQuery } from '@/db/use-query';
import { findProject } from '@/features/projects/project.repository';
import { StateTextField } from '@/features/states/components/state-text-field';
import { getNextContainerLabel } from '@/features/states/container-label.repository';
import { findStateText, updateStateText } from '@/features/states/state.repository';

const WORDING: Record<ProjectDirection, { title: string; reminder: string }> = {
  teardown: {
    title: 'Parts removed',
    reminder: 'Still fitted in this photo, and next to come off.'
  },
  build: { title: 'Parts fitted', reminder: 'Just fitted, and in place in this photo.' }
};

interface PartsHeadingProps {
  projectId: string;
  stateId: string;
}

/** The heading of a state's parts, with the label of the container that holds them. */
export function PartsHeading({ projectId, stateId }: PartsHeadingProps): ReactElement {
  const runTransaction = useTransaction();
  const { title, reminder } = WORDING[useQuery(findProject, projectId)?.direction ?? 'teardown'];
  const label = useQuery(findStateText, stateId, 'containerLabel');
  const [isEditingLabel, setIsEditingLabel] = useState(false);

  function assignNextLabel(): void {
    const { result: nextLabel } = runTransaction(transaction => {
      const containerLabel = getNextContainerLabel(transaction, projectId);
      updateStateText(transaction, stateId, { containerLabel });
      return containerLabel;
    });
    if (nextLabel) {
      announceMessage(nextLabel);
    }
  }

  return (
    <>
      <SectionHeader title={title}>
        {label === null ? (
          <ChipButton label="Add bag label" icon={Plus} onPress={assignNextLabel} />
        ) : (
          <ChipButton
            label={label}
            aria-label={`Edit label ${label}`}
            icon={Tag}
            variant="accent"
            className="max-w-52"
            onPress={() => setIsEditingLabel(true)}
          />
        )}
      </SectionHeader>
      <Text variant="small" tone="muted" className="mb-2">
        {reminder}
      </Text>
      {isEditingLabel && (
        <StateTextField
          stateId={stateId}
          column="containerLabel"
          label="Container label"
          hint="What you wrote on the bag or compartment."
          maxLength={MAX_CONTAINER_LABEL_LENGTH}
          enterKeyHint="done"
          autoFocus
          className="mb-3"
          onFinish={() => setIsEditingLabel(false)}
        />
      )}
    </>
  );
}
