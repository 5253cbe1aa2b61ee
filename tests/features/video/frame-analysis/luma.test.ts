import { convertToLuma } from '@/features/video/frame-analysis/luma';

it('weights red, green and blue as BT.601 does', () => {
  const rgba = Uint8Array.of(255, 0, 0, 255, 0, 255, 0, 255, 0, 0, 255, 255);

  expect([...convertToLuma({ width: 3, height: 1, rgba }).luma]).toEqual([76, 149, 28]);
});

it('keeps the level of a gray pixel', () => {
  const rgba = Uint8Array.of(0, 0, 0, 255, 90, 90, 90, 255, 255, 255, 255, 255);

  expect([...convertToLuma({ width: 3, height: 1, rgba }).luma]).toEqual([0, 90, 255]);
});

it('reads pixels from a view into a larger buffer', () => {
  const rgba = Uint8Array.of(0, 0, 0, 255, 90, 90, 90, 255).subarray(4);

  expect([...convertToLuma({ width: 1, height: 1, rgba }).luma]).toEqual([90]);
});
