import { useState, type ComponentProps, type ReactElement } from 'react';

import { useAutosave } from '@/components/hooks/use-autosave';
import { TextField } from '@/components/ui/text-field';
import { useQuery } from '@/db/use-query';
import {
  findState,
  findStateText,
  updateStateText,
  type StateText
} from '@/features/states/state.repository';
import { trimToNull } from '@/lib/text';

interface StateTextFieldProps extends ComponentProps<typeof TextField> {
  stateId: string;
  column: keyof StateText;
  /** Called on blur, unless the text could not be saved. */
  onFinish?: () => void;
}

/** A field that saves one text column of a state as the user types. */
export function StateTextField({
  stateId,
  column,
  onFinish,
  ...props
}: StateTextFieldProps): ReactElement {
  const storedText = useQuery(findStateText, stateId, column);
  const [text, setText] = useState(storedText ?? '');
  const [previousStoredText, setPreviousStoredText] = useState(storedText);
  const { scheduleSave, flushSave } = useAutosave<string>((transaction, value) => {
    if (findState(transaction, stateId)) {
      updateStateText(transaction, stateId, { [column]: value });
    }
  });

  // Follows a change from elsewhere, such as a move to the previous state.
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (storedText !== trimToNull(text)) {
      setText(storedText ?? '');
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSave(nextText);
  }

  function finishEditing(): void {
    if (flushSave()) {
      onFinish?.();
    }
  }

  return <TextField {...props} value={text} onChangeText={changeText} onBlur={finishEditing} />;
}
