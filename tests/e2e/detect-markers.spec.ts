import { expect, test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { generateTeardownVideo } from '@tests/e2e/video/teardown-video';

const SECONDS_PER_STATE = 7;

/** Requires FFmpeg. Rejects when the exit code is not 0. */
async function runDetectMarkers(content: Buffer) {
  const videoPath = test.info().outputPath('radio teardown.mp4');
  await writeFile(videoPath, content);

  return promisify(execFile)('npm', ['run', '--silent', 'detect:markers', '--', videoPath]);
}

test('detect:markers prints one time per state as a JSON array', async ({ browser }) => {
  const script = { stateCount: 4, secondsPerState: SECONDS_PER_STATE };
  const { buffer } = await generateTeardownVideo(browser, script);

  const { stdout } = await runDetectMarkers(buffer);

  const timesMs: number[] = JSON.parse(stdout);
  const stateIndices = timesMs.map(timeMs => Math.floor(timeMs / 1000 / SECONDS_PER_STATE));
  expect(stateIndices).toEqual([0, 1, 2, 3]);
});

test('detect:markers names a file that is not a video and prints no result', async () => {
  await expect(runDetectMarkers(Buffer.from('Not a video'))).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/Cannot read .*radio teardown\.mp4: FFmpeg exited/)
  });
});
