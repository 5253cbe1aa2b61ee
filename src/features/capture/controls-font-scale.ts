/** Above this scale, a camera screen's text wraps and covers more of the viewfinder. */
export const MAX_CONTROLS_FONT_SCALE = 1.3;
