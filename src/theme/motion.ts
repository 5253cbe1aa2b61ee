export const SPRINGS = {
  /** For a control that follows a tap, such as a switch thumb. */
  control: { mass: 1, stiffness: 420, damping: 36 },
  /** For a surface that moves a long distance or is released from a drag. */
  surface: { mass: 1, stiffness: 300, damping: 34, overshootClamping: true }
};

export const DURATIONS_MS = { enter: 180, exit: 160 };
