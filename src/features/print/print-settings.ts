import { clamp } from 'es-toolkit/math';

import type { GuideOrder } from '@/db/schema/enums';
import { MAX_PRINTED_STEP_COUNT } from '@/features/print/print-limits';

export const PAGE_MARGIN_PT = 36;
export const PAPER_SIZES = {
  A4: { pageWidthPt: 595, pageHeightPt: 842 },
  Letter: { pageWidthPt: 612, pageHeightPt: 792 }
};
const LETTER_REGION_PATTERN = /-(US|CA|MX|PH|CL|CO)\b/;

export type PaperName = keyof typeof PAPER_SIZES;

/** Step numbers count from 1, and both ends are included. */
export interface StepRange {
  firstStep: number;
  lastStep: number;
}

export interface PrintSettings extends StepRange {
  order: GuideOrder;
  paperName: PaperName;
}

export function getDefaultPaperName(locale: string): PaperName {
  return LETTER_REGION_PATTERN.test(locale) ? 'Letter' : 'A4';
}

/** Returns the longest range that one document can hold from `firstStep`. */
export function getLongestRange(firstStep: number, stepCount: number): StepRange {
  return { firstStep, lastStep: clamp(firstStep + MAX_PRINTED_STEP_COUNT - 1, 1, stepCount) };
}
