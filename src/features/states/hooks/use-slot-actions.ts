import { useAsyncAction } from '@/components/hooks/use-async-action';
import { showChoiceDialog, showConfirmDialog, showMessageDialog } from '@/components/ui/dialog';
import { useAppServices } from '@/db/app-services';
import { commitDeletion } from '@/db/file-transactions';
import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo } from '@/db/schema/project-tables';
import { getMarks } from '@/features/markup/markup.repository';
import { importPhotoFile } from '@/features/states/photo-import.service';
import {
  DETAIL_LIMIT_MESSAGE,
  findEmptyDetailSlot,
  getSlotColumn,
  type OptionalSlot
} from '@/features/states/photo-slots';
import { deleteSlotPhoto } from '@/features/states/slot.repository';
import { rotatePhotoClockwise, saveSlotPhoto } from '@/features/states/state-photo.service';
import type { StateWithoutText } from '@/features/states/state.repository';
import { formatCount } from '@/lib/text';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useDeferRemovalWhile } from '@/navigation/use-defer-removal-while';

export interface SlotActions {
  /** Asks for the source of a photo, which fills `slot` or replaces the photo in it. */
  fillSlot: (slot: PhotoSlot) => void;
  addDetailPhoto: () => void;
  removePhoto: (slot: OptionalSlot) => void;
  rotatePhoto: (photo: Photo) => void;
  isWriting: boolean;
}

const SOURCE_CHOICES = [
  { value: 'camera', label: 'Take photo', variant: 'primary' },
  { value: 'file', label: 'Choose from files' }
] as const;

export function useSlotActions(
  state: StateWithoutText,
  selectSlot: (slot: PhotoSlot) => void
): SlotActions {
  const services = useAppServices();
  const navigation = useAppNavigation();
  const stateId = state.id;

  function describePhoto(slot: PhotoSlot): string {
    const photoId = state[getSlotColumn(slot)];
    const markCount = photoId === null ? 0 : getMarks(services.store.database, photoId).length;
    return markCount === 0 ? 'This photo' : `This photo and its ${formatCount(markCount, 'mark')}`;
  }

  const fileImport = useAsyncAction(async (slot: PhotoSlot) => {
    const [file] = await services.filePicker.pickFiles({ mimeType: 'image/*' });
    if (file === undefined) {
      return;
    }
    const replacedPhotoId = state[getSlotColumn(slot)];
    const isSaved = await importPhotoFile(services, file, sourceUri =>
      saveSlotPhoto(services, { stateId, slot, sourceUri, replacedPhotoId })
    );
    if (!isSaved) {
      void showMessageDialog({
        title: 'This file could not be read',
        message: `${file.name} is damaged or is not a photo. Nothing was changed. Choose another file.`
      });
    }
  });

  const sourceChoice = useAsyncAction(async (slot: PhotoSlot) => {
    const isEmpty = state[getSlotColumn(slot)] === null;
    const additionText =
      slot === 'tray'
        ? { title: 'Add tray photo', message: 'Show the loose parts of this state, laid out.' }
        : { title: 'Add detail photo', message: 'Show a close-up of something easy to forget.' };
    const replacementText = {
      title: 'Replace this photo?',
      message: `${describePhoto(slot)} will be deleted once the new photo is saved.`
    };
    const text = isEmpty ? additionText : replacementText;
    const source = await showChoiceDialog({ ...text, choices: SOURCE_CHOICES });
    if (source === null) {
      return;
    }
    selectSlot(slot);
    if (source === 'camera') {
      navigation.navigate('SlotCapture', { stateId, slot });
    } else {
      await fileImport.run(slot);
    }
  });

  const removal = useAsyncAction(async (slot: OptionalSlot) => {
    const isConfirmed = await showConfirmDialog({
      title: 'Remove this photo?',
      message: `${describePhoto(slot)} will be deleted. This cannot be undone.`,
      confirmLabel: 'Remove photo',
      isDestructive: true
    });
    if (isConfirmed) {
      await commitDeletion(services, transaction => deleteSlotPhoto(transaction, stateId, slot));
    }
  });

  const rotation = useAsyncAction((photo: Photo) => rotatePhotoClockwise(services, photo));

  const isWriting = rotation.isRunning || fileImport.isRunning;
  // An export that started meanwhile would report the replaced file as missing.
  useDeferRemovalWhile(isWriting);

  function addDetailPhoto(): void {
    const slot = findEmptyDetailSlot(state);
    if (slot === undefined) {
      const message = 'This state already has both. Replace or remove one of them.';
      void showMessageDialog({ title: DETAIL_LIMIT_MESSAGE, message });
    } else {
      void sourceChoice.run(slot);
    }
  }

  return {
    fillSlot: sourceChoice.run,
    addDetailPhoto,
    removePhoto: removal.run,
    rotatePhoto: rotation.run,
    isWriting
  };
}
