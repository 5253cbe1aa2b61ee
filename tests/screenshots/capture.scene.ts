import { test } from '@tests/e2e/support/fixtures';
import { openAppWithSamples, updatePreviewSettings } from '@tests/e2e/support/preview-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';

test('photo capture', async ({ page }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  await openAppWithSamples(page);
  await getButton('Six-key keypad').click();
  await getButton('Photo capture').click();
  await getButton('Shutter').click({ trial: true });
  await captureScreen(page, 'capture/ready');

  await getButton('Shutter').click();
  await getButton('Discard').waitFor();
  await captureScreen(page, 'capture/slot-picker');

  await getButton('Note and parts').click();
  await page.getByRole('textbox', { name: 'Change note' }).fill('Rubber feet last');
  await getButton('Add bag label').click();
  await captureScreen(page, 'capture/note-sheet');
  await getButton('Add part').click();
  await page.getByRole('textbox', { name: 'Part name' }).fill('sc');
  await captureScreen(page, 'capture/note-sheet-part');
  await getButton('Back to camera').click();

  await getButton('Discard').click();
  await captureScreen(page, 'capture/discard');
  await getButton('Cancel').click();

  await updatePreviewSettings(page, { isStorageFull: true });
  await getButton('Shutter').click();
  await getButton('OK').waitFor();
  await captureScreen(page, 'capture/storage-full');
  await getButton('OK').click();

  await getButton('Close').click();
  await updatePreviewSettings(page, { isStorageFull: false, isCameraDenied: true });
  await getButton('Photo capture').click();
  await getButton('Open settings').waitFor();
  await captureScreen(page, 'capture/permission-denied');
});
