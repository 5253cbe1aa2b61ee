import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples } from '@tests/e2e/support/preview-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('state editor and all parts', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await openAppWithSamples(page);
  await getButton('Portable radio').click();
  await getButton(/^4\. /).click();
  await getButton('Markup').waitFor();
  await captureScreen(page, 'states/editor');

  await page.getByRole('tab').last().click();
  await getButton('Photo options').click();
  await captureScreen(page, 'states/photo-menu');
  await page.keyboard.press('Escape');
  await getButton('Replace').click();
  await captureScreen(page, 'states/replace-photo');
  await getButton('Cancel').click();

  await getButton('State options').click();
  await captureScreen(page, 'states/state-menu');
  await page.getByRole('menuitem', { name: 'Move parts to previous state' }).click();
  await captureScreen(page, 'states/move-parts');
  await getButton('Cancel').click();

  await getButton('Add part').click();
  await page.getByRole('textbox', { name: 'Part name' }).fill('sc');
  await getButton('Add part').scrollIntoViewIfNeeded();
  await captureScreen(page, 'states/part-entry');
  await getButton('Delete part').click();
  await captureScreen(page, 'states/part-deleted');

  await page.getByLabel(/back/i).filter({ visible: true }).first().click();
  await getButton(/^All parts/).click();
  await captureScreen(page, 'states/all-parts');
  await page.getByRole('searchbox', { name: 'Filter parts' }).fill('gasket');
  await page.getByText('No matching parts').waitFor();
  await captureScreen(page, 'states/all-parts-no-matches');
});
