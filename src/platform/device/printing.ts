import { printToFileAsync } from 'expo-print';

import type { PrintingService } from '@/platform/services/file-exchange';

export const devicePrinting: PrintingService = {
  async createPdf({ html, pageWidthPt, pageHeightPt, marginPt }) {
    const { uri } = await printToFileAsync({
      html,
      // Android accepts only an integer page size.
      width: Math.round(pageWidthPt),
      height: Math.round(pageHeightPt),
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView otherwise scales the text by the system font size.
      textZoom: 100
    });
    return uri;
  }
};
