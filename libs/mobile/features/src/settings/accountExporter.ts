import {
  createExportManifest,
  type ExportedDocument,
  type ExportManifest,
} from '@liasse/api-client';
import {
  ApiError,
  createUuid,
  getErrorCode,
  getParisDate,
  Observable,
  type AppErrorCode,
  type LocalFile,
  type PlatformServices,
  type Transfers,
} from '@liasse/core';

export type ExportFailure =
  | { reason: 'no_space'; requiredBytes: number; freeBytes: number }
  | { reason: 'file'; title: string; errorCode: AppErrorCode }
  | { reason: 'other'; errorCode: AppErrorCode };

export type ExportState =
  | { status: 'idle' }
  | { status: 'preparing' | 'compressing'; progress: number }
  | { status: 'downloading'; progress: number; doneCount: number; totalCount: number }
  | { status: 'ready'; file: LocalFile; documentCount: number }
  | { status: 'failed'; failure: ExportFailure };

// Room for the manifest and the ZIP's headers, and for the phone to keep working.
const FREE_SPACE_MARGIN_BYTES = 50_000_000;
const DOWNLOAD_PROGRESS_SHARE = 0.85;

class ExportError extends Error {
  constructor(readonly failure: ExportFailure) {
    super(`Export failed with reason=${failure.reason}`);
  }
}

function sumSizes(documents: ExportedDocument[]): number {
  return documents.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

/** Builds one ZIP of the account. After a failure, `start` reuses the files already verified. */
export class AccountExporter {
  readonly state = new Observable<ExportState>({ status: 'idle' });
  private readonly directoryPath: string;
  private readonly contentPath: string;
  private readonly checksumByPath = new Map<string, string>();
  private controller = new AbortController();
  /** Runs and cleanups share a directory, so each waits for the previous one. */
  private lastTask = Promise.resolve();

  constructor(
    private readonly services: PlatformServices,
    private readonly transfers: Transfers,
  ) {
    this.directoryPath = `export-${createUuid(services.cryptography)}`;
    this.contentPath = `${this.directoryPath}/content`;
  }

  start(): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.state.setValue({ status: 'preparing', progress: 0 });
    this.lastTask = this.lastTask.then(() => this.runExport(signal));
    return this.lastTask;
  }

  /** Stops a running export, and deletes the downloaded files and the ZIP. */
  discard(): Promise<void> {
    this.controller.abort();
    this.state.setValue({ status: 'idle' });
    // What a failed deletion leaves is cleared at the next launch.
    this.lastTask = this.lastTask.then(() =>
      this.deleteFiles(this.directoryPath).catch(() => undefined),
    );
    return this.lastTask;
  }

  private async runExport(signal: AbortSignal): Promise<void> {
    try {
      const manifest = await createExportManifest({ signal });
      await this.deleteOutdatedFiles(manifest.documents);
      await this.checkFreeSpace(manifest.documents);
      await this.downloadDocuments(manifest.documents, signal);
      const file = await this.writeArchive(manifest, signal);
      this.reportState({ status: 'ready', file, documentCount: manifest.documents.length }, signal);
    } catch (error) {
      const failure: ExportFailure =
        error instanceof ExportError
          ? error.failure
          : { reason: 'other', errorCode: getErrorCode(error) };
      this.reportState({ status: 'failed', failure }, signal);
    }
  }

  private reportState(state: ExportState, signal: AbortSignal): void {
    if (!signal.aborted) this.state.setValue(state);
  }

  private async deleteFiles(path: string): Promise<void> {
    this.checksumByPath.clear();
    await this.services.fileStore.deleteTemporaryPath(path);
  }

  /** A document may have been renamed or deleted since the previous attempt. */
  private async deleteOutdatedFiles(documents: ExportedDocument[]): Promise<void> {
    const expectedChecksums = new Map(documents.map(({ path, sha256 }) => [path, sha256]));
    for (const [path, checksum] of this.checksumByPath) {
      if (expectedChecksums.get(path) === checksum) continue;
      await this.services.fileStore.deleteTemporaryPath(`${this.contentPath}/${path}`);
      this.checksumByPath.delete(path);
    }
  }

  /** The files and the ZIP exist side by side, and PDFs and photos barely compress. */
  private async checkFreeSpace(documents: ExportedDocument[]): Promise<void> {
    const missingDocuments = documents.filter(({ path }) => !this.checksumByPath.has(path));
    const requiredBytes =
      sumSizes(missingDocuments) + sumSizes(documents) + FREE_SPACE_MARGIN_BYTES;
    const freeBytes = await this.services.fileStore.getFreeSpaceBytes();
    if (freeBytes < requiredBytes)
      throw new ExportError({ reason: 'no_space', requiredBytes, freeBytes });
  }

  private async downloadDocuments(
    documents: ExportedDocument[],
    signal: AbortSignal,
  ): Promise<void> {
    const totalBytes = sumSizes(documents);
    const totalCount = documents.length;
    let doneBytes = 0;
    for (const [doneCount, document] of documents.entries()) {
      const reportProgress = (fraction: number): void => {
        const progress =
          ((doneBytes + fraction * document.sizeBytes) / totalBytes) * DOWNLOAD_PROGRESS_SHARE;
        this.reportState({ status: 'downloading', progress, doneCount, totalCount }, signal);
      };
      if (!this.checksumByPath.has(document.path)) {
        reportProgress(0);
        await this.downloadDocument(document, reportProgress, signal);
      }
      doneBytes += document.sizeBytes;
    }
  }

  private async downloadDocument(
    { id, title, path, sha256 }: ExportedDocument,
    onProgress: (fraction: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const { fileStore } = this.services;
    const filePath = `${this.contentPath}/${path}`;
    try {
      const route = `/documents/${id}/content`;
      const file = await this.transfers.downloadFile({ route, path: filePath, onProgress, signal });
      if ((await fileStore.computeSha256(file.uri)) !== sha256)
        throw new ApiError('checksum_mismatch');
      this.checksumByPath.set(path, sha256);
    } catch (error) {
      await fileStore.deleteTemporaryPath(filePath);
      throw new ExportError({ reason: 'file', title, errorCode: getErrorCode(error) });
    }
  }

  private async writeArchive(manifest: ExportManifest, signal: AbortSignal): Promise<LocalFile> {
    const { archive, clock, fileStore } = this.services;
    const reportProgress = (fraction: number): void => {
      const progress = DOWNLOAD_PROGRESS_SHARE + fraction * (1 - DOWNLOAD_PROGRESS_SHARE);
      this.reportState({ status: 'compressing', progress }, signal);
    };
    reportProgress(0);
    await fileStore.writeTemporaryFile(
      `${this.contentPath}/manifest.json`,
      JSON.stringify(manifest, null, 2),
    );
    const zipPath = `${this.directoryPath}/Liasse-${getParisDate(clock.getTime())}.zip`;
    const file = await archive.zipDirectory(this.contentPath, zipPath, reportProgress);
    // Frees the space that saving a copy of the ZIP needs.
    await this.deleteFiles(this.contentPath);
    return file;
  }
}
