/** Returns a pseudorandom number from 0 to 1 that depends only on `seed`. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}
