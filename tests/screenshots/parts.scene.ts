import type { Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import { openSampleState } from '@tests/e2e/support/markup-actions';
import { openAppWithSamples } from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  clickHeaderBack,
  createProject,
  fillField,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';

async function scrollToParts(page: Page) {
  await getButton(page, 'Add part').evaluate(button => button.scrollIntoView());
}

test('part entry and all parts', async ({ page }) => {
  test.slow();
  await openAppWithSamples(page);
  await openSampleState(page, 4);

  await test.step('part entry', async () => {
    await clickButton(page, 'Add part');
    await fillField(page, 'Part name', 'sc');
    await scrollToParts(page);
    await captureScreen(page, 'parts/entry');

    await fillField(page, 'Part name', 'Adhesive foam gasket between the speaker and the case');
    await fillField(
      page,
      'Part note',
      'It tears easily, so warm it first and lift it from the notch'
    );
    await clickButton(page, 'Done with part');
    await clickButton(page, 'Edit label Bag D');
    await fillField(page, 'Bag label', 'Egg box, top row, third cup');
    await scrollToParts(page);
    await captureScreen(page, 'parts/label-entry');

    await disableSnackbarTimeout(page);
    await clickButton(page, 'Edit 1 × Speaker');
    await clickButton(page, 'Delete part');
    await captureScreen(page, 'parts/deleted');
  });

  await test.step('all parts', async () => {
    await clickHeaderBack(page);
    await clickButton(page, /^All parts/);
    await captureScreen(page, 'parts/all-parts');

    const filterField = page.getByRole('searchbox', { name: 'Filter parts' });
    await filterField.fill('screw');
    await captureScreen(page, 'parts/all-parts-filtered');
    await filterField.fill('spring');
    await getVisibleText(page, 'No matching parts').waitFor();
    await captureScreen(page, 'parts/all-parts-no-matches');
  });

  await test.step('all parts after the only part is deleted', async () => {
    await clickHeaderBack(page);
    await clickHeaderBack(page);
    await createProject(page, 'Desk lamp');
    for (const name of ['Photo capture', 'Shutter', 'Note and parts', 'Add part']) {
      await clickButton(page, name);
    }
    await fillField(page, 'Part name', 'Shade');
    await clickButton(page, 'Back to camera');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    for (const name of ['Close', /^All parts/, /^1 × Shade/, 'Edit 1 × Shade', 'Delete part']) {
      await clickButton(page, name);
    }
    await clickHeaderBack(page);
    await captureScreen(page, 'parts/all-parts-empty');
  });
});
