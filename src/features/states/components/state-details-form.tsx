import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import { PartsSection } from '@/features/states/components/parts-section';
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
        style={styles.note}
      />
      <PartsSection projectId={projectId} stateId={stateId} />
    </View>
  );
}

// The field starts one line high and grows with its text, which leaves room for the parts.
const styles = StyleSheet.create({ note: { minHeight: 48 } });
