/** Clockwise. */
export type RotationDegrees = 0 | 90 | 180 | 270;

/** True when the rotation swaps width and height. */
export function isQuarterTurn(rotationDegrees: RotationDegrees): boolean {
  return rotationDegrees === 90 || rotationDegrees === 270;
}
