import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { MarkupKind } from '@/db/schema/enums';
import type { PartRow } from '@/db/schema/state-tables';
import { PartLinkSheet } from '@/features/markup/components/part-link-sheet';
import { PinBadge } from '@/features/markup/components/pin-badge';
import type { MarkupEditor } from '@/features/markup/hooks/use-markup-editor';

// The row has a fixed height, because the photo must not move between two taps.
const MAX_FONT_SCALE = 1.3;

const TOOL_HINTS: Record<MarkupKind, string> = {
  arrow: 'Drag to draw an arrow',
  circle: 'Drag to draw a circle',
  pin: 'Tap to place a pin'
};

interface SelectionStatusProps {
  editor: MarkupEditor;
  parts: PartRow[];
}

/** Shows the part of the selected pin, or else what a touch on the photo does. */
export function SelectionStatus({ editor, parts }: SelectionStatusProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selectedMark, scene } = editor;

  if (selectedMark?.kind !== 'pin') {
    return (
      <Text
        variant="small"
        tone="muted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1 pl-1"
      >
        {selectedMark ? 'Drag the mark or its handles' : TOOL_HINTS[scene.tool]}
      </Text>
    );
  }
  const part = parts.find(({ id }) => id === selectedMark.partId);

  return (
    <>
      <Touchable
        aria-label={part ? `Linked to ${part.name}` : 'Link to a part'}
        onPress={() => setIsSheetOpen(true)}
        className="border-border bg-card h-12 flex-1 flex-row items-center gap-2 rounded-lg border px-2.5"
      >
        <PinBadge pin={selectedMark} />
        <Text
          variant="bodyStrong"
          tone={part ? 'default' : 'accent'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1"
        >
          {part?.name ?? 'Link to a part'}
        </Text>
        {part && <Icon icon={ChevronDown} tone="muted" />}
      </Touchable>
      {isSheetOpen && (
        <PartLinkSheet
          editor={editor}
          pin={selectedMark}
          parts={parts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
