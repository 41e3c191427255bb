import type { AppErrorCode, Offer, PurchaseResult, QueuedWrite, TFunction } from '@liasse/core';

export type PurchaseState =
  | { status: 'idle' | 'busy' | 'unconfirmed' | 'cancelled' | 'pending' | 'failed' }
  | { status: 'refused'; errorCode: AppErrorCode };

interface PurchaseInputs {
  /** `open` while the store's own sheet is shown. */
  storeStatus: PurchaseResult['status'] | 'open' | undefined;
  receipt: Pick<QueuedWrite, 'errorCode' | 'failureCount'> | undefined;
  isOnline: boolean;
}

export function getPurchaseState({
  storeStatus,
  receipt,
  isOnline,
}: PurchaseInputs): PurchaseState {
  if (storeStatus === 'open') return { status: 'busy' };
  if (receipt?.errorCode) return { status: 'refused', errorCode: receipt.errorCode };
  if (receipt) return { status: isOnline && receipt.failureCount === 0 ? 'busy' : 'unconfirmed' };
  return {
    status: storeStatus === undefined || storeStatus === 'purchased' ? 'idle' : storeStatus,
  };
}

export interface OfferLabels {
  title: string;
  price: string;
  action: string;
  terms: string;
}

export function getOfferLabels(offer: Offer, hasUsedTrial: boolean, t: TFunction): OfferLabels {
  const price = t(`settings.upgrade.price.${offer.period}`, { price: offer.priceText });
  const hasTrial = offer.hasTrial && !hasUsedTrial;
  return {
    title: t(`settings.upgrade.period.${offer.period}`),
    price,
    action: t(hasTrial ? 'settings.upgrade.startTrial' : 'settings.upgrade.subscribe'),
    terms: t(hasTrial ? 'settings.upgrade.trialTerms' : 'settings.upgrade.terms', { price }),
  };
}
