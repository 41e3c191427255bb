import { ErrorCode } from '@liasse/api-client';
import { z } from 'zod';

type ClientErrorCode =
  'network' | 'timeout' | 'cancelled' | 'server_unavailable' | 'local_file_missing' | 'unexpected';

/** Reasons of a `validation_failed` that have their own text, and so count as codes. */
const dateErrorCodeSchema = z.enum([
  'date_in_future',
  'period_in_future',
  'expiry_before_issue',
  'issue_after_expiry',
]);
export type DateErrorCode = z.infer<typeof dateErrorCodeSchema>;
export type AppErrorCode = ErrorCode | ClientErrorCode | DateErrorCode;

const dateErrorFieldsSchema = z.tuple([z.object({ reason: dateErrorCodeSchema })]);

const errorBodySchema = z.object({
  code: z.enum(ErrorCode),
  details: z.record(z.string(), z.unknown()).catch({}),
});

/** The only error that an API call or a file transfer rejects with. */
export class ApiError extends Error {
  constructor(
    readonly code: AppErrorCode,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`Request failed with code=${code}, status=${status}`);
  }
}

function parseErrorBody(body: string): z.infer<typeof errorBodySchema> | null {
  try {
    return errorBodySchema.parse(JSON.parse(body));
  } catch {
    // A proxy's HTML page, or a code that is newer than this build.
    return null;
  }
}

export function createResponseError(status: number, body: string): ApiError {
  const parsedBody = parseErrorBody(body);
  if (!parsedBody) return new ApiError(status >= 500 ? 'server_unavailable' : 'unexpected', status);
  const { code, details } = parsedBody;
  const dateErrorCode = dateErrorFieldsSchema.safeParse(details.fields).data?.[0].reason;
  return new ApiError(dateErrorCode ?? code, status, details);
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected';
}

/** A `catch` handler that makes a deletion idempotent. Rethrows any error but `not_found`. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorCode(error) !== 'not_found') throw error;
}

/** True when the same request may succeed later with no change by the user. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.status === null) return error.code === 'network' || error.code === 'timeout';
  return error.status >= 500 || error.status === 408 || error.status === 429;
}
