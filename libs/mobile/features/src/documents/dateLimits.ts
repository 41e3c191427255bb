import type { Document } from '@liasse/api-client';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@liasse/core';
import { addMonths } from 'date-fns/addMonths';

// The server's `date_rules.py` refuses what is outside these limits.

export function getLatestIssueDate({ expiresAt }: Document, today: CalendarDate): CalendarDate {
  return expiresAt !== null && expiresAt < today ? expiresAt : today;
}

/** `YYYY-MM`. Rent and subscriptions are billed a month ahead; pay slips and statements are not. */
export function getLatestPeriodMonth({ docType }: Document, today: CalendarDate): string {
  const leadMonthCount = docType === 'payslip' || docType === 'bank_statement' ? 0 : 1;
  return toCalendarDate(addMonths(parseCalendarDate(today), leadMonthCount)).slice(0, 7);
}
