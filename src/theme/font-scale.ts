import { useWindowDimensions } from 'react-native';

/** The largest system text size at which every layout is checked. */
export const DEFAULT_MAX_FONT_SCALE = 2;

const LARGE_TEXT_THRESHOLD = 1.4;

/** True when text needs the full width of a phone, so content that is side by side must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_THRESHOLD;
}

/** Returns the text between the details of one line. Large text puts each on its own line. */
export function useDetailSeparator(): string {
  return useIsLargeText() ? '\n' : ' · ';
}
