import type { ErrorCode } from '@liasse/api-client';
import { AxiosError, type AxiosAdapter } from 'axios';

export interface RecordedRequest {
  body: unknown;
  params: unknown;
  authorization: unknown;
}

/** Keys are `METHOD /path`. A value is a JSON body, a `StubError`, or a function returning one. */
export type ApiStubs = Record<string, ((request: RecordedRequest) => unknown) | object | null>;

export class StubError {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
  ) {}
}

/** A stub for a request that gets no response. */
export function failWithNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Replaces the network under the real HTTP client. A route with no stub answers 404. */
export class FakeApi {
  private readonly requests: Record<string, RecordedRequest[]> = {};

  constructor(private stubs: ApiStubs = {}) {}

  addStubs(stubs: ApiStubs): void {
    this.stubs = { ...this.stubs, ...stubs };
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests[route] ?? [];
  }

  transport: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request: RecordedRequest = {
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      params: config.params,
      authorization: config.headers.get('Authorization'),
    };
    (this.requests[route] ??= []).push(request);

    const stub = route in this.stubs ? this.stubs[route] : new StubError(404, 'not_found');
    const body: unknown = typeof stub === 'function' ? await stub(request) : stub;
    const status = body instanceof StubError ? body.status : 200;
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status !== 200) throw new AxiosError(route, undefined, config, undefined, response);
    return response;
  };
}
