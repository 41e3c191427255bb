import type { Document, Procedure, ProcedureRequirement } from '@liasse/api-client';
import { getDocumentTypeLabel } from '../documents/documentTypes';
import { hasOpenIdCardQuestion } from '../documents/idCardExpiry';
import { describeMissingReason } from './missingReason';
import { getRequirementTitle } from './summary';
import { capitalizeText, formatShortDate, joinDetails } from './wording';
import type { StatusTone, WordingContext } from './wording';

export type RequirementFix =
  | { type: 'add'; accessibilityLabel: string }
  | { type: 'include' | 'addOtherSide' }
  | { type: 'setIssueDate' | 'setExpiryDate' | 'askIdCardQuestion' | 'unlock'; document: Document };

export interface RequirementRowModel {
  title: string;
  message: string;
  messageTone: StatusTone;
  /** The document whose thumbnail stands for the requirement. */
  document: Document | undefined;
  periods: { label: string; tone: StatusTone }[];
  fix: RequirementFix | null;
}

/** A closed procedure may name deleted documents, which are left out. */
export function findProcedureDocuments(procedure: Procedure, docIds: string[]): Document[] {
  return docIds.flatMap((docId) => procedure.documents.find(({ id }) => id === docId) ?? []);
}

function findNearestDocument(
  procedure: Procedure,
  { nearestDocId }: ProcedureRequirement,
): Document | undefined {
  return procedure.documents.find(({ id }) => id === nearestDocId);
}

/** The month to preset on an upload: the latest missing one of a monthly series. */
export function getMissingMonth({ series, missingPeriods }: ProcedureRequirement): string | null {
  return (series?.unit === 'month' && missingPeriods.at(-1)) || null;
}

/** "Add November 2026" when one period is named, else "Add your pay slips". */
export function describeAddition(
  requirement: ProcedureRequirement,
  { t, formatDate }: WordingContext,
): string {
  const month = getMissingMonth(requirement);
  const period = month ? formatDate(month, 'monthYear') : requirement.missingPeriods.at(-1);
  return period
    ? t('procedures.row.addPeriod', { period })
    : t(`procedures.addRequirement.${requirement.code}`);
}

export function buildRequirementRow(
  procedure: Procedure,
  requirement: ProcedureRequirement,
  context: WordingContext,
): RequirementRowModel {
  const { t } = context;
  const documents = findProcedureDocuments(procedure, requirement.docIds);
  const nearestDocument = findNearestDocument(procedure, requirement);
  const { status, reason, isRequired } = requirement;
  const isProblem = reason !== 'processing' && (isRequired || reason !== 'no_candidate');

  function getMessage(): string {
    if (status === 'matched') return describeMatch(requirement, documents, context);
    if (status === 'skipped') return t(`procedures.row.${isRequired ? 'skipped' : 'leftOut'}`);
    const { referenceDate } = procedure;
    return describeMissingReason({ requirement, nearestDocument, referenceDate }, context);
  }

  return {
    title: getRequirementTitle(requirement, t),
    message: getMessage(),
    messageTone: status === 'missing' && isProblem ? 'warning' : 'neutral',
    document: reason === 'issue_date_missing' ? nearestDocument : documents[0],
    periods: listPeriods(requirement, context),
    fix:
      procedure.state === 'closed'
        ? null
        : getFix(requirement, nearestDocument ?? findDescribedDocument(documents), context),
  };
}

/** Only one side of a card prints its expiry. */
function findDescribedDocument(documents: Document[]): Document | undefined {
  return documents.find(({ expiresAt }) => expiresAt) ?? documents[0];
}

/** One photo or one scanned page of a card usually shows only one of its sides. */
function mayLackOtherSide({ code, docIds }: ProcedureRequirement, document: Document): boolean {
  const isPicture = document.mime !== 'application/pdf' || document.source === 'scan';
  const isCard = code === 'identity' && document.subtype !== 'passport';
  return isCard && isPicture && docIds.length === 1 && document.pageCount === 1;
}

function getFix(
  requirement: ProcedureRequirement,
  document: Document | undefined,
  context: WordingContext,
): RequirementFix | null {
  const { status, reason, needsExpiryDate, isExpiryEstimated } = requirement;
  if (status === 'skipped') return { type: 'include' };
  if (document && hasOpenIdCardQuestion(document)) return { type: 'askIdCardQuestion', document };
  if (status === 'matched') {
    if (document && mayLackOtherSide(requirement, document)) return { type: 'addOtherSide' };
    const isExpiryUnknown = needsExpiryDate || isExpiryEstimated;
    return document && isExpiryUnknown ? { type: 'setExpiryDate', document } : null;
  }
  if (reason === 'processing') return null;
  if (document && reason === 'issue_date_missing') return { type: 'setIssueDate', document };
  if (document?.isPasswordRequired) return { type: 'unlock', document };
  return { type: 'add', accessibilityLabel: describeAddition(requirement, context) };
}

function listPeriods(
  { periods, series }: ProcedureRequirement,
  { t, formatDate }: WordingContext,
): RequirementRowModel['periods'] {
  return periods.map(({ period, isPresent }) => {
    const name = series?.unit === 'month' ? capitalizeText(formatDate(period, 'month')) : period;
    return isPresent
      ? { label: name, tone: 'success' }
      : { label: t('procedures.row.periodMissing', { period: name }), tone: 'warning' };
  });
}

function describeMatch(
  requirement: ProcedureRequirement,
  documents: Document[],
  context: WordingContext,
): string {
  const { t } = context;
  const document = findDescribedDocument(documents);
  if (!document) return t('procedures.row.deleted');
  const hasPeriods = requirement.periods.length > 0;
  const subject =
    documents.length > 1
      ? t('documents.documentCount', { count: documents.length })
      : describeDocument(requirement, document, context);
  return capitalizeText(
    joinDetails([
      !hasPeriods && subject,
      describeValidity(requirement, document, context),
      requirement.isPicked && t('procedures.row.picked'),
    ]),
  );
}

function describeDocument(
  requirement: ProcedureRequirement,
  document: Document,
  context: WordingContext,
): string {
  const { title, subtype, issuer, issuedAt } = document;
  if (requirement.maxAgeMonths === null || !issuedAt) {
    return subtype ? getDocumentTypeLabel(document, context.t) : title;
  }
  return [issuer, formatShortDate(issuedAt, context)].filter(Boolean).join(', ');
}

function describeValidity(
  { validUntil, maxYearsExpired }: ProcedureRequirement,
  { issuedAt, expiresAt, pageCount }: Document,
  context: WordingContext,
): string | null {
  const { t, today } = context;
  if (maxYearsExpired !== null) {
    if (!expiresAt || !validUntil) return t('procedures.row.expiryUnknown');
    return expiresAt < today && maxYearsExpired > 0
      ? t('procedures.row.acceptedUntil', { date: formatShortDate(validUntil, context) })
      : t('procedures.row.validUntil', { date: formatShortDate(expiresAt, context) });
  }
  if (validUntil) {
    // After "28 Jul 2026", a bare "28 Sep" would be read as 2026 too.
    const date = issuedAt?.startsWith(today.slice(0, 4))
      ? formatShortDate(validUntil, context)
      : context.formatDate(validUntil);
    return t('procedures.row.goodUntil', { date });
  }
  return pageCount ? t('documents.pageCount', { count: pageCount }) : null;
}
