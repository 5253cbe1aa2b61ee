import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import type { StateMover } from '@/features/home/hooks/use-state-mover';
import type { StateSummary } from '@/features/home/state-list.repository';
import { PhotoThumbnail } from '@/features/photos/components/photo-thumbnail';
import { formatStateTitle } from '@/features/states/state-title';

function createMoveSchema(
  stateCount: number
): z.ZodType<{ stateNumber: number }, { stateNumber: string }> {
  return z.object({
    stateNumber: z
      .string()
      .transform(Number)
      .refine(
        value => Number.isInteger(value) && value >= 1 && value <= stateCount,
        `Enter a number from 1 to ${stateCount}`
      )
  });
}

interface MoveStateSheetProps {
  state: StateSummary;
  stateCount: number;
  onMove: StateMover;
  onClose: () => void;
}

export function MoveStateSheet({
  state,
  stateCount,
  onMove,
  onClose
}: MoveStateSheetProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createMoveSchema(stateCount)),
    defaultValues: { stateNumber: '' }
  });
  const submitForm = handleSubmit(({ stateNumber }) => {
    if (onMove(state, stateNumber - 1)) {
      onClose();
    }
  });

  return (
    <Sheet
      isOpen
      title="Move to position"
      onOpened={() => setFocus('stateNumber')}
      onClose={onClose}
    >
      <Card>
        <ListRow
          title={formatStateTitle(state)}
          subtitle={`Position ${state.position + 1} of ${stateCount}`}
          numberOfLines={2}
          leading={
            <PhotoThumbnail thumbnailPath={state.thumbnailPath} className="h-12 w-12 rounded-sm" />
          }
        />
      </Card>
      <FormTextField
        control={control}
        name="stateNumber"
        label="New position"
        placeholder={`1 to ${stateCount}`}
        inputMode="numeric"
        onSubmitEditing={() => submitForm()}
      />
      <SheetFooter>
        <Button label="Move" onPress={() => submitForm()} />
      </SheetFooter>
    </Sheet>
  );
}
