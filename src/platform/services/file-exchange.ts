/** A file from the picker or another app. It is readable only through `transferFile`. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** Null when the provider reports no size. Check the size of the transferred file too. */
  sizeBytes: number | null;
}

export interface FilePickerOptions {
  mimeType: 'image/*' | 'video/*' | '*/*';
  allowsMultiple?: boolean;
}

export interface FilePickerService {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: FilePickerOptions): Promise<ExternalFile[]>;
  /**
   * Puts the content of `file` at `destinationUri` natively, without progress or cancellation.
   * Works once per file, because iOS moves its temporary copy. The user's original is unchanged.
   */
  transferFile(file: ExternalFile, destinationUri: string): Promise<void>;
  /** Deletes the system's temporary copy of a `file` that will not be transferred, if any. */
  releaseFile(file: ExternalFile): Promise<void>;
}

/** Files that the user opens with Putback from another app. */
export interface IncomingFileService {
  getLaunchFile(): Promise<ExternalFile | null>;
  /** Returns a function that removes `listener`. */
  addFileListener(listener: (file: ExternalFile) => void): () => void;
}

export interface SharingService {
  /** Resolves on cancellation too, and the recipient may read `uri` afterwards. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** True on Android, whose share sheet may offer no local destination. */
  readonly canSaveToDevice: boolean;
  /** Copies `uri` to a directory that the user picks. Resolves with false on cancellation. */
  saveToDevice(uri: string, mimeType: string): Promise<boolean>;
}

export interface PdfOptions {
  /** Cannot reference local files; images must be data URIs. */
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
  /** iOS takes its page margin from here; Android reads the `@page` rule in `html`. */
  marginPt: number;
}

export interface PrintingService {
  /** Resolves with the URI of a PDF in the cache. */
  createPdf(options: PdfOptions): Promise<string>;
}
