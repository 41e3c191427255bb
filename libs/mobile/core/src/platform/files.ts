export interface LocalFile {
  /** Accepted by `Image`, `PdfView` and every method in this module. Valid until the app closes. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export type PickedFile = { status: 'copied'; file: LocalFile } | { status: 'failed'; name: string };

export interface FilePicker {
  /** Resolves with temporary local copies, or an empty array when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Lets the user choose where to save copies of `files`. iOS proposes their names on disk. */
  saveFiles(files: LocalFile[]): Promise<'saved' | 'cancelled'>;
}

export type ScanResult =
  | { status: 'scanned'; pages: LocalFile[] }
  | { status: 'cancelled' | 'permission_denied' | 'unavailable' };

export interface Scanner {
  /** Requests the camera permission, then resolves with one temporary JPEG per page. */
  scanPages(): Promise<ScanResult>;
}

export interface FileStore {
  /**
   * Moves a temporary file to durable storage. Persist the returned key, never a URI: iOS moves the
   * app's container on update.
   */
  moveToOutbox(file: LocalFile): Promise<string>;
  getOutboxUri(key: string): Promise<string>;
  listOutboxKeys(): Promise<string[]>;
  deleteFromOutbox(key: string): Promise<void>;
  /** `path` is relative to the temporary directory. */
  writeTemporaryFile(path: string, text: string): Promise<LocalFile>;
  deleteTemporaryPath(path: string): Promise<void>;
  /** Does nothing for a file that was moved to the outbox. */
  deleteTemporaryFile(file: LocalFile): Promise<void>;
  /** Deletes previews, downloads, and picked or scanned files that were not moved to the outbox. */
  clearTemporaryFiles(): Promise<void>;
  computeSha256(uri: string): Promise<string>;
  getFreeSpaceBytes(): Promise<number>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** `totalBytes` is 0 when unknown. */
  onProgress?: (transferredBytes: number, totalBytes: number) => void;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  fields: Record<string, string>;
  /** Sent in order, each as a multipart part named `file`. */
  files: Pick<LocalFile, 'uri' | 'name'>[];
}

export interface DownloadRequest extends TransferRequest {
  /** Relative to the temporary directory; parent directories are created. */
  path: string;
}

export interface TransferResponse {
  status: number;
  body: string;
}

export type DownloadResult =
  { isSuccess: true; file: LocalFile } | ({ isSuccess: false } & TransferResponse);

/** Both methods resolve for any HTTP status, and reject on a network failure or an abort. */
export interface FileTransfer {
  uploadFiles(request: UploadRequest): Promise<TransferResponse>;
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
}

export interface Archive {
  /** Both paths are relative to the temporary directory. `onProgress` receives 0 to 1. */
  zipDirectory(
    directoryPath: string,
    outputPath: string,
    onProgress?: (fraction: number) => void,
  ): Promise<LocalFile>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}
