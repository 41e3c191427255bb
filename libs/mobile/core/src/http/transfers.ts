import type { LocalFile, PlatformServices, TransferRequest, UploadRequest } from '../platform';
import type { Session } from '../session/session';
import { ApiError, createResponseError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './httpClient';

export interface TransferOptions {
  /** Relative to the API origin, with a leading slash. */
  route: string;
  /** Receives 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** Added to the inactivity timeout, for a request that the server is slow to answer. */
  processingTimeMs?: number;
}

/** Authenticated file transfers, with the token refresh and the errors of any API call. */
export class Transfers {
  constructor(
    private readonly services: PlatformServices,
    private readonly session: Session,
  ) {}

  /** Resolves with the status and the parsed JSON body of a 2xx response. */
  uploadFiles<Body>(
    options: TransferOptions & Pick<UploadRequest, 'fields' | 'files'>,
  ): Promise<{ status: number; body: Body }> {
    const { fields, files } = options;
    return this.session.runAuthorized(async (headers) => {
      const { status, body } = await this.runTransfer(options, headers, (request) =>
        this.services.fileTransfer.uploadFiles({ ...request, fields, files }),
      );
      if (status >= 300) throw createResponseError(status, body);
      return { status, body: JSON.parse(body) as Body };
    });
  }

  /** `path` is relative to the temporary directory, which is cleared at launch and sign-out. */
  downloadFile(options: TransferOptions & { path: string }): Promise<LocalFile> {
    return this.session.runAuthorized(async (headers) => {
      const result = await this.runTransfer(options, headers, (request) =>
        this.services.fileTransfer.downloadFile({ ...request, path: options.path }),
      );
      if (!result.isSuccess) throw createResponseError(result.status, result.body);
      return result.file;
    });
  }

  /** The timeout counts inactivity, so a large file on a slow link still completes. */
  private async runTransfer<Result>(
    { route, onProgress, signal, processingTimeMs = 0 }: TransferOptions,
    headers: Record<string, string>,
    startTransfer: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    if (signal?.aborted) throw new ApiError('cancelled');
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    const timeoutMs = REQUEST_TIMEOUT_MS + processingTimeMs;
    let timer = setTimeout(abortTransfer, timeoutMs);
    signal?.addEventListener('abort', abortTransfer);
    // A download that outlived its session would write to the cleared temporary directory.
    const sessionState = this.session.state.getValue();
    const unsubscribeFromSession = this.session.state.subscribe(abortTransfer);
    try {
      return await startTransfer({
        url: this.services.apiOrigin + route,
        headers,
        signal: controller.signal,
        onProgress: (transferredBytes, totalBytes) => {
          clearTimeout(timer);
          timer = setTimeout(abortTransfer, timeoutMs);
          if (totalBytes > 0) onProgress?.(transferredBytes / totalBytes);
        },
      });
    } catch {
      const hasSessionEnded = this.session.state.getValue() !== sessionState;
      if (signal?.aborted || hasSessionEnded) throw new ApiError('cancelled');
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortTransfer);
      unsubscribeFromSession();
    }
  }
}
