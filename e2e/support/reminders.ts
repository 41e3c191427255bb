import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

const DAY_MS = 86_400_000;

/** The `YYYY-MM-DD` date in Paris, `dayCount` days from today. */
export function getDateFromToday(dayCount: number): string {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Paris' });
  return new Date(Date.parse(today) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export async function openReminders(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.reminders') }).click();
}

export async function pickValue(
  page: Page,
  t: TFunction,
  { label, mode, value }: { label: string; mode: 'date' | 'time'; value: string },
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel(`${mode} picker`).fill(value);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.done') })
    .click();
}

/** Creates a task from the Reminders tab, with the default reminder. */
export async function addTask(
  page: Page,
  t: TFunction,
  { title, dayCount }: { title: string; dayCount: number },
): Promise<void> {
  await page.getByRole('button', { name: t('reminders.add') }).click();
  await page.getByRole('textbox', { name: t('reminders.editor.title') }).fill(title);
  const value = getDateFromToday(dayCount);
  await pickValue(page, t, { label: t('reminders.task.date'), mode: 'date', value });
  await page.getByRole('button', { name: t('common.save') }).click();
}
