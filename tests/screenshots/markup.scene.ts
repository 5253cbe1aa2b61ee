import { test } from '@tests/e2e/support/fixtures';
import {
  dragOnCanvas,
  openMarkupEditor,
  openSampleState,
  tapCanvas
} from '@tests/e2e/support/markup-actions';
import {
  openApp,
  openAppWithSamples,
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
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('photo viewer and markup editor', async ({ page }) => {
  await openAppWithSamples(page);
  await openSampleState(page, 5);
  await clickButton(page, 'View primary photo');
  await captureScreen(page, 'markup/viewer');
  await clickButton(page, 'Zoom, 1×');
  await captureScreen(page, 'markup/viewer-zoomed');
  await clickButton(page, 'Close');

  await openMarkupEditor(page);
  await page.getByRole('radio', { name: 'Circle' }).click();
  await page.getByRole('radio', { name: 'Orange' }).click();
  await dragOnCanvas(page, [-150, -70], [-60, 20]);
  await captureScreen(page, 'markup/editor');

  await clickButton(page, 'Marks');
  await clickButton(page, /^Pin 2/);
  await captureScreen(page, 'markup/marks-sheet');
  await clickButton(page, 'Close');

  await page.getByRole('radio', { name: 'Pin' }).click();
  await clickButton(page, 'Zoom, 1×');
  await clickButton(page, 'Zoom, 2×');
  await page.getByRole('button', { name: 'Zoom, 4×' }).waitFor();
  await tapCanvas(page, [-20, 120]);
  await tapCanvas(page, [40, 120]);
  await captureScreen(page, 'markup/editor-zoomed');
  await clickButton(page, 'Zoom, 4×');
  await clickButton(page, 'Zoom, 8×');
  await captureScreen(page, 'markup/editor-pin');

  await clickButton(page, 'Linked to Ribbon cable');
  await captureScreen(page, 'markup/part-sheet');
  await fillField(page, 'New part', 'Scr');
  await captureScreen(page, 'markup/part-sheet-new-part');
});

test('portrait photo', async ({ page }) => {
  await openApp(page);
  await createProject(page, 'Kitchen radio');
  await clickButton(page, 'Photo capture');
  await clickButton(page, 'Shutter');
  await getVisibleText(page, 'Saved as state 1').waitFor();
  await clickButton(page, 'Close');
  await clickButton(page, 'State 1');
  await openMarkupEditor(page);
  await clickButton(page, 'Marks');
  await captureScreen(page, 'markup/marks-sheet-empty');
  await clickButton(page, 'Close');

  await dragOnCanvas(page, [-80, 180], [50, 60]);
  await page.getByRole('radio', { name: 'Pin' }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await tapCanvas(page, [-133, -79]);
  await tapCanvas(page, [133, -79]);
  await captureScreen(page, 'markup/editor-portrait');

  await updatePreviewSettings(page, { isStorageFull: true });
  await tapCanvas(page, [133, 79]);
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'markup/editor-storage-full');

  await clickButton(page, 'OK');
  await updatePreviewSettings(page, { isStorageFull: false });
  await clickButton(page, 'Done');
  await clickButton(page, 'View primary photo');
  await captureScreen(page, 'markup/viewer-portrait');
});

test.describe('missing photo file', () => {
  test.use({ expectedConsoleError: /404/ });

  test('placeholder', async ({ page }) => {
    await openAppWithSamples(page);
    await page.evaluate(async () => {
      const rootDirectory = await navigator.storage.getDirectory();
      const documentDirectory = await rootDirectory.getDirectoryHandle('documents');
      await documentDirectory.removeEntry('photos', { recursive: true });
    });
    await openSampleState(page, 5);
    await page.getByText('This photo cannot be shown').waitFor();
    await captureScreen(page, 'markup/photo-missing');

    await reloadApp(page);
    await clickButton(page, 'Continue');
    await captureScreen(page, 'guide/step-photo-missing');
    await clickButton(page, 'Overlay');
    await captureScreen(page, 'guide/overlay-photo-missing');
    await clickButton(page, 'Close');
    for (let stepNumber = 3; stepNumber <= 7; stepNumber += 1) {
      await clickButton(page, 'Done, next');
    }
    await captureScreen(page, 'guide/finished-photo-missing');
  });
});
