import { useWindowDimensions } from 'react-native';

/** Without the list, the header and the controls occupy about this much at the default text size. */
const CONTROLS_HEIGHT_PX = 370;
const MIN_LIST_HEIGHT_PX = 96;
const MIN_PLAYER_HEIGHT_PX = 120;
const MAX_PLAYER_HEIGHT_FRACTION = 0.38;
const NARROW_VIDEO_FRACTION = 0.7;
/** Room for three rows and the Sharpen frames switch. */
const FULL_LIST_HEIGHT_PX = 250;

interface ReviewLayout {
  playerHeightPx: number;
  canEnlargeVideo: boolean;
  /** True when the footer must shrink to one row to leave room for the list. */
  isCompact: boolean;
}

export function useReviewLayout(videoAspectRatio: number): ReviewLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const availableHeightPx = height - CONTROLS_HEIGHT_PX;
  const playerHeightPx = Math.max(
    MIN_PLAYER_HEIGHT_PX,
    Math.min(
      width / videoAspectRatio,
      height * MAX_PLAYER_HEIGHT_FRACTION,
      availableHeightPx - MIN_LIST_HEIGHT_PX * fontScale
    )
  );

  return {
    playerHeightPx,
    canEnlargeVideo: playerHeightPx * videoAspectRatio < width * NARROW_VIDEO_FRACTION,
    isCompact: availableHeightPx - playerHeightPx < FULL_LIST_HEIGHT_PX * fontScale
  };
}
