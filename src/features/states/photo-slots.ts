import { PHOTO_SLOTS, type PhotoSlot } from '@/db/schema/enums';
import type { CapturedState } from '@/db/schema/state-tables';

/** The slots that may be empty. */
export type OptionalSlot = Exclude<PhotoSlot, 'primary'>;

type SlotColumns = Pick<CapturedState, `${PhotoSlot}PhotoId`>;

const DETAIL_SLOTS = ['detail1', 'detail2'] as const;

export const SLOT_LABELS: Record<PhotoSlot, string> = {
  primary: 'Primary',
  detail1: 'Detail 1',
  detail2: 'Detail 2',
  tray: 'Tray'
};

export const DETAIL_LIMIT_MESSAGE = 'Up to two detail photos';

export function getSlotColumn(slot: PhotoSlot): keyof SlotColumns {
  return `${slot}PhotoId`;
}

export function listPhotoIds(state: SlotColumns): string[] {
  return PHOTO_SLOTS.flatMap(slot => state[getSlotColumn(slot)] ?? []);
}

export function findEmptyDetailSlot(state: SlotColumns): OptionalSlot | undefined {
  return DETAIL_SLOTS.find(slot => state[getSlotColumn(slot)] === null);
}
