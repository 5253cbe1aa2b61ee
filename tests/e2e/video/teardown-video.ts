import type { Browser } from '@playwright/test';
import { build } from 'esbuild';

import type { TeardownScript } from './teardown-encoder';

const DEFAULT_SCRIPT: TeardownScript = {
  width: 640,
  height: 360,
  frameRate: 10,
  stateCount: 4,
  secondsPerState: 7,
  isHandHeld: false
};

export type VideoFile = Awaited<ReturnType<typeof generateTeardownVideo>>;

/** Films the drawn radio as an arm removes one layer after another. Chromium encodes the MP4. */
export async function generateTeardownVideo(browser: Browser, overrides?: Partial<TeardownScript>) {
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./teardown-encoder')],
    bundle: true,
    loader: { '.ttf': 'empty' },
    write: false
  });
  const page = await browser.newPage();
  // WebCodecs needs a secure context, which about:blank is not. This request reaches no server.
  await page.route('**', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: outputFiles[0].text });
  const dataUrl = await page.evaluate(script => window.encodeTeardown(script), {
    ...DEFAULT_SCRIPT,
    ...overrides
  });
  await page.close();

  return {
    name: 'teardown.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64')
  };
}
