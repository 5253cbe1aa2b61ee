import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAutosave } from '@/components/hooks/use-autosave';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH, MAX_PART_NAME_LENGTH, MAX_PART_QUANTITY } from '@/db/schema/limits';
import type { PartRow } from '@/db/schema/state-tables';
import { PartNameSuggestions } from '@/features/parts/components/part-name-suggestions';
import { deletePart } from '@/features/parts/part-deletion.repository';
import { upsertPart } from '@/features/parts/part.repository';

/** The quantity is beside the name, clear of the keyboard, until large text makes it wrap. */
const MIN_NAME_WIDTH_PX = 140;

/** A new part has an empty name, and no row until the user types. */
export type EditablePart = Pick<PartRow, 'id' | 'stateId' | 'name' | 'quantity' | 'note'>;

/** Returns the name to store, or null for a new part in which nothing is entered. */
function resolveName({ name, note, quantity }: EditablePart, initialName: string): string | null {
  const hasOtherInput = Boolean(note?.trim()) || quantity > 1;
  return name.trim() || initialName || (hasOtherInput ? 'Unnamed part' : null);
}

interface PartEditorProps {
  part: EditablePart;
  /** Called for the Return key. */
  onAddNext: () => void;
  onDelete: () => void;
  onDone: () => void;
}

export function PartEditor({ part, onAddNext, onDelete, onDone }: PartEditorProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [initialName] = useState(part.name);
  const [draft, setDraft] = useState(part);
  const { scheduleSave, flushSave } = useAutosave<EditablePart>((transaction, value) => {
    const name = resolveName(value, initialName);
    if (name === null) {
      deletePart(transaction, value.id);
    } else {
      upsertPart(transaction, { ...value, name });
    }
  });
  const isEmpty = resolveName(draft, initialName) === null;

  function changeDraft(changes: Partial<EditablePart>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    scheduleSave(nextDraft);
  }

  function saveAndClose(onSaved: () => void): void {
    if (flushSave()) {
      onSaved();
    }
  }

  const returnKeyProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => saveAndClose(isEmpty ? onDone : onAddNext),
    onBlur: flushSave
  } as const;

  return (
    <View className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="max-w-full grow" style={{ width: MIN_NAME_WIDTH_PX * fontScale }}>
          <TextField
            label="Part name"
            placeholder="e.g. M2 screw"
            value={draft.name}
            error={draft.name.trim() === '' && !isEmpty ? 'Enter a name' : undefined}
            maxLength={MAX_PART_NAME_LENGTH}
            autoFocus={initialName === ''}
            onChangeText={name => changeDraft({ name })}
            {...returnKeyProps}
          />
        </View>
        <View className="gap-1.5">
          <Text variant="label">Quantity</Text>
          <Stepper
            label="Quantity"
            value={draft.quantity}
            min={1}
            max={MAX_PART_QUANTITY}
            className="py-px"
            onChange={quantity => changeDraft({ quantity })}
          />
        </View>
      </View>
      {draft.name !== initialName && (
        <PartNameSuggestions
          partId={part.id}
          text={draft.name}
          onSelect={name => changeDraft({ name })}
        />
      )}
      <TextField
        label="Part note"
        placeholder="Which way round, how tight"
        value={draft.note ?? ''}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={note => changeDraft({ note })}
        {...returnKeyProps}
      />
      <View className="flex-row items-center justify-end gap-2">
        <IconButton
          icon={Trash2}
          label="Delete part"
          tone="muted"
          onPress={() => saveAndClose(onDelete)}
        />
        <Button
          label="Done"
          aria-label="Done with part"
          variant="tonal"
          size="small"
          className="px-6"
          onPress={() => saveAndClose(onDone)}
        />
      </View>
    </View>
  );
}
