import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import { PartList } from '@/features/states/components/part-list';
import { PartsHeading } from '@/features/states/components/parts-heading';
import { StateTextField } from '@/features/states/components/state-text-field';

interface StateDetailsFormProps {
  projectId: string;
  stateId: string;
}

/** A state's note, container label and parts. Every edit saves itself. */
export function StateDetailsForm({ projectId, stateId }: StateDetailsFormProps): ReactElement {
  return (
    <View key={stateId}>
      <StateTextField
        stateId={stateId}
        column="changeNote"
        label="Change note"
        placeholder="What you did, and what to remember"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <PartsHeading projectId={projectId} stateId={stateId} />
      <PartList stateId={stateId} />
    </View>
  );
}
