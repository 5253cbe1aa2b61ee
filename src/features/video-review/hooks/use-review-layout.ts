import { useWindowDimensions } from 'react-native';

/** Without the list, the header and the controls occupy about this much at the default text size. */
const CONTROLS_HEIGHT_PX = 370;
const MIN_LIST_HEIGHT_PX = 96;
const MIN_PLAYER_HEIGHT_PX = 120;
const MAX_PLAYER_HEIGHT_FRACTION = 0.38;
/** Room for three rows and the Sharpen frames switch. */
const FULL_LIST_HEIGHT_PX = 250;

interface ReviewLayout {
  playerHeightPx: number;
  /** True when the Sharpen frames switch must scroll with the list to leave room for its rows. */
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
    isCompact: availableHeightPx - playerHeightPx < FULL_LIST_HEIGHT_PX * fontScale
  };
}
