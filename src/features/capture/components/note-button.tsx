import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { CapturedState } from '@/db/schema/state-tables';
import { StateDetailsForm } from '@/features/states/components/state-details-form';

interface NoteButtonProps {
  /** Undefined until the project has a state. */
  state: CapturedState | undefined;
  disabled: boolean;
}

/** Edits a state's note and parts in a sheet over the camera. */
export function NoteButton({ state, disabled }: NoteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={NotebookPen}
        label="Note and parts"
        variant="filled"
        disabled={disabled || state === undefined}
        onPress={() => setIsOpen(true)}
      />
      {state && (
        <Sheet
          isOpen={isOpen}
          title={`State ${state.position + 1}`}
          onClose={() => setIsOpen(false)}
        >
          <StateDetailsForm projectId={state.projectId} stateId={state.id} />
          <SheetFooter>
            <Button label="Back to camera" onPress={() => setIsOpen(false)} />
          </SheetFooter>
        </Sheet>
      )}
    </>
  );
}
