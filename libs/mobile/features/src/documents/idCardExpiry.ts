import type { Document } from '@liasse/api-client';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@liasse/core';
import { addYears } from 'date-fns/addYears';

// Service-public sheet F35005: a card issued to an adult from 2004 to 2013 is valid 5 years longer.
const FIRST_PRINTED_EXPIRY = '2014-01-01';
const LAST_PRINTED_EXPIRY = '2023-12-31';
const EXTENSION_YEARS = 5;

/**
 * Whether `expiry` needs the old-format question before it is stored. A stored date that the user
 * set is an earlier answer's result: it may still fall in the range, and must not be extended twice.
 */
export function needsIdCardQuestion(document: Document, expiry: CalendarDate): boolean {
  const mayBeIdCard =
    document.docType === 'id_document' && (document.subtype ?? 'id_card') === 'id_card';
  const isAnswered =
    expiry === document.expiresAt && !document.detectedFields.includes('expiresAt');
  return (
    mayBeIdCard && !isAnswered && expiry >= FIRST_PRINTED_EXPIRY && expiry <= LAST_PRINTED_EXPIRY
  );
}

/** True when the expiry that was read from the card still awaits the user's answer. */
export function hasOpenIdCardQuestion(document: Document): boolean {
  return document.expiresAt !== null && needsIdCardQuestion(document, document.expiresAt);
}

export function extendIdCardExpiry(printedExpiry: CalendarDate): CalendarDate {
  return toCalendarDate(addYears(parseCalendarDate(printedExpiry), EXTENSION_YEARS));
}
