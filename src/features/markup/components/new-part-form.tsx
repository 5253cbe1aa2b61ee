import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { TextInputProps } from '@/components/ui/text-input';
import { useAppServices } from '@/db/app-services';
import type { NewPart } from '@/features/markup/hooks/use-markup-editor';
import { PartFields } from '@/features/parts/components/part-fields';
import { PartNameSuggestions } from '@/features/parts/components/part-name-suggestions';

interface NewPartFormProps {
  nameInputRef: TextInputProps['ref'];
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (part: NewPart) => void;
}

export function NewPartForm({
  nameInputRef,
  onDirtyChange,
  onSubmit
}: NewPartFormProps): ReactElement {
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
      <PartFields
        ref={nameInputRef}
        label="New part"
        value={name}
        enterKeyHint="done"
        suggestions={<PartNameSuggestions partId={id} text={name} onSelect={changeName} />}
        quantity={quantity}
        onChangeText={changeName}
        onQuantityChange={setQuantity}
        onSubmitEditing={submitForm}
      />
      <SheetFooter>
        <Button label="Add part" icon={Plus} disabled={!hasName} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
