import type { PhotoSlot } from '@/db/schema/enums';
import type { Project } from '@/db/schema/project-tables';
import type { CapturedState, PartRow } from '@/db/schema/state-tables';
import type { LinkedPin } from '@/features/markup/markup.repository';
import type { PrintSettings } from '@/features/print/print-settings';

export interface PrintablePhoto {
  slot: PhotoSlot;
  /** Null when the stored file is missing or damaged. */
  jpegBase64: string | null;
}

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
  coverJpegBase64: string | null;
  steps: PrintableStep[];
}
