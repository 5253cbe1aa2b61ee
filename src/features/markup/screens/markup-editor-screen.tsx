import List from 'lucide-react-native/icons/list';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/ui/header-button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { SnackbarAnchor } from '@/components/ui/snackbar-anchor';
import type { Photo } from '@/db/schema/project-tables';
import { useQuery } from '@/db/use-query';
import { EditorCanvas } from '@/features/markup/components/editor-canvas';
import { EditorToolbar } from '@/features/markup/components/editor-toolbar';
import { MarkList } from '@/features/markup/components/mark-list';
import { PhotoView } from '@/features/markup/components/photo-view';
import { ReplacePhotoButton } from '@/features/markup/components/replace-photo-button';
import { SelectionStatus } from '@/features/markup/components/selection-status';
import { ZoomButton } from '@/features/markup/components/zoom-button';
import { useMarkupEditor } from '@/features/markup/hooks/use-markup-editor';
import { useViewportController } from '@/features/markup/hooks/use-viewport-controller';
import { getParts } from '@/features/parts/part.repository';
import { findPhoto } from '@/features/photos/photo.repository';
import type { ScreenProps } from '@/navigation/root-stack';
import { useRemoveScreenWhen } from '@/navigation/use-remove-screen-when';

export function MarkupEditorScreen({ route }: ScreenProps<'MarkupEditor'>): ReactElement | null {
  const { photoId, stateId } = route.params;
  const photo = useQuery(findPhoto, photoId);
  const [isDone, setIsDone] = useState(false);
  useRemoveScreenWhen(photo === undefined || isDone);

  if (photo === undefined) {
    return null;
  }
  return (
    <EditorContent
      key={photo.path}
      photo={photo}
      stateId={stateId}
      onDone={() => setIsDone(true)}
    />
  );
}

interface EditorContentProps {
  photo: Photo;
  stateId: string;
  onDone: () => void;
}

function EditorContent({ photo, stateId, onDone }: EditorContentProps): ReactElement {
  const editor = useMarkupEditor(photo.id, stateId);
  const controller = useViewportController(photo);
  const parts = useQuery(getParts, stateId);
  const [isPhotoAvailable, setIsPhotoAvailable] = useState(true);
  const [isMarkListOpen, setIsMarkListOpen] = useState(false);
  const isMeasured = controller.layout.fitted.width > 0;

  return (
    <Screen isFullWidth>
      <ScreenHeader title="Markup">
        <HeaderButton
          icon={Undo2}
          label="Undo"
          disabled={!editor.canUndo}
          onPress={editor.undoEdit}
        />
        <HeaderButton
          icon={Redo2}
          label="Redo"
          disabled={!editor.canRedo}
          onPress={editor.redoEdit}
        />
        <HeaderButton label="Done" tone="accent" onPress={onDone} />
      </ScreenHeader>
      <View className="flex-1 bg-black" onLayout={controller.measureContainer}>
        <PhotoView
          photo={photo}
          label="Photo to mark up"
          className="flex-1"
          isMarkupVisible={false}
          viewport={controller.viewport}
          onLoadError={() => setIsPhotoAvailable(false)}
          recoveryActions={<ReplacePhotoButton photoId={photo.id} />}
        />
        {isPhotoAvailable && isMeasured && <EditorCanvas editor={editor} controller={controller} />}
      </View>
      {isPhotoAvailable && (
        <SnackbarAnchor className="w-full max-w-120 gap-2 self-center px-4 pt-2 pb-3">
          <View className="h-12 flex-row items-center gap-2">
            <SelectionStatus editor={editor} parts={parts} />
            <ZoomButton controller={controller} targetMark={editor.selectedMark} />
            <IconButton
              icon={List}
              label="Marks"
              className="-mx-1"
              onPress={() => setIsMarkListOpen(true)}
            />
          </View>
          <EditorToolbar editor={editor} />
        </SnackbarAnchor>
      )}
      <Sheet isOpen={isMarkListOpen} title="Marks" onClose={() => setIsMarkListOpen(false)}>
        <MarkList photo={photo} editor={editor} controller={controller} parts={parts} />
      </Sheet>
    </Screen>
  );
}
