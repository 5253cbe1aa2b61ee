import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { useAppServices } from '@/db/app-services';
import { MAX_PART_NAME_LENGTH, MAX_PART_QUANTITY } from '@/db/schema/limits';
import type { NewPart } from '@/features/markup/hooks/use-markup-editor';
import { PartNameSuggestions } from '@/features/parts/components/part-name-suggestions';

interface NewPartFormProps {
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (part: NewPart) => void;
}

export function NewPartForm({ onDirtyChange, onSubmit }: NewPartFormProps): ReactElement {
  const { crypto } = useAppServices();
  // The id is fixed, so a second submission saves the same part again.
  const [id] = useState(() => crypto.createUuid());
  const [name, setName] = useState('');
  const [quantity, setQuantity] = useState(1);
  const hasName = name.trim() !== '';

  function changeName(text: string): void {
    setName(text);
    onDirtyChange(text.trim() !== '');
  }

  function submitForm(): void {
    if (hasName) {
      onSubmit({ id, name, quantity });
    }
  }

  return (
    <>
      <View className="flex-row items-end gap-2">
        <TextField
          label="New part"
          placeholder="Name"
          value={name}
          maxLength={MAX_PART_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={changeName}
          onSubmitEditing={submitForm}
          className="flex-1"
        />
        <Stepper
          label="Quantity"
          value={quantity}
          min={1}
          max={MAX_PART_QUANTITY}
          className="py-px"
          onChange={setQuantity}
        />
      </View>
      <PartNameSuggestions partId={id} text={name} onSelect={changeName} />
      <SheetFooter>
        <Button label="Add part" icon={Plus} disabled={!hasName} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
