/** Above this scale, the status text wraps and the controls panel grows over the viewfinder. */
export const MAX_CONTROLS_FONT_SCALE = 1.3;
