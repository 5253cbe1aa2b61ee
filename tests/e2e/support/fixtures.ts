import { test as base, expect } from '@playwright/test';

interface GuardFixtures {
  /** Matches the console errors that a test causes on purpose, such as a missing file's 404. */
  expectedConsoleError: RegExp | null;
  pageGuards: void;
}

/** Fails a test on an uncaught error, a console error or a request that leaves the preview. */
export const test = base.extend<GuardFixtures>({
  expectedConsoleError: [null, { option: true }],
  pageGuards: [
    async ({ context, baseURL, expectedConsoleError }, runTest) => {
      const previewHost = new URL(String(baseURL)).host;
      const consoleErrors: string[] = [];
      const externalUrls: string[] = [];

      context.on('weberror', webError => consoleErrors.push(String(webError.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error' && !expectedConsoleError?.test(message.text())) {
          consoleErrors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await context.route(
        url => url.host !== previewHost,
        route => {
          externalUrls.push(route.request().url());
          return route.abort();
        }
      );
      // No socket reaches its server, so Metro cannot reload the page when a file changes.
      await context.routeWebSocket(/./, socket => {
        if (new URL(socket.url()).host !== previewHost) {
          externalUrls.push(socket.url());
        }
      });

      await runTest();

      expect(externalUrls, 'external requests').toEqual([]);
      expect(consoleErrors, 'console errors').toEqual([]);
    },
    { auto: true }
  ]
});
