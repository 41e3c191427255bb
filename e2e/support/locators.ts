import { expect, type Locator, type Page } from '@playwright/test';

const HEADING_TIMEOUT_MS = 30_000;

/** Matches by substring, since a row's name is all of its texts. */
export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name });
}

export function getExactButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Allows for an upload or a worker job before the heading appears. */
export async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible({ timeout: HEADING_TIMEOUT_MS });
}
