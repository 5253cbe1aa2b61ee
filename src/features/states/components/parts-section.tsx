import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTransaction } from '@/components/hooks/use-transaction';
import { announceMessage } from '@/components/ui/announcement';
import { ChipButton } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { ProjectDirection } from '@/db/schema/enums';
import { MAX_CONTAINER_LABEL_LENGTH } from '@/db/schema/limits';
import { useQuery } from '@/db/use-query';
import { findProjectDirection } from '@/features/projects/project.repository';
import { PartList } from '@/features/states/components/part-list';
import { StateTextField } from '@/features/states/components/state-text-field';
import { getNextContainerLabel } from '@/features/states/container-label.repository';
import { findStateText, updateStateText } from '@/features/states/state.repository';
import { useIsLargeText } from '@/theme/font-scale';

const WORDING: Record<ProjectDirection, { title: string; reminder: string }> = {
  teardown: {
    title: 'Parts removed',
    reminder: 'List what is in this photo and comes off next.'
  },
  build: { title: 'Parts fitted', reminder: 'List what you fitted just before this photo.' }
};

interface PartsSectionProps {
  projectId: string;
  stateId: string;
}

/** A state's parts, with the label of the container that holds them. */
export function PartsSection({ projectId, stateId }: PartsSectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  const runTransaction = useTransaction();
  const { title, reminder } = WORDING[useQuery(findProjectDirection, projectId) ?? 'teardown'];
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

  const labelButton =
    label === null ? (
      <ChipButton label="Add bag label" icon={Plus} onPress={assignNextLabel} />
    ) : (
      <ChipButton
        label={label}
        aria-label={`Edit label ${label}`}
        icon={Tag}
        variant="accent"
        className={isLargeText ? 'max-w-full' : 'max-w-52'}
        onPress={() => setIsEditingLabel(true)}
      />
    );

  return (
    <>
      <SectionHeader title={title}>{!isLargeText && labelButton}</SectionHeader>
      {isLargeText && <View className="mb-2 items-start">{labelButton}</View>}
      {isEditingLabel && (
        <StateTextField
          stateId={stateId}
          column="containerLabel"
          label="Bag label"
          hint="What you wrote on the bag or compartment. Clear it to remove the label."
          maxLength={MAX_CONTAINER_LABEL_LENGTH}
          enterKeyHint="done"
          autoFocus
          className="mb-3"
          onFinish={() => setIsEditingLabel(false)}
        />
      )}
      <PartList stateId={stateId} />
      <Text variant="small" tone="muted" className="mt-2">
        {reminder}
      </Text>
    </>
  );
}
