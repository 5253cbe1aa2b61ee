import { useState } from 'react';

import type { PhotoSlot } from '@/db/schema/enums';
import { useQuery } from '@/db/use-query';
import { getLinkedPins, type LinkedPin } from '@/features/markup/markup.repository';
import { getStatePhotos, type StatePhotos } from '@/features/states/state.repository';

export interface StepSelection {
  photos: StatePhotos;
  pins: LinkedPin[];
  slot: PhotoSlot;
  highlightedPartId: string | null;
  selectSlot: (slot: PhotoSlot) => void;
  /** Highlights the part and shows a photo with its pins, or removes the part's highlight. */
  togglePartHighlight: (partId: string) => void;
}

interface SelectionState {
  stateId: string;
  slot: PhotoSlot;
  partId: string | null;
}

/** Holds the photo tab and the highlighted part of the viewed step. Both reset with `stateId`. */
export function useStepSelection(stateId: string): StepSelection {
  const photos = useQuery(getStatePhotos, stateId);
  const pins = useQuery(getLinkedPins, stateId);
  const initialSelection: SelectionState = { stateId, slot: 'primary', partId: null };
  const [selection, setSelection] = useState(initialSelection);
  if (selection.stateId !== stateId) {
    setSelection(initialSelection);
  }
  // The state editor can remove the selected photo.
  const slot = photos[selection.slot] ? selection.slot : 'primary';

  function togglePartHighlight(partId: string): void {
    const pinSlots = pins.filter(pin => pin.partId === partId).map(pin => pin.slot);
    if (pinSlots.includes(slot)) {
      setSelection({ stateId, slot, partId: partId === selection.partId ? null : partId });
    } else {
      setSelection({ stateId, slot: pinSlots[0], partId });
    }
  }

  return {
    photos,
    pins,
    slot,
    highlightedPartId: selection.partId,
    selectSlot: nextSlot => setSelection({ ...selection, slot: nextSlot }),
    togglePartHighlight
  };
}
