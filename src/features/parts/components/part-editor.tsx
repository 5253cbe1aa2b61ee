import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAutosave } from '@/components/hooks/use-autosave';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/db/schema/limits';
import type { PartRow } from '@/db/schema/state-tables';
import { PartFields } from '@/features/parts/components/part-fields';
import { PartNameSuggestions } from '@/features/parts/components/part-name-suggestions';
import { deletePart } from '@/features/parts/part-deletion.repository';
import { upsertPart } from '@/features/parts/part.repository';

/** A new part has an empty name, and no row until the user types. */
export type EditablePart = Pick<PartRow, 'id' | 'stateId' | 'name' | 'quantity' | 'note'>;

/** Returns the name to store, or null for a new part that has no input and no pins. */
function resolveName(part: EditablePart, initialName: string, hasPins: boolean): string | null {
  const hasOtherContent = Boolean(part.note?.trim()) || part.quantity > 1 || hasPins;
  return part.name.trim() || initialName || (hasOtherContent ? 'Unnamed part' : null);
}

interface PartEditorProps {
  part: EditablePart;
  hasPins: boolean;
  /** Called for the Return key. */
  onAddNext: () => void;
  onDelete: () => void;
  onDone: () => void;
}

export function PartEditor({
  part,
  hasPins,
  onAddNext,
  onDelete,
  onDone
}: PartEditorProps): ReactElement {
  const [initialName] = useState(part.name);
  const [draft, setDraft] = useState(part);
  const { scheduleSave, flushSave } = useAutosave<EditablePart>((transaction, value) => {
    const name = resolveName(value, initialName, hasPins);
    if (name === null) {
      deletePart(transaction, value.id);
    } else {
      upsertPart(transaction, { ...value, name });
    }
  });
  const isEmpty = resolveName(draft, initialName, hasPins) === null;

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
      <PartFields
        label="Part name"
        value={draft.name}
        error={draft.name.trim() === '' && !isEmpty ? 'Enter a name' : undefined}
        autoFocus={initialName === ''}
        suggestions={
          draft.name !== initialName && (
            <PartNameSuggestions
              partId={part.id}
              text={draft.name}
              onSelect={name => changeDraft({ name })}
            />
          )
        }
        quantity={draft.quantity}
        onChangeText={name => changeDraft({ name })}
        onQuantityChange={quantity => changeDraft({ quantity })}
        {...returnKeyProps}
      />
      <TextField
        label="Part note"
        placeholder="e.g. Notch faces up"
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
