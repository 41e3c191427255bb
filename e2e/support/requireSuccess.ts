import type { APIResponse } from '@playwright/test';

export async function requireSuccess(pendingResponse: Promise<APIResponse>): Promise<APIResponse> {
  const response = await pendingResponse;
  if (!response.ok()) {
    throw new Error(`${response.url()} returned ${response.status()}: ${await response.text()}`);
  }
  return response;
}
