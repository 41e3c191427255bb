import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useLanguage, type Language } from '../i18n/i18n';
import type { Clock } from '../platform';
import { useCurrentTime, usePlatform } from '../runtime/hooks';
import { getParisDate, parseCalendarDate, type CalendarDate } from './calendarDate';

const DATE_PATTERNS = {
  medium: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  dayMonth: 'd MMM',
  weekday: 'EEE d MMM',
  longWeekday: 'EEEE d MMMM',
  monthYear: 'MMMM yyyy',
  month: 'MMM',
  day: 'd',
};

// Every row calls `useFormatters`, and constructing an `Intl` format is slow.
const CONVENTIONS = {
  en: {
    locale: enGB,
    numberFormat: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
    dayToken: 'd',
    sizeUnits: ['B', 'kB', 'MB', 'GB', 'TB'],
    adjacentDays: ['yesterday', 'today', 'tomorrow'],
    justNow: 'just now',
    timeSeparator: ', ',
  },
  fr: {
    locale: fr,
    numberFormat: new Intl.NumberFormat('fr', { maximumFractionDigits: 1 }),
    // Before a month, date-fns writes this ordinal as French does: "1er mars", but "2 mars".
    dayToken: 'do',
    sizeUnits: ['o', 'ko', 'Mo', 'Go', 'To'],
    adjacentDays: ['hier', 'aujourd’hui', 'demain'],
    justNow: 'à l’instant',
    timeSeparator: ' à ',
  },
} satisfies Record<Language, unknown>;

/** A calendar date or month is shown as written; an instant is shown in the phone's time zone. */
type DateInput = string | number | Date;

export interface Formatters {
  formatDate(date: DateInput, style?: keyof typeof DATE_PATTERNS): string;
  formatTime(instant: DateInput): string;
  formatDateTime(instant: DateInput): string;
  /** "just now", "5 minutes ago", "in 2 hours". */
  formatRelativeTime(instant: DateInput): string;
  /** "today", "tomorrow", "in 3 days", counted from today in Paris. */
  formatRelativeDay(date: CalendarDate): string;
  /** Decimal units: "1.2 GB", "1,2 Go". */
  formatSize(byteCount: number): string;
}

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

export function createFormatters(language: Language, clock: Clock): Formatters {
  const { numberFormat, locale, dayToken, sizeUnits, adjacentDays, justNow, timeSeparator } =
    CONVENTIONS[language];

  function formatDate(date: DateInput, style: keyof typeof DATE_PATTERNS = 'medium'): string {
    const pattern = DATE_PATTERNS[style].replace('d MMM', `${dayToken} MMM`);
    return format(parseDate(date), pattern, { locale });
  }

  function formatTime(instant: DateInput): string {
    return format(parseDate(instant), 'HH:mm');
  }

  return {
    formatDate,
    formatTime,
    formatDateTime: (instant) => formatDate(instant) + timeSeparator + formatTime(instant),
    formatRelativeTime(instant) {
      const date = parseDate(instant);
      if (Math.abs(date.getTime() - clock.getTime()) < 60_000) return justNow;
      return formatDistanceStrict(date, clock.getTime(), { locale, addSuffix: true });
    },
    formatRelativeDay(calendarDate) {
      const date = parseCalendarDate(calendarDate);
      const today = parseCalendarDate(getParisDate(clock.getTime()));
      const dayCount = differenceInCalendarDays(date, today);
      const unit = Math.abs(dayCount) < 60 ? 'day' : undefined;
      return (
        adjacentDays[dayCount + 1] ??
        formatDistanceStrict(date, today, { locale, unit, addSuffix: true })
      );
    },
    formatSize(byteCount) {
      let value = byteCount;
      let unitIndex = 0;
      while (Math.round(value) >= 1000 && unitIndex < sizeUnits.length - 1) {
        value /= 1000;
        unitIndex += 1;
      }
      const roundedValue = value >= 100 ? Math.round(value) : value;
      return `${numberFormat.format(roundedValue)}\u00a0${sizeUnits[unitIndex]}`;
    },
  };
}

export function useFormatters(): Formatters {
  const language = useLanguage();
  const { clock } = usePlatform();
  return useMemo(() => createFormatters(language, clock), [language, clock]);
}

export function useToday(): CalendarDate {
  const time = useCurrentTime();
  return useMemo(() => getParisDate(time), [time]);
}
