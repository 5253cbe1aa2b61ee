import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useEffect, useState, type ReactElement } from 'react';

import { useDeletion } from '@/components/hooks/use-deletion';
import { useTransaction } from '@/components/hooks/use-transaction';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { revokeSnackbarAction, showSnackbar, type SnackbarAction } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import { useQuery } from '@/db/use-query';
import { getLinkedPins } from '@/features/markup/markup.repository';
import { PartEditor, type EditablePart } from '@/features/parts/components/part-editor';
import {
  deletePart,
  restorePart,
  type DeletedPart
} from '@/features/parts/part-deletion.repository';
import { formatPartLabel } from '@/features/parts/part-label';
import { findPartStateId, getParts } from '@/features/parts/part.repository';
import { PartPins } from '@/features/states/components/part-pins';
import { clearInvalidPinLinks } from '@/features/states/slot.repository';
import { useIsLargeText } from '@/theme/font-scale';

export function PartList({ stateId }: { stateId: string }): ReactElement {
  const { crypto } = useAppServices();
  const runTransaction = useTransaction();
  const isLargeText = useIsLargeText();
  const runDeletion = useDeletion();
  const storedParts = useQuery(getParts, stateId);
  const pins = useQuery(getLinkedPins, stateId);
  const [requestedPartId, setRequestedPartId] = useState<string>();
  // "Move parts to previous state" can move a part whose editor is open.
  const ownerStateId = useQuery(findPartStateId, requestedPartId) ?? stateId;
  const editedPartId = ownerStateId === stateId ? requestedPartId : undefined;
  const isEditedPartStored = storedParts.some(part => part.id === editedPartId);
  const rows: EditablePart[] =
    editedPartId === undefined || isEditedPartStored
      ? storedParts
      : [...storedParts, { id: editedPartId, stateId, name: '', quantity: 1, note: null }];

  // Once the list is closed, its state can be merged away or the guide reset, which Undo ignores.
  const [undoAction, setUndoAction] = useState<SnackbarAction>();
  useEffect(() => undoAction && (() => revokeSnackbarAction(undoAction)), [undoAction]);

  function addPart(): void {
    setRequestedPartId(crypto.createUuid());
  }

  function undoDeletion(deletedPart: DeletedPart): void {
    runTransaction(transaction => {
      restorePart(transaction, deletedPart);
      clearInvalidPinLinks(transaction, stateId);
    });
  }

  function offerUndo(deletedPart: DeletedPart | undefined): void {
    if (deletedPart) {
      const action = { label: 'Undo', onPress: () => undoDeletion(deletedPart) };
      setUndoAction(action);
      showSnackbar(`${deletedPart.part.name} deleted`, action);
    }
  }

  function removePart(partId: string): void {
    setRequestedPartId(undefined);
    runDeletion(transaction => deletePart(transaction, partId), offerUndo);
  }

  return (
    <Card>
      {rows.map(part => (
        <Fragment key={part.id}>
          {part.id === editedPartId ? (
            <PartEditor
              part={part}
              hasPins={pins.some(pin => pin.partId === part.id)}
              onAddNext={addPart}
              onDelete={() => removePart(part.id)}
              onDone={() => setRequestedPartId(undefined)}
            />
          ) : (
            <ListRow
              title={isLargeText ? formatPartLabel(part) : part.name}
              subtitle={part.note}
              aria-label={`Edit ${formatPartLabel(part)}`}
              accessibilityHint={part.note ?? undefined}
              leading={<PartPins partId={part.id} statePins={pins} />}
              trailing={!isLargeText && <Text variant="bodyStrong">× {part.quantity}</Text>}
              onPress={() => setRequestedPartId(part.id)}
            />
          )}
          <Divider />
        </Fragment>
      ))}
      <Button
        label="Add part"
        icon={Plus}
        variant="text"
        className="justify-start px-3.5"
        onPress={addPart}
      />
    </Card>
  );
}
