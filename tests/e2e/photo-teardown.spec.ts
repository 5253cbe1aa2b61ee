import { expect, type Page } from '@playwright/test';

import { test } from '@tests/e2e/support/fixtures';
import {
  openApp,
  pressVolumeKey,
  reloadApp,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import {
  clickButton,
  createProject,
  fillField,
  getButton,
  getVisibleText
} from '@tests/e2e/support/user-actions';

async function expectText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
}

async function addNoteAndPart(page: Page, changeNote: string, partName: string) {
  await clickButton(page, 'Note and parts');
  await fillField(page, 'Change note', changeNote);
  await clickButton(page, 'Add part');
  await fillField(page, 'Part name', partName);
  await clickButton(page, 'Increase quantity');
  await clickButton(page, 'Back to camera');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Kitchen radio');
  await clickButton(page, 'Photo capture');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
});

test('a photographed teardown is followed backwards to the end', async ({ page }) => {
  await test.step('photograph three states with notes and parts', async () => {
    await clickButton(page, 'Shutter');
    await expectText(page, 'Saved as state 1');
    await addNoteAndPart(page, 'Pulled off the knobs', 'Knob');
    await pressVolumeKey(page, 'down');
    await expectText(page, 'Saved as state 2');
    await addNoteAndPart(page, 'Unscrewed the panel', 'Long screw');
    await clickButton(page, 'Shutter');
    await expectText(page, 'Saved as state 3');
    await addNoteAndPart(page, 'Unplugged the wires', 'Plug');
    await clickButton(page, 'Close');
  });

  await test.step('complete two steps in reverse order', async () => {
    await clickButton(page, 'Follow guide');
    await clickButton(page, 'Start');
    await expectText(page, 'Unplugged the wires');
    await clickButton(page, 'Done, next');
    await expectText(page, 'Unscrewed the panel');
    await expectText(page, '2 × Long screw');
    await clickButton(page, 'Done, next');
  });

  await test.step('reload and resume at step 3', async () => {
    await reloadApp(page);
    await clickButton(page, 'Continue');
    await expectText(page, 'Step 3 of 3');
    await expectText(page, 'Reverse · 66%');
    await expectText(page, 'Pulled off the knobs');
  });

  await test.step('finish and reset', async () => {
    await clickButton(page, 'Done, next');
    await expectText(page, 'Back together');
    await clickButton(page, 'Reset guide');
    await clickButton(page, 'Start');
    await expectText(page, 'Step 1 of 3');
    await expectText(page, 'Reverse · 0%');
  });
});

test('a shot that fails on full storage adds no state', async ({ page }) => {
  await updatePreviewSettings(page, { isStorageFull: true });
  await clickButton(page, 'Shutter');
  await expectText(page, 'Not enough storage');
  await clickButton(page, 'OK');

  await updatePreviewSettings(page, { isStorageFull: false });
  await clickButton(page, 'Shutter');

  await expectText(page, 'Saved as state 1');
});

test('the camera resumes after its permission is granted again in Settings', async ({ page }) => {
  await updatePreviewSettings(page, { isCameraDenied: true });

  await clickButton(page, 'Open settings');
  await clickButton(page, 'Shutter');

  await expectText(page, 'Saved as state 1');
});
