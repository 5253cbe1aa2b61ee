import Check from 'lucide-react-native/icons/check';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { showDiscardDialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Markup, PartRow } from '@/db/schema/state-tables';
import { NewPartForm } from '@/features/markup/components/new-part-form';
import type { MarkupEditor, NewPart } from '@/features/markup/hooks/use-markup-editor';
import { formatPartLabel } from '@/features/parts/part-label';

interface PartLinkSheetProps {
  editor: MarkupEditor;
  pin: Markup;
  parts: PartRow[];
  onClose: () => void;
}

export function PartLinkSheet({ editor, pin, parts, onClose }: PartLinkSheetProps): ReactElement {
  const [isFormDirty, setIsFormDirty] = useState(false);
  const nameInputRef = useRef<TextInput>(null);

  function linkToPart(partId: string | null): void {
    if (editor.linkPin(pin.id, partId)) {
      onClose();
    }
  }

  function linkToNewPart(part: NewPart): void {
    if (editor.linkPinToNewPart(pin.id, part)) {
      onClose();
    }
  }

  async function requestClose(): Promise<void> {
    if (!isFormDirty || (await showDiscardDialog())) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={`Part for pin ${pin.pinNumber}`}
      canSwipeToClose={!isFormDirty}
      onClose={requestClose}
      onOpened={parts.length === 0 ? () => nameInputRef.current?.focus() : undefined}
    >
      <Text tone="muted">Each new pin takes the part and colour of the one before it.</Text>
      {parts.length > 0 && (
        <Card role="radiogroup" aria-label="Part">
          {parts.map(part => (
            <Fragment key={part.id}>
              <PartOption
                title={formatPartLabel(part)}
                subtitle={part.note}
                isSelected={part.id === pin.partId}
                onPress={() => linkToPart(part.id)}
              />
              <Divider />
            </Fragment>
          ))}
          <PartOption
            title="No part"
            isSelected={pin.partId === null}
            onPress={() => linkToPart(null)}
          />
        </Card>
      )}
      <NewPartForm
        nameInputRef={nameInputRef}
        onDirtyChange={setIsFormDirty}
        onSubmit={linkToNewPart}
      />
    </Sheet>
  );
}

interface PartOptionProps {
  title: string;
  subtitle?: string | null;
  isSelected: boolean;
  onPress: () => void;
}

function PartOption({ isSelected, ...props }: PartOptionProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-label={props.title}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      numberOfLines={2}
      trailing={isSelected && <Icon icon={Check} tone="accent" />}
      {...props}
    />
  );
}
