import type {
  BuiltBundle,
  BundleJob,
  Procedure,
  ProcedureRequirement,
  ProcedureTemplate,
} from '@liasse/api-client';
import { createFormatters, createI18n, getParisDate, type Language } from '@liasse/core';
import { TEST_TIME } from '@liasse/core/testing';
import type { WordingContext } from '../procedures/wording';
import { createTestDocument } from './documents';

/** A required proof of address, matched by `createTestDocument()`. */
export function createTestRequirement(
  values: Partial<ProcedureRequirement> = {},
): ProcedureRequirement {
  const status = values.status ?? (values.reason ? 'missing' : 'matched');
  return {
    code: 'proof_of_address',
    isRequired: true,
    isSkippable: false,
    acceptedTypes: [
      { docType: 'proof_of_address', subtype: null },
      { docType: 'proof_of_address', subtype: 'utility_bill' },
    ],
    series: null,
    maxAgeMonths: 3,
    maxYearsExpired: null,
    status,
    reason: null,
    docIds: status === 'matched' ? ['document-1'] : [],
    validUntil: status === 'matched' ? '2027-04-04' : null,
    nearestDocId: values.reason && values.reason !== 'no_candidate' ? 'document-1' : null,
    nearestAgeMonths: null,
    syncConnectionId: null,
    periods: [],
    missingPeriods: [],
    isPicked: false,
    pickedDocIds: [],
    needsExpiryDate: false,
    isExpiryEstimated: false,
    isTooOldAtAppointment: false,
    ...values,
  };
}

/** Optional pay slips for October and December, without November. */
export function createTestPayslips(
  values: Partial<ProcedureRequirement> = {},
): ProcedureRequirement {
  return createTestRequirement({
    code: 'payslips',
    isRequired: false,
    isSkippable: true,
    acceptedTypes: [{ docType: 'payslip', subtype: null }],
    series: { unit: 'month', periodCount: 3 },
    maxAgeMonths: 2,
    reason: 'incomplete_series',
    docIds: ['december', 'october'],
    nearestDocId: 'december',
    validUntil: '2027-02-28',
    periods: [
      { period: '2026-10', isPresent: true, docIds: ['october'] },
      { period: '2026-11', isPresent: false, docIds: [] },
      { period: '2026-12', isPresent: true, docIds: ['december'] },
    ],
    missingPeriods: ['2026-11'],
    ...values,
  });
}

/** A rental file whose state and counts follow from its requirements. */
export function createTestProcedure(values: Partial<Procedure> = {}): Procedure {
  const { requirements = [createTestRequirement()], bundle = null, extraDocIds = [] } = values;
  const required = requirements.filter(({ isRequired }) => isRequired);
  const missingCount = required.filter(({ status }) => status === 'missing').length;
  const matchedDocIds = requirements.flatMap(({ docIds }) => docIds);
  const canBuildBundle = missingCount === 0 && !values.isFormMissing;
  const unbundledState = canBuildBundle ? 'ready' : 'draft';
  return {
    id: 'procedure-1',
    userId: 'account-1',
    templateCode: 'rental_file',
    label: null,
    state: bundle && !values.isBundleOutdated ? 'bundled' : unbundledState,
    deadlineAt: null,
    appointmentAt: null,
    suggestedDeadlineAt: null,
    referenceDate: getParisDate(TEST_TIME),
    readiness: {
      requiredCount: required.length,
      satisfiedCount: required.length - missingCount,
      missingCount,
    },
    requirements,
    steps: [],
    notes: [],
    forbiddenTypes: ['bank_statement'],
    form: null,
    isFormMissing: false,
    matchedDocIds,
    extraDocIds,
    orderedDocIds: [...matchedDocIds, ...extraDocIds],
    pageCount: 2,
    documents: [createTestDocument()],
    canBuildBundle,
    bundleOptions: { hasCoverPage: true, watermarkText: 'Location', maxSizeBytes: 50_000_000 },
    suggestedWatermarkText: 'Location',
    bundleJob: null,
    bundleDocId: bundle?.document.id ?? null,
    bundle,
    isBundleOutdated: false,
    closedAt: null,
    createdAt: '2027-01-05T10:00:00Z',
    ...values,
  };
}

export function createTestTemplate(values: Partial<ProcedureTemplate> = {}): ProcedureTemplate {
  return {
    code: 'rental_file',
    title: 'Rental file',
    requirements: [createTestRequirement()],
    steps: [],
    notes: [],
    forbiddenTypes: [],
    hasForm: false,
    sources: [],
    checkedAt: '2027-01-11',
    readiness: { requiredCount: 2, satisfiedCount: 1, missingCount: 1 },
    ...values,
  };
}

export function createTestBundle(): BuiltBundle {
  return {
    document: createTestDocument({
      id: 'bundle-1',
      source: 'bundle',
      fileName: 'Dossier de location.pdf',
      pageCount: 16,
      sizeBytes: 2_800_000,
    }),
    options: { hasCoverPage: true, watermarkText: 'Location', maxSizeBytes: 50_000_000 },
    validUntil: '2027-04-04',
    limitingRequirementCode: 'proof_of_address',
  };
}

export function createTestBundleJob(values: Partial<BundleJob>): BundleJob {
  return {
    state: values.errorCode ? 'failed' : 'succeeded',
    progressPercent: 0,
    errorCode: null,
    failedDocId: null,
    smallestSizeBytes: null,
    ...values,
  };
}

export function createTestWordingContext(language: Language = 'en'): WordingContext {
  const formatters = createFormatters(language, { getTime: () => TEST_TIME });
  return { ...formatters, t: createI18n(language).t, today: getParisDate(TEST_TIME) };
}
