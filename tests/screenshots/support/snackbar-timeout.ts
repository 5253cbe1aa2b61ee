import type { Page } from '@playwright/test';

const SNACKBAR_TIMEOUTS_MS = [4000, 10_000];

/** Keeps each later snackbar on the screen, because capturing every variant outlasts its timeout. */
export async function disableSnackbarTimeout(page: Page) {
  await page.evaluate(timeoutsMs => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, args) =>
        timeoutsMs.includes(args[1]) ? 0 : Reflect.apply(target, window, args)
    });
  }, SNACKBAR_TIMEOUTS_MS);
}
