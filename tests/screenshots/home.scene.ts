import { test } from '@tests/e2e/support/fixtures';
import {
  launchApp,
  openAppWithSamples,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { clickButton } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

const LONG_TITLE = 'Grandfather’s portable transistor radio with the cracked dial and loose aerial';
const LONG_DESCRIPTION = 'Crackles above half volume and cuts out when the aerial moves. '.repeat(
  6
);

test('first launch and first project', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('heading', { name: 'Safety notice' }).waitFor();
  await captureScreen(page, 'home/safety-notice');

  await clickButton(page, 'I understand');
  await captureScreen(page, 'home/projects-empty');

  await clickButton(page, 'New project');
  await clickButton(page, 'Save');
  await captureScreen(page, 'home/new-project-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill('Espresso grinder');
  await captureScreen(page, 'home/new-project');

  await clickButton(page, 'Close');
  await captureScreen(page, 'home/new-project-discard');
  await clickButton(page, 'Keep editing');

  await updatePreviewSettings(page, { isStorageFull: true });
  await clickButton(page, 'Save');
  await captureScreen(page, 'home/new-project-storage-full');
  await clickButton(page, 'OK');
  await updatePreviewSettings(page, { isStorageFull: false });

  await clickButton(page, 'Save');
  await captureScreen(page, 'home/project-empty');
});

test('projects list, search and project', async ({ page }) => {
  await openAppWithSamples(page);
  await captureScreen(page, 'home/projects');

  await page.getByRole('searchbox').fill('screw');
  await captureScreen(page, 'home/search');
  await page.getByRole('searchbox').fill('carburettor');
  await captureScreen(page, 'home/search-empty');
  await clickButton(page, 'Clear search');

  await clickButton(page, 'Portable radio');
  await captureScreen(page, 'home/project');

  await clickButton(page, 'Photo capture');
  await captureScreen(page, 'home/insertion-question');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Options for state 1');
  await captureScreen(page, 'home/state-menu');
  await page.getByRole('menuitem', { name: 'Move to position' }).click();
  await captureScreen(page, 'home/move-state');
  await clickButton(page, 'Close');

  const projectMenu = page.getByRole('button', { name: 'Project options' });
  await projectMenu.click();
  await captureScreen(page, 'home/project-menu');
  await page.getByRole('menuitem', { name: 'Delete project' }).click();
  await captureScreen(page, 'home/delete-project');
  await clickButton(page, 'Cancel');

  await projectMenu.click();
  await page.getByRole('menuitem', { name: 'Choose cover' }).click();
  await captureScreen(page, 'home/choose-cover');
  await page.getByRole('radio', { name: 'State 2', exact: true }).click();

  await projectMenu.click();
  await page.getByRole('menuitem', { name: 'Edit details' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Description' }).fill(LONG_DESCRIPTION);
  await captureScreen(page, 'home/edit-details');
  await clickButton(page, 'Save');
  await captureScreen(page, 'home/project-long-text');

  await page.getByLabel('Projects, back').click();
  await captureScreen(page, 'home/projects-long-text');

  await clickButton(page, `Options for ${LONG_TITLE}`);
  await captureScreen(page, 'home/project-card-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureScreen(page, 'home/rename-project');
});
