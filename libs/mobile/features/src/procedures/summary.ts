import type {
  Document,
  Procedure,
  ProcedureTemplate,
  Readiness,
  TemplateCode,
  TemplateRequirement,
} from '@liasse/api-client';
import type { TFunction } from '@liasse/core';
import { joinDetails, type StatusTone } from './wording';

export const MAX_BUNDLE_DOCUMENT_COUNT = 100;
export const MAX_PROCEDURE_LABEL_LENGTH = 200;

export function getTemplateTitle(code: TemplateCode, t: TFunction): string {
  return t(`procedures.templates.${code}`);
}

/** "Rental file · Rue Oberkampf". */
export function getProcedureTitle(
  { templateCode, label }: Pick<Procedure, 'templateCode' | 'label'>,
  t: TFunction,
): string {
  return joinDetails([getTemplateTitle(templateCode, t), label]);
}

export function getRequirementTitle({ code, series }: TemplateRequirement, t: TFunction): string {
  return t(
    `procedures.requirements.${code === 'tax_notice' && series ? 'tax_notice_series' : code}`,
  );
}

export function describeTemplateReadiness(
  { readiness, hasForm }: ProcedureTemplate,
  t: TFunction,
): string {
  if (readiness.missingCount === 0) {
    return t(hasForm ? 'procedures.list.onlyLetter' : 'procedures.list.hasEverything');
  }
  return readiness.satisfiedCount === 0
    ? t('procedures.list.hasNone', { count: readiness.requiredCount })
    : t('procedures.list.hasSome', {
        count: readiness.satisfiedCount,
        total: readiness.requiredCount,
      });
}

/** The power of attorney's letter counts as one more required document. */
export function getProcedureProgress({ readiness, form, isFormMissing }: Procedure): Readiness {
  const requiredCount = readiness.requiredCount + (form ? 1 : 0);
  const missingCount = readiness.missingCount + (isFormMissing ? 1 : 0);
  return { requiredCount, missingCount, satisfiedCount: requiredCount - missingCount };
}

export function getProcedureStatus(
  procedure: Procedure,
  t: TFunction,
): { label: string; tone: StatusTone } {
  const { missingCount } = getProcedureProgress(procedure);
  if (missingCount > 0) {
    return { label: t('procedures.list.missing', { count: missingCount }), tone: 'warning' };
  }
  if (procedure.isBundleOutdated) return { label: t('procedures.list.outdated'), tone: 'warning' };
  return procedure.state === 'bundled'
    ? { label: t('procedures.list.built'), tone: 'primary' }
    : { label: t('procedures.list.ready'), tone: 'success' };
}

export function describeNextStep(procedure: Procedure, t: TFunction): string {
  const missing = procedure.requirements.find(
    ({ isRequired, status }) => isRequired && status === 'missing',
  );
  if (missing?.reason === 'processing') return t('procedures.nextStep.reading');
  if (missing?.reason === 'issue_date_missing') return t('procedures.nextStep.setDate');
  if (missing) return t(`procedures.addRequirement.${missing.code}`);
  if (procedure.isFormMissing) return t('procedures.nextStep.fillLetter');
  if (procedure.isBundleOutdated) return t('procedures.nextStep.rebuild');
  return t(procedure.bundle ? 'procedures.nextStep.done' : 'procedures.nextStep.build');
}

export function isAllowedInProcedure(procedure: Procedure, document: Document): boolean {
  return document.source !== 'bundle' && !procedure.forbiddenTypes.includes(document.docType);
}

/** Returns why `documents` cannot be appended to `procedure`, or null when they can. */
export function describeAdditionRefusal(
  procedure: Procedure,
  documents: Document[],
  t: TFunction,
): string | null {
  const refused = documents.find((document) => !isAllowedInProcedure(procedure, document));
  if (refused) return t(`procedures.addTo.${refused.source === 'bundle' ? 'bundle' : 'forbidden'}`);
  const includedIds = new Set([...procedure.orderedDocIds, ...procedure.extraDocIds]);
  const newCount = documents.filter(({ id }) => !includedIds.has(id)).length;
  if (newCount === 0) return t('procedures.addTo.included');
  return includedIds.size + newCount > MAX_BUNDLE_DOCUMENT_COUNT
    ? t('procedures.addTo.tooMany', { count: MAX_BUNDLE_DOCUMENT_COUNT })
    : null;
}
