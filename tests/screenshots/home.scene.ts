import { test } from '@tests/e2e/support/fixtures';
import { launchApp, openAppWithSamples } from '@tests/e2e/support/preview-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

const LONG_TITLE = 'Grandfather’s portable transistor radio with the cracked dial and loose aerial';
const LONG_DESCRIPTION = 'Crackles above half volume and cuts out when the aerial moves. '.repeat(
  6
);

test('first launch and first project', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('heading', { name: 'Safety notice' }).waitFor();
  await captureScreen(page, 'home/safety-notice');

  await page.getByRole('button', { name: 'I understand' }).click();
  await captureScreen(page, 'home/projects-empty');

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'home/new-project-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Espresso grinder');
  await captureScreen(page, 'home/new-project');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'home/new-project-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'home/project-empty');
});

test('projects list, search and project', async ({ page }) => {
  await openAppWithSamples(page);
  await captureScreen(page, 'home/projects');

  await page.getByRole('searchbox').fill('screw');
  await captureScreen(page, 'home/search');
  await page.getByRole('searchbox').fill('carburettor');
  await captureScreen(page, 'home/search-empty');
  await page.getByRole('button', { name: 'Clear search' }).click();

  await page.getByRole('button', { name: 'Portable radio', exact: true }).click();
  await captureScreen(page, 'home/project');

  await page.getByRole('button', { name: 'Photo capture' }).click();
  await captureScreen(page, 'home/insertion-question');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Options for state 1' }).click();
  await captureScreen(page, 'home/state-menu');
  await page.getByRole('menuitem', { name: 'Move to position' }).click();
  await captureScreen(page, 'home/move-state');
  await page.getByRole('button', { name: 'Close' }).click();

  const projectMenu = page.getByRole('button', { name: 'Project options' });
  await projectMenu.click();
  await captureScreen(page, 'home/project-menu');
  await page.getByRole('menuitem', { name: 'Delete project' }).click();
  await captureScreen(page, 'home/delete-project');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await projectMenu.click();
  await page.getByRole('menuitem', { name: 'Choose cover' }).click();
  await captureScreen(page, 'home/choose-cover');
  await page.getByRole('radio', { name: 'State 2', exact: true }).click();

  await projectMenu.click();
  await page.getByRole('menuitem', { name: 'Edit details' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Description' }).fill(LONG_DESCRIPTION);
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'home/project-long-text');

  await page.getByLabel('Projects, back').click();
  await captureScreen(page, 'home/projects-long-text');
});
