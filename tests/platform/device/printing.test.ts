import { printToFileAsync } from 'expo-print';

import { devicePrinting } from '@/platform/device/printing';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///app/cache/Print/1.pdf' }))
}));

it('prints A4 at an integer page size with equal margins', async () => {
  await devicePrinting.createPdf({
    html: '<p>Step 1</p>',
    pageWidthPt: 595.28,
    pageHeightPt: 841.89,
    marginPt: 36
  });

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 }
    })
  );
});
