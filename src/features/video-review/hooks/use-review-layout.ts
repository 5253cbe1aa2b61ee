import { useWindowDimensions } from 'react-native';

import type { VideoSession } from '@/features/video/hooks/use-video-session';
import { isQuarterTurn } from '@/lib/rotation';
import { useIsLargeText } from '@/theme/font-scale';

/** Without the list, the header and the controls occupy about this much at the default text size. */
const CONTROLS_HEIGHT_PX = 370;
const MAX_PLAYER_HEIGHT_FRACTION = 0.38;
const NARROW_VIDEO_FRACTION = 0.7;
/** Room for three rows and the Sharpen frames switch. */
const FULL_LIST_HEIGHT_PX = 250;

/** The Sharpen frames switch leaves its row above Extract when the list needs the height. */
export type SwitchPlacement = 'aboveButton' | 'besideButton' | 'inList';

interface ReviewLayout {
  /** The player shrinks below this when the list would have less than its minimum height. */
  playerHeightPx: number;
  canEnlargeVideo: boolean;
  switchPlacement: SwitchPlacement;
}

export function useReviewLayout({ source, timeline }: VideoSession): ReviewLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const compactPlacement = useIsLargeText() ? 'inList' : 'besideButton';
  const [{ aspectRatio }] = timeline.segments;
  const videoAspectRatio = isQuarterTurn(source.rotationDegrees) ? 1 / aspectRatio : aspectRatio;
  // Larger text needs a taller list.
  const maxPlayerHeightPx = (height * MAX_PLAYER_HEIGHT_FRACTION) / Math.max(1, fontScale);
  const playerHeightPx = Math.min(width / videoAspectRatio, maxPlayerHeightPx);
  const isCompact = height - CONTROLS_HEIGHT_PX - playerHeightPx < FULL_LIST_HEIGHT_PX * fontScale;

  return {
    playerHeightPx,
    canEnlargeVideo: playerHeightPx * videoAspectRatio < width * NARROW_VIDEO_FRACTION,
    switchPlacement: isCompact ? compactPlacement : 'aboveButton'
  };
}
