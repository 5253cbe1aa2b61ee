import type { MarkupKind } from '@/db/schema/enums';
import type { Markup } from '@/db/schema/state-tables';
import { getMarkCenter } from '@/features/markup/geometry/mark-transform';

export const MARKUP_KIND_LABELS: Record<MarkupKind, string> = {
  arrow: 'Arrow',
  circle: 'Circle',
  pin: 'Pin'
};

const PERCENT_FRAME = { x: 0, y: 0, width: 100, height: 100 };

/** Returns, for example, "Arrow" or "Pin 2". */
export function formatMarkName(mark: Markup): string {
  const label = MARKUP_KIND_LABELS[mark.kind];
  return mark.pinNumber === null ? label : `${label} ${mark.pinNumber}`;
}

export function formatMarkPosition(mark: Markup): string {
  const { x, y } = getMarkCenter(mark, PERCENT_FRAME);
  return `${Math.round(x)}% across, ${Math.round(y)}% down`;
}
