import { test } from '@tests/e2e/support/fixtures';
import {
  launchApp,
  openAppWithSamples,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  clickHeaderBack,
  clickMenuItem,
  fillField,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';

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

  await fillField(page, 'Title', 'Espresso grinder');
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

  await clickHeaderBack(page);
  await captureScreen(page, 'home/projects-without-photos');

  await clickButton(page, 'Espresso grinder');
  await clickButton(page, 'Take the first photo');
  for (const stateNumber of [1, 2, 3]) {
    await clickButton(page, 'Shutter');
    await getVisibleText(page, `Saved as state ${stateNumber}`).waitFor();
  }
  await clickButton(page, 'Close');
  await captureScreen(page, 'home/project-untitled-states');
});

test('projects list and search', async ({ page }) => {
  await openAppWithSamples(page);
  await captureScreen(page, 'home/projects');

  await page.getByRole('searchbox').fill('screw');
  await captureScreen(page, 'home/search');
  await page.getByRole('searchbox').fill('carburettor');
  await captureScreen(page, 'home/search-empty');
});

test('project', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await captureScreen(page, 'home/project');

  await clickButton(page, 'Photo capture');
  await captureScreen(page, 'home/insertion-question');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Options for state 1');
  await captureScreen(page, 'home/state-menu');
  await clickMenuItem(page, 'Move to position');
  await captureScreen(page, 'home/move-state');
  await clickButton(page, 'Close');

  await clickButton(page, 'Project options');
  await captureScreen(page, 'home/project-menu');
  await clickMenuItem(page, 'Delete project');
  await captureScreen(page, 'home/delete-project');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Project options');
  await clickMenuItem(page, 'Choose cover');
  await captureScreen(page, 'home/choose-cover');
  await page.getByRole('radio', { name: 'State 2', exact: true }).click();
  await clickButton(page, 'Project options');
  await clickMenuItem(page, 'Choose cover');
  await captureScreen(page, 'home/choose-cover-custom');
  await clickButton(page, 'Use default cover');

  await clickButton(page, 'Options for state 1');
  await clickMenuItem(page, 'Move to position');
  await fillField(page, 'New position', '2');
  await disableSnackbarTimeout(page);
  await clickButton(page, 'Move');
  await getButton(page, /^1\. /).evaluate(row => row.scrollIntoView());
  await captureScreen(page, 'home/state-moved');
});

test('long text', async ({ page }) => {
  await openAppWithSamples(page);
  await clickButton(page, 'Portable radio');
  await clickButton(page, 'Project options');
  await clickMenuItem(page, 'Edit details');
  await fillField(page, 'Title', LONG_TITLE);
  await fillField(page, 'Description (optional)', LONG_DESCRIPTION);
  await captureScreen(page, 'home/edit-details');
  await clickButton(page, 'Save');
  await captureScreen(page, 'home/project-long-text');

  await clickHeaderBack(page);
  await captureScreen(page, 'home/projects-long-text');

  await clickButton(page, `Options for ${LONG_TITLE}`);
  await captureScreen(page, 'home/project-card-menu');
  await clickMenuItem(page, 'Rename');
  await captureScreen(page, 'home/rename-project');
});
