import { toCalendarDate, useFormatters, useToday, useTranslation } from '@liasse/core';
import type { CalendarDate, Formatters, TFunction } from '@liasse/core';
import { parseISO } from 'date-fns/parseISO';

/** What the view models of this area need to word a sentence. */
export interface WordingContext extends Formatters {
  t: TFunction;
  today: CalendarDate;
}

export type StatusTone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function useWordingContext(): WordingContext {
  const { t } = useTranslation();
  return { ...useFormatters(), t, today: useToday() };
}

/** The day of an instant in the phone's time zone, as `formatDate` shows it. */
export function getLocalDate(instant: string): CalendarDate {
  return toCalendarDate(parseISO(instant));
}

/** Omits the current year, and never breaks across lines. */
export function formatShortDate(date: string, { formatDate, today }: WordingContext): string {
  const isCurrentYear = date.startsWith(today.slice(0, 4));
  return formatDate(date, isCurrentYear ? 'dayMonth' : 'medium').replaceAll(' ', '\u00a0');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
