import Trash from 'lucide-react-native/icons/trash';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { Text } from '@/components/ui/text';
import { TileButton } from '@/components/ui/tile-button';
import { MARKUP_KINDS, type MarkupKind } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import type { Markup, PartRow } from '@/db/schema/state-tables';
import { MARKUP_KIND_ICONS } from '@/features/markup/components/markup-kind-icons';
import { NudgeControls } from '@/features/markup/components/nudge-controls';
import { PhotoView } from '@/features/markup/components/photo-view';
import { PinBadge } from '@/features/markup/components/pin-badge';
import { formatMarkName, formatMarkPosition } from '@/features/markup/editing/mark-labels';
import { getDefaultCoordinates } from '@/features/markup/geometry/mark-transform';
import { getContainerCenter } from '@/features/markup/geometry/viewport';
import type { MarkupEditor } from '@/features/markup/hooks/use-markup-editor';
import type { ViewportController } from '@/features/markup/hooks/use-viewport-controller';
import { MARKUP_COLOR_STYLES } from '@/features/markup/markup-colors';

interface MarkListProps {
  photo: Photo;
  editor: MarkupEditor;
  controller: ViewportController;
  parts: PartRow[];
}

/** The content of the Marks sheet: every edit that the canvas offers, without a gesture. */
export function MarkList({ photo, editor, controller, parts }: MarkListProps): ReactElement {
  const { marks, selectedMarkId } = editor.scene;
  const { layout, getFrame } = controller;

  function addCenteredMark(kind: MarkupKind): void {
    editor.addMark(kind, getDefaultCoordinates(kind, getContainerCenter(layout), getFrame()));
  }

  return (
    <>
      {marks.length === 0 ? (
        <Text tone="muted">
          No marks yet. Add one in the middle of the photo, then nudge it into place.
        </Text>
      ) : (
        <Card>
          {marks.map((mark, index) => (
            <Fragment key={mark.id}>
              {index > 0 && <Divider />}
              <MarkRow
                editor={editor}
                mark={mark}
                part={parts.find(({ id }) => id === mark.partId)}
              />
              {mark.id === selectedMarkId && (
                <View className="bg-accent-surface gap-1 px-2 pb-1">
                  {/* The sheet covers the editor's own photo. */}
                  <PhotoView photo={photo} label="Preview" className="h-44" />
                  <NudgeControls
                    mark={mark}
                    getFrame={getFrame}
                    onChange={editor.saveCoordinates}
                  />
                </View>
              )}
            </Fragment>
          ))}
        </Card>
      )}
      <SheetFooter>
        <View className="flex-row gap-2">
          {MARKUP_KINDS.map(kind => (
            <TileButton
              key={kind}
              icon={MARKUP_KIND_ICONS[kind]}
              iconTone="accent"
              label={`Add ${kind}`}
              onPress={() => addCenteredMark(kind)}
            />
          ))}
        </View>
      </SheetFooter>
    </>
  );
}

interface MarkRowProps {
  editor: MarkupEditor;
  mark: Markup;
  part: PartRow | undefined;
}

function MarkRow({ editor, mark, part }: MarkRowProps): ReactElement {
  const { label: colorLabel, fill } = MARKUP_COLOR_STYLES[mark.color];
  const KindIcon = MARKUP_KIND_ICONS[mark.kind];
  const name = formatMarkName(mark);
  const title = part ? `${name}: ${part.name}` : name;
  const subtitle = `${colorLabel}, ${formatMarkPosition(mark)}`;
  const isSelected = mark.id === editor.scene.selectedMarkId;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}`}
      aria-expanded={isSelected}
      isHighlighted={isSelected}
      onPress={() => editor.selectMark(isSelected ? null : mark.id)}
      leading={
        mark.kind === 'pin' ? (
          <PinBadge pin={mark} />
        ) : (
          <KindIcon color={fill} size={26} strokeWidth={2.5} />
        )
      }
      actions={
        <IconButton
          icon={Trash}
          tone="muted"
          label={`Delete ${name.toLowerCase()}`}
          onPress={() => editor.deleteMark(mark)}
        />
      }
    />
  );
}
