import { test } from '@tests/e2e/support/fixtures';
import {
  openAppWithSamples,
  reloadApp,
  updatePreviewSettings
} from '@tests/e2e/support/preview-actions';
import { clickButton, getButton, getVisibleText } from '@tests/e2e/support/user-actions';
import { captureScreen } from '@tests/screenshots/support/capture-screen';
import { disableSnackbarTimeout } from '@tests/screenshots/support/snackbar-timeout';

test('overlay camera', async ({ page }) => {
  test.slow();
  await openAppWithSamples(page);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Overlay');
  await captureScreen(page, 'overlay/ready');

  await clickButton(page, 'Turn photo');
  await captureScreen(page, 'overlay/turned');

  await clickButton(page, 'Shutter');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'overlay/shot');

  await disableSnackbarTimeout(page);
  await clickButton(page, 'Close');
  await captureScreen(page, 'overlay/shot-kept');

  await test.step('recovery after a kill', async () => {
    await reloadApp(page);
    await getButton(page, /^1 unsaved photo/).waitFor();
    await captureScreen(page, 'overlay/unsaved-shot-card');
    await clickButton(page, /^1 unsaved photo/);
    await captureScreen(page, 'overlay/unsaved-shot-sheet');
    await clickButton(page, /^Tray/);
    await getVisibleText(page, 'Saved as Tray').waitFor();
  });

  await updatePreviewSettings(page, { isCameraDenied: true });
  await clickButton(page, 'Continue');
  await clickButton(page, 'Overlay');
  await captureScreen(page, 'overlay/permission-denied');
});
