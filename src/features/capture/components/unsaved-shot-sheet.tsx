import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { showSnackbar } from '@/components/ui/snackbar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAppServices } from '@/db/app-services';
import { useQuery } from '@/db/use-query';
import { SlotList } from '@/features/capture/components/slot-list';
import { useUnsavedShotActions } from '@/features/capture/hooks/use-unsaved-shot-actions';
import { findTargetState } from '@/features/capture/shot-destination.repository';
import type { PendingShot } from '@/features/capture/shot-file.service';
import { resolveDocumentUri } from '@/platform/file-locations';

interface UnsavedShotSheetProps {
  shot: PendingShot;
  /** Defaults to a title that names the shot's state. */
  title?: string;
  onClose: () => void;
}

/** Offers the slots of the shot's state, or a new state when it has none. Closing keeps the shot. */
export function UnsavedShotSheet({ shot, title, onClose }: UnsavedShotSheetProps): ReactElement {
  const { files } = useAppServices();
  const state = useQuery(findTargetState, shot.stateId);
  const { saveToSlot, saveAsNewState, discardShot, isSaving } = useUnsavedShotActions(
    shot,
    onClose
  );
  const [hasPreviewError, setHasPreviewError] = useState(false);

  function keepShot(): void {
    if (!isSaving) {
      showSnackbar('Kept in the project as an unsaved photo');
      onClose();
    }
  }

  const saveControl = state ? (
    <SlotList stateId={state.id} onSelect={slot => saveToSlot(state, slot)} />
  ) : (
    <Button label="Save as a new state" disabled={isSaving} onPress={() => saveAsNewState()} />
  );

  return (
    <Sheet
      isOpen
      title={title ?? (state ? `Photo for state ${state.position + 1}` : 'Unsaved photo')}
      canSwipeToClose={!isSaving}
      onClose={keepShot}
    >
      <View className="bg-background min-h-44 justify-center overflow-hidden rounded-lg">
        {hasPreviewError ? (
          <UnavailablePreview />
        ) : (
          <Image
            accessibilityLabel="The new photo"
            source={{ uri: resolveDocumentUri(files, shot.path) }}
            contentFit="contain"
            cachePolicy="none"
            enforceEarlyResizing
            style={StyleSheet.absoluteFill}
            onError={() => setHasPreviewError(true)}
          />
        )}
        {isSaving && <Spinner size="large" />}
      </View>
      <View className="gap-1">
        {saveControl}
        <Button
          label="Discard"
          variant="text"
          size="small"
          disabled={isSaving}
          onPress={() => discardShot()}
        />
      </View>
    </Sheet>
  );
}

/** The preview can fail for an intact file, for example when memory is low. */
function UnavailablePreview(): ReactElement {
  return (
    <View className="items-center gap-1 p-4">
      <Icon icon={ImageOff} tone="muted" size={32} />
      <Text variant="bodyStrong" className="mt-2 text-center">
        The preview did not load
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        The photo may still be fine. Save it to check.
      </Text>
    </View>
  );
}
