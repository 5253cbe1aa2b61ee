import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { showDiscardDialog } from '@/components/ui/dialog';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { DirectionField } from '@/features/projects/components/direction-field';
import { projectFormSchema } from '@/features/projects/project-form-schema';
import type { ProjectDetails } from '@/features/projects/project.repository';

interface ProjectFormSheetProps {
  sheetTitle: string;
  initialDetails: ProjectDetails;
  isTitleOnly?: boolean;
  /** The sheet stays open, with its text, until its parent unmounts it. */
  onSubmit: (details: ProjectDetails) => void;
  onClose: () => void;
}

export function ProjectFormSheet({
  sheetTitle,
  initialDetails: { title, direction, description },
  isTitleOnly = false,
  onSubmit,
  onClose
}: ProjectFormSheetProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: { title, direction, description: description ?? '' }
  });
  const { isDirty } = useFormState({ control });

  function submitForm(): void {
    void handleSubmit(onSubmit)();
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await showDiscardDialog())) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={sheetTitle}
      canSwipeToClose={!isDirty}
      onOpened={isDirty ? undefined : () => setFocus('title')}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as “Desk lamp”"
        enterKeyHint="done"
        onSubmitEditing={isTitleOnly ? submitForm : undefined}
      />
      {!isTitleOnly && (
        <>
          <Controller
            control={control}
            name="direction"
            render={({ field }) => <DirectionField value={field.value} onChange={field.onChange} />}
          />
          <FormTextField
            control={control}
            name="description"
            label="Description (optional)"
            placeholder="Model, serial number, what is wrong"
            multiline
          />
        </>
      )}
      <SheetFooter>
        <Button label="Save" onPress={submitForm} />
      </SheetFooter>
    </Sheet>
  );
}
