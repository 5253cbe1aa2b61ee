import { expect, type FullConfig, request } from '@playwright/test';

/** Requests the preview's bundle, so that its first build counts against no test's timeout. */
export default async function buildBundle(config: FullConfig) {
  const context = await request.newContext({ baseURL: config.projects[0].use.baseURL, timeout: 0 });
  const html = await (await context.get('/')).text();

  for (const [, bundlePath] of html.matchAll(/<script src="([^"]+)"/g)) {
    await expect(await context.get(bundlePath)).toBeOK();
  }
  await context.dispose();
}
