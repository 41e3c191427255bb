import axios, { type AxiosRequestConfig } from 'axios';

/** Used by every generated function. `@liasse/core` sets its origin, timeout and authentication. */
export const httpClient = axios.create({ paramsSerializer: { indexes: null } });

export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Body> {
  const response = await httpClient.request<Body>({ ...config, ...overrides });
  return response.data;
}
