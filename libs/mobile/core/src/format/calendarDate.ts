import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`: a day with no time zone. Such strings compare chronologically. */
export type CalendarDate = string;

const parisDateFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: 'Europe/Paris',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** The date in Europe/Paris at `time`, which is what "today" means everywhere in Liasse. */
export function getParisDate(time: number): CalendarDate {
  return parisDateFormat.format(time).split('/').reverse().join('-');
}

/** Returns local midnight. `new Date(date)` returns UTC midnight: the day before, west of London. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return format(localDate, 'yyyy-MM-dd');
}
