import type { PrintingService, SharingService } from '@/platform/services/file-exchange';

import { CACHE_DIRECTORY_URI, writeBlob } from './files';
import { getFile } from './origin-storage';

const PRINT_FRAME_ID = 'print-frame';

async function downloadFile(uri: string): Promise<void> {
  const file = await getFile(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function openPrintDialog(htmlUri: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = await (await getFile(htmlUri)).text();
  frame.onload = () => frame.contentWindow?.print();
  document.getElementById(PRINT_FRAME_ID)?.remove();
  document.body.append(frame);
}

/** A page cannot write a PDF, so the file holds the HTML and sharing it opens the print dialog. */
export const printing: PrintingService = {
  async createPdf({ html }) {
    const uri = `${CACHE_DIRECTORY_URI}Print/${crypto.randomUUID()}.pdf`;
    await writeBlob(uri, new Blob([html]));
    return uri;
  }
};

export const sharing: SharingService = {
  shareFile: (uri, mimeType) =>
    mimeType === 'application/pdf' ? openPrintDialog(uri) : downloadFile(uri),
  canSaveToDevice: true,
  async saveToDevice(uri, mimeType) {
    await sharing.shareFile(uri, mimeType);
    return true;
  }
};
