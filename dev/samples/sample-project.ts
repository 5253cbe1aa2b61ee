import type { MarkupColor, PhotoSlot } from '@/db/schema/enums';
import type { ProjectDetails } from '@/features/projects/project.repository';

import type { Gadget, GadgetPart } from '../drawings/gadget';
import type { Viewport } from '../drawings/render-scene';
import type { Position } from '../drawings/shapes';

/** Positions are in drawing units. `partName` links the pins to a part of the same state. */
export type SampleMark = { color: MarkupColor } & (
  | { kind: 'arrow'; tail: Position; head: Position }
  | { kind: 'circle'; centers: Position[]; radius: number }
  | { kind: 'pin'; centers: Position[]; partName: string }
);

export interface SampleState {
  changeNote: string;
  containerLabel?: string;
  parts: { name: string; quantity: number; note?: string }[];
  /** The part of the gadget that each detail photo shows. */
  detailViewports?: { detail1: Viewport; detail2?: Viewport };
  trayParts?: GadgetPart[];
  marks?: Partial<Record<PhotoSlot, SampleMark[]>>;
}

export interface SampleProject {
  details: ProjectDetails;
  gadget: Gadget;
  /** In captured order, one for each layer of `gadget`. */
  states: SampleState[];
  /** 0 leaves the guide unstarted. */
  completedStepCount: number;
}
