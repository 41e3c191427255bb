import type { Document, MissingReason, ProcedureRequirement } from '@liasse/api-client';
import type { CalendarDate, TFunction } from '@liasse/core';
import { capitalizeText, formatShortDate, type WordingContext } from './wording';

export interface MissingRequirement {
  requirement: ProcedureRequirement;
  nearestDocument: Document | undefined;
  referenceDate: CalendarDate;
}

type DescribeReason = (missing: MissingRequirement, context: WordingContext) => (string | null)[];

/** How a sentence names a document: "your EDF bill", else its quoted title. */
function getDocumentMention(document: Document | undefined, t: TFunction): string {
  if (!document) return t('procedures.row.deletedDocument');
  const isBill = document.subtype === 'utility_bill' || document.docType === 'phone_bill';
  return isBill && document.issuer
    ? t('procedures.row.issuerBill', { issuer: document.issuer })
    : t('procedures.row.quotedTitle', { title: document.title });
}

/** An abbreviated French month ("4 janv.") shares its full stop with the sentence that it ends. */
function formatSentence(text: string): string {
  return capitalizeText(text).replace(/\.\.$/, '.');
}

function describeAgeLimit(
  { maxAgeMonths, maxYearsExpired, series }: ProcedureRequirement,
  t: TFunction,
): string | null {
  if (maxYearsExpired) return t('procedures.row.maxYearsExpired', { count: maxYearsExpired });
  if (maxAgeMonths === null) return null;
  return t(`procedures.row.${series ? 'newestMaxAge' : 'maxAge'}`, { count: maxAgeMonths });
}

/** What to provide, and how recent it must be. */
export function describeRequirement(requirement: ProcedureRequirement, t: TFunction): string {
  const hint = t(`procedures.hints.${requirement.code}`);
  return [hint, describeAgeLimit(requirement, t)].filter(Boolean).join(' ');
}

function describeAge(missing: MissingRequirement, context: WordingContext): string {
  const { nearestAgeMonths, maxAgeMonths, validUntil } = missing.requirement;
  const { t, today } = context;
  const name = getDocumentMention(missing.nearestDocument, t);
  if (!validUntil || validUntil >= today) {
    const date = formatShortDate(missing.referenceDate, context);
    return t('procedures.row.tooOldOn', { name, date });
  }
  // `nearestAgeMonths` counts whole months up to `referenceDate`, which may be in the future.
  const isAgeExplanatory =
    missing.referenceDate <= today && (nearestAgeMonths ?? 0) > (maxAgeMonths ?? 0);
  return isAgeExplanatory
    ? t('procedures.row.age', { name, count: nearestAgeMonths ?? 0 })
    : t('procedures.row.justTooOld', { name, date: formatShortDate(validUntil, context) });
}

function describeExpiry(missing: MissingRequirement, context: WordingContext): string {
  const { t, today } = context;
  const { validUntil } = missing.requirement;
  const name = getDocumentMention(missing.nearestDocument, t);
  const expiresAt = missing.nearestDocument?.expiresAt;
  if (validUntil && validUntil >= today) {
    const date = formatShortDate(missing.referenceDate, context);
    return t('procedures.row.expiredOn', { name, date });
  }
  return expiresAt
    ? t('procedures.row.expired', { name, date: formatShortDate(expiresAt, context) })
    : t('procedures.row.probablyExpired', { name });
}

const DESCRIBERS = {
  no_candidate: (_missing, { t }) => [t('procedures.row.none')],
  max_age_exceeded: (missing, context) => [
    describeAge(missing, context),
    describeAgeLimit(missing.requirement, context.t),
  ],
  expired: (missing, context) => [
    describeExpiry(missing, context),
    describeAgeLimit(missing.requirement, context.t),
  ],
  issue_date_missing: ({ nearestDocument }, { t }) => [
    t('procedures.row.dateNeeded', { name: getDocumentMention(nearestDocument, t) }),
  ],
  // The row's period pills name what is missing.
  incomplete_series: () => [],
  not_bundleable: ({ nearestDocument }, { t }) => [describeFileDefect(nearestDocument, t)],
  processing: (_missing, { t }) => [t('procedures.row.reading')],
} satisfies Record<MissingReason, DescribeReason>;

export function describeFileDefect(document: Document | undefined, t: TFunction): string {
  const key = document?.isPasswordRequired ? 'locked' : 'notBundleable';
  return capitalizeText(t(`procedures.row.${key}`, { name: getDocumentMention(document, t) }));
}

/** Says why a requirement is missing, one sentence a line. */
export function describeMissingReason(
  missing: MissingRequirement,
  context: WordingContext,
): string {
  const describeReason: DescribeReason = DESCRIBERS[missing.requirement.reason ?? 'no_candidate'];
  return describeReason(missing, context)
    .flatMap((sentence) => (sentence ? formatSentence(sentence) : []))
    .join('\n');
}
