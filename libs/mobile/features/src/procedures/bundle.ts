import type { BuiltBundle, BundleErrorCode, BundleJob, Procedure } from '@liasse/api-client';
import type { TFunction } from '@liasse/core';
import { describeFileDefect } from './missingReason';
import { joinDetails, type WordingContext } from './wording';

const MAX_BUNDLE_SIZE_BYTES = 50_000_000;

export const BUNDLE_SIZE_LIMITS = [MAX_BUNDLE_SIZE_BYTES, 10_000_000, 5_000_000, 2_000_000];
export const MAX_WATERMARK_LENGTH = 100;

/** The smallest offered limit that is at least `sizeBytes`. */
export function getOfferedSizeLimit(sizeBytes: number): number {
  return Math.min(
    MAX_BUNDLE_SIZE_BYTES,
    ...BUNDLE_SIZE_LIMITS.filter((limit) => limit >= sizeBytes),
  );
}

/** Why "Build bundle" is disabled, or null. */
export function describeBuildBlocker(procedure: Procedure, t: TFunction): string | null {
  const { missingCount } = procedure.readiness;
  if (missingCount > 0) return t('procedures.bundle.missing', { count: missingCount });
  return procedure.isFormMissing ? t('procedures.bundle.letterMissing') : null;
}

export function describeBundleInputs(
  procedure: Procedure,
  hasCoverPage: boolean,
  t: TFunction,
): string {
  const documentCount = procedure.orderedDocIds.length + (procedure.form ? 1 : 0);
  const pages = t('documents.pageCount', { count: procedure.pageCount });
  return joinDetails([
    t('documents.documentCount', { count: documentCount }),
    hasCoverPage ? t('procedures.bundle.pagesWithCover', { pages }) : pages,
  ]);
}

export function describeBundle(
  { document, options }: BuiltBundle,
  { t, formatSize }: WordingContext,
): string {
  return joinDetails([
    document.pageCount !== null && t('documents.pageCount', { count: document.pageCount }),
    formatSize(document.sizeBytes),
    options.watermarkText && t('procedures.bundle.watermarked'),
  ]);
}

export type BundleRemedy = { label: string } & (
  | { type: 'build'; maxSizeBytes: number }
  | { type: 'openDocument' | 'removeExtra'; documentId: string }
  | { type: 'openChecklist' | 'upgrade' }
);

export interface BundleFailure {
  title: string;
  message: string;
  /** The most useful first. */
  remedies: BundleRemedy[];
}

type DescribeFailure = (
  procedure: Procedure,
  job: BundleJob,
  context: WordingContext,
) => BundleFailure;

function createChecklistRemedy(t: TFunction): BundleRemedy {
  return { type: 'openChecklist', label: t('procedures.bundle.backToChecklist') };
}

const FAILURE_DESCRIBERS = {
  document_not_bundleable: (procedure, { failedDocId }, { t }) => {
    const document = procedure.documents.find(({ id }) => id === failedDocId);
    const remedies: BundleRemedy[] = [];
    if (document) {
      const documentId = document.id;
      const label = t('procedures.failure.removeDocument');
      if (procedure.extraDocIds.includes(documentId)) {
        remedies.push({ type: 'removeExtra', documentId, label });
      }
      remedies.push({
        type: 'openDocument',
        documentId,
        label: t('procedures.failure.openDocument'),
      });
    }
    return {
      title: t('procedures.failure.documentTitle'),
      message: describeFileDefect(document, t),
      remedies: [...remedies, createChecklistRemedy(t)],
    };
  },
  bundle_too_large: ({ bundleOptions }, { smallestSizeBytes }, { t, formatSize }) => {
    const limit = formatSize(bundleOptions.maxSizeBytes);
    const title = t('procedures.failure.tooLargeTitle', { limit });
    if (smallestSizeBytes === null || smallestSizeBytes > MAX_BUNDLE_SIZE_BYTES) {
      const message = t('procedures.failure.farTooLarge');
      return { title, message, remedies: [createChecklistRemedy(t)] };
    }
    // Rounded up to the precision shown, so that 2.04 MB is not worded as the refused "2 MB".
    const maxSizeBytes = Math.ceil(smallestSizeBytes / 100_000) * 100_000;
    const size = formatSize(maxSizeBytes);
    return {
      title,
      message: t('procedures.failure.tooLarge', { size }),
      remedies: [
        { type: 'build', maxSizeBytes, label: t('procedures.failure.raiseLimit', { size }) },
        createChecklistRemedy(t),
      ],
    };
  },
  quota_storage: ({ bundleOptions: { maxSizeBytes } }, _job, { t }) => ({
    title: t('procedures.failure.quotaTitle'),
    message: t('procedures.failure.quota'),
    remedies: [
      { type: 'upgrade', label: t('procedures.failure.upgrade') },
      { type: 'build', maxSizeBytes, label: t('common.retry') },
    ],
  }),
  procedure_not_ready: (_procedure, _job, { t }) => ({
    title: t('procedures.failure.notReadyTitle'),
    message: t('procedures.failure.notReady'),
    remedies: [createChecklistRemedy(t)],
  }),
  internal_error: ({ bundleOptions: { maxSizeBytes } }, _job, { t }) => ({
    title: t('procedures.failure.title'),
    message: t('procedures.failure.internal'),
    remedies: [{ type: 'build', maxSizeBytes, label: t('common.retry') }],
  }),
} satisfies Record<BundleErrorCode, DescribeFailure>;

/** Null unless the procedure's last job failed. */
export function describeBundleFailure(
  procedure: Procedure,
  context: WordingContext,
): BundleFailure | null {
  const job = procedure.bundleJob;
  if (job?.state !== 'failed') return null;
  const describeFailure: DescribeFailure = FAILURE_DESCRIBERS[job.errorCode ?? 'internal_error'];
  return describeFailure(procedure, job, context);
}
