import type { GuideOrder, ProjectDirection } from '@/db/schema/enums';

export const ORDER_LABELS: Record<GuideOrder, string> = { forward: 'Forward', reverse: 'Reverse' };

interface GuideWording {
  orderCaption: string;
  partsHeading: string;
  finishedHeading: string;
}

const DISASSEMBLY_WORDING = {
  orderCaption: 'Take it apart',
  partsHeading: 'Remove',
  finishedHeading: 'Taken apart'
};

const GUIDE_WORDING: Record<ProjectDirection, Record<GuideOrder, GuideWording>> = {
  teardown: {
    forward: DISASSEMBLY_WORDING,
    reverse: {
      orderCaption: 'Put it back together',
      partsHeading: 'Put back',
      finishedHeading: 'Back together'
    }
  },
  build: {
    forward: { orderCaption: 'Build it', partsHeading: 'Fit', finishedHeading: 'Build finished' },
    reverse: DISASSEMBLY_WORDING
  }
};

export function getGuideWording(direction: ProjectDirection, order: GuideOrder): GuideWording {
  return GUIDE_WORDING[direction][order];
}

export function getDefaultOrder(direction: ProjectDirection): GuideOrder {
  return direction === 'teardown' ? 'reverse' : 'forward';
}

export interface StepSequence {
  order: GuideOrder;
  stepCount: number;
}

/** Returns the zero-based step index of the state at `position`. */
export function getStepIndex({ order, stepCount }: StepSequence, position: number): number {
  return order === 'forward' ? position : stepCount - 1 - position;
}

/** The mapping between positions and step indexes is its own inverse. */
export function getStatePosition(sequence: StepSequence, stepIndex: number): number {
  return getStepIndex(sequence, stepIndex);
}
