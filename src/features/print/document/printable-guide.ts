import type { PhotoSlot } from '@/db/schema/enums';
import type { Photo, Project } from '@/db/schema/project-tables';
import type { CapturedState, PartRow } from '@/db/schema/state-tables';
import type { LinkedPin } from '@/features/markup/markup.repository';
import type { PrintSettings } from '@/features/print/print-settings';

export type PrintablePhoto = Photo & { slot: PhotoSlot };

export type PrintablePart = PartRow & { pins: LinkedPin[] };

export interface PrintableStep extends Pick<CapturedState, 'changeNote' | 'containerLabel'> {
  stepNumber: number;
  /** The primary photo is first. */
  photos: PrintablePhoto[];
  parts: PrintablePart[];
}

export interface PrintableGuide {
  project: Project;
  settings: PrintSettings;
  /** Of the whole guide; `steps` holds the printed range. */
  stepCount: number;
  coverPhoto: PrintablePhoto;
  steps: PrintableStep[];
}

/** Base64 JPEGs by photo id. A missing or damaged photo has none. */
export type PrintedImages = Partial<Record<string, string | null>>;
