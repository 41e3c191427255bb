import { httpClient } from '@liasse/api-client';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { InternalAxiosRequestConfig } from 'axios';
import type { Session } from '../session/session';
import { ApiError, createResponseError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function convertAxiosError(error: unknown): unknown {
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (!axios.isAxiosError<string>(error)) return error;
  if (error.response) return createResponseError(error.response.status, error.response.data);
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
}

export function configureHttpClient(
  apiOrigin: string,
  session: Session,
  transport: AxiosAdapter = axios.getAdapter(axios.defaults.adapter),
): void {
  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await transport(config);
    } catch (error) {
      throw convertAxiosError(error);
    }
  }

  httpClient.defaults.baseURL = apiOrigin;
  httpClient.defaults.timeout = REQUEST_TIMEOUT_MS;
  httpClient.defaults.transitional = { ...axios.defaults.transitional, clarifyTimeoutError: true };
  httpClient.defaults.adapter = (config) => {
    if (config.url?.startsWith('/auth/') || config.headers.has('Authorization')) {
      return sendRequest(config);
    }
    return session.runAuthorized((headers) =>
      sendRequest({ ...config, headers: config.headers.concat(headers) }),
    );
  };
}
