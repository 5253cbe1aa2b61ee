import { calculateLaplacianVariance } from '@/features/video/frame-analysis/sharpness';

function scoreRows(rows: number[][]) {
  const luma = Uint8Array.from(rows.flat());
  return calculateLaplacianVariance({ width: rows[0].length, height: rows.length, luma });
}

it('returns the variance of the Laplacian of the interior pixels', () => {
  // The two Laplacians are -30 and 10.
  const rows = [
    [0, 1, 0, 0],
    [3, 10, 0, 0],
    [0, 6, 0, 0]
  ];

  expect(scoreRows(rows)).toBe(400);
});

it('scores a sharp edge above a blurred edge', () => {
  const sharpRows = Array(3).fill([0, 0, 0, 90, 90, 90]);
  const blurredRows = Array(3).fill([0, 0, 30, 60, 90, 90]);

  expect(scoreRows(sharpRows)).toBeGreaterThan(scoreRows(blurredRows));
});

it('returns 0 for an image without interior pixels', () => {
  expect(scoreRows([[0, 255, 0]])).toBe(0);
});
