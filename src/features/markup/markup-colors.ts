import type { MarkupColor } from '@/db/schema/enums';

export const DARK_CONTRAST_COLOR = '#171a1a';
export const LIGHT_CONTRAST_COLOR = '#ffffff';

interface MarkupColorStyle {
  label: string;
  fill: string;
  /** Contrasts with `fill`: the colour of a pin's number and of a line's outline. */
  text: string;
}

/** Marks lie on photos, so these colours are the same in both schemes. */
export const MARKUP_COLOR_STYLES: Record<MarkupColor, MarkupColorStyle> = {
  red: { label: 'Red', fill: '#e5322d', text: LIGHT_CONTRAST_COLOR },
  orange: { label: 'Orange', fill: '#ff8a1f', text: DARK_CONTRAST_COLOR },
  yellow: { label: 'Yellow', fill: '#ffd60a', text: DARK_CONTRAST_COLOR },
  green: { label: 'Green', fill: '#22b25a', text: DARK_CONTRAST_COLOR },
  blue: { label: 'Blue', fill: '#1f6feb', text: LIGHT_CONTRAST_COLOR },
  white: { label: 'White', fill: '#ffffff', text: DARK_CONTRAST_COLOR }
};
