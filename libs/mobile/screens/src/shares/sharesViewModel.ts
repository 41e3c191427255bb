import type { Document, Share, ShareState } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import { getShareState, joinDetails } from '@liasse/features';
import type { Tone } from '@liasse/ui';
import { millisecondsInHour } from 'date-fns/constants';

const STATES: readonly ShareState[] = ['active', 'expired', 'revoked'];
const EXPIRY_WARNING_MS = 12 * millisecondsInHour;

export interface ShareSection {
  key: ShareState;
  title: string;
  count: number;
  items: Share[];
}

export function groupShares(
  shares: readonly Share[],
  currentTime: number,
  t: TFunction,
): ShareSection[] {
  return STATES.flatMap((state) => {
    const items = shares.filter((share) => getShareState(share, currentTime) === state);
    const title = t(`shares.section.${state}`);
    return items.length > 0 ? [{ key: state, title, count: items.length, items }] : [];
  });
}

/** `firstDocument` is undefined while the library is loading. */
export function getShareTitle(
  { docIds }: Share,
  firstDocument: Pick<Document, 'title'> | undefined,
  t: TFunction,
): string {
  if (docIds.length === 0) return t('shares.deletedDocuments');
  if (!firstDocument) return t('documents.documentCount', { count: docIds.length });
  const { title } = firstDocument;
  return docIds.length > 1
    ? t('shares.titleWithOthers', { title, count: docIds.length - 1 })
    : title;
}

export function getViewCountText({ views }: Share, t: TFunction): string {
  return views > 0 ? t('shares.viewCount', { count: views }) : t('shares.noViews');
}

export function getValidityStatus(
  share: Share,
  currentTime: number,
  t: TFunction,
  { formatDate, formatRelativeTime }: Formatters,
): { text: string; tone: Tone } {
  const { revocationReason, expiresAt } = share;
  if (revocationReason) {
    const tone = revocationReason === 'wrong_codes' ? 'error' : 'neutral';
    return { text: t(`shares.revocation.${revocationReason}`), tone };
  }
  if (getShareState(share, currentTime) === 'expired') {
    return { text: t('shares.expiredOn', { date: formatDate(expiresAt) }), tone: 'neutral' };
  }
  return {
    text: t('shares.expiresIn', { time: formatRelativeTime(expiresAt) }),
    tone: Date.parse(expiresAt) - currentTime < EXPIRY_WARNING_MS ? 'warning' : 'success',
  };
}

/** In the list, a message that never arrived matters more than the expiry date. */
export function getRowStatus(
  share: Share,
  currentTime: number,
  t: TFunction,
  formatters: Formatters,
): { text: string; tone: Tone } {
  const isUndelivered = share.deliveryState === 'failed' && share.views === 0;
  return isUndelivered && getShareState(share, currentTime) === 'active'
    ? { text: t('shares.delivery.failed'), tone: 'error' }
    : getValidityStatus(share, currentTime, t, formatters);
}

export function getDocumentSizeText(
  { pageCount, sizeBytes }: Pick<Document, 'pageCount' | 'sizeBytes'>,
  t: TFunction,
  { formatSize }: Formatters,
): string {
  const pageCountText = pageCount ? t('documents.pageCount', { count: pageCount }) : null;
  return joinDetails([pageCountText, formatSize(sizeBytes)]);
}
