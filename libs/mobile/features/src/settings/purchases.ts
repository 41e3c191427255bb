import { submitReceipt } from '@liasse/api-client';
import {
  ApiError,
  defineStorageKey,
  getErrorCode,
  useAccountScope,
  usePlatform,
  type Billing,
  type Offer,
  type PurchaseResult,
  type Receipt,
  type WriteOperation,
} from '@liasse/core';
import {
  skipToken,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInWeek } from 'date-fns/constants';
import { useEffect } from 'react';
import { z } from 'zod';
import { accountQuery } from '../account';

const OFFERS_QUERY_KEY = ['offers'];
// Ask to Buy expires after a day, and Google Play's deferred payments after a few.
const PENDING_PURCHASE_LIFETIME_MS = millisecondsInWeek;

/** Set from the start of a purchase until the store has given its final answer. */
const purchaseStartTime = defineStorageKey({
  scope: 'account',
  name: 'purchaseStartTime',
  schema: z.number().nullable(),
  defaultValue: null,
});

async function sendReceipt(
  receipt: Receipt,
  queryClient: QueryClient,
  signal?: AbortSignal,
): Promise<void> {
  queryClient.setQueryData(accountQuery.queryKey, await submitReceipt(receipt, { signal }));
}

export const receiptWrite: WriteOperation<Receipt> = {
  kind: 'billing.receipt',
  topics: ['account', 'connections'],
  getLabel: (_receipt, t) => t('settings.upgrade.receiptLabel'),
  sendWrite: (receipt, { queryClient, signal }) => sendReceipt(receipt, queryClient, signal),
};

/** Resolves with whether a subscription is active. Rejects if a live receipt was not accepted. */
async function restorePurchases(billing: Billing, queryClient: QueryClient): Promise<boolean> {
  let failure: unknown;
  for (const receipt of await billing.restore()) {
    try {
      await sendReceipt(receipt, queryClient);
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'subscription_inactive') failure = error;
    }
  }
  if (failure instanceof ApiError) throw failure;
  return false;
}

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: OFFERS_QUERY_KEY,
    queryFn: billing ? () => billing.getOffers() : skipToken,
    staleTime: 0,
  });
}

/** The receipt goes through the persistent queue, so a paid purchase is never lost. */
export function usePurchase(
  billing: Billing,
): UseMutationResult<PurchaseResult['status'], Error, Offer> {
  const { clock } = usePlatform();
  const { accountId, queryClient, store, writeQueue } = useAccountScope();
  return useMutation({
    async mutationFn({ productId }) {
      store.setValue(purchaseStartTime, clock.getTime());
      const result = await billing.purchase(productId, accountId);
      if (result.status === 'purchased') {
        await writeQueue.enqueue(receiptWrite, { payload: result.receipt });
        // A purchase ends the store account's eligibility for a trial.
        void queryClient.invalidateQueries({ queryKey: OFFERS_QUERY_KEY });
      }
      if (result.status !== 'pending') store.setValue(purchaseStartTime, null);
      return result.status;
    },
  });
}

export function useRestorePurchases(billing: Billing): UseMutationResult<boolean, Error, void> {
  const { queryClient } = useAccountScope();
  return useMutation({ mutationFn: () => restorePurchases(billing, queryClient) });
}

/** At launch and in the foreground, completes a purchase that was pending or was interrupted. */
export function usePendingPurchaseRecovery(): void {
  const { billing, clock, lifecycle } = usePlatform();
  const { queryClient, store } = useAccountScope();

  useEffect(() => {
    async function recoverPurchase(): Promise<void> {
      const startTime = store.getValue(purchaseStartTime);
      if (!billing || startTime === null || lifecycle.getStatus() !== 'active') return;
      // After a failure, the next return to the foreground tries again.
      const isRestored = await restorePurchases(billing, queryClient).catch(() => false);
      const hasExpired = clock.getTime() - startTime > PENDING_PURCHASE_LIFETIME_MS;
      if (isRestored || hasExpired) store.setValue(purchaseStartTime, null);
    }
    void recoverPurchase();
    return lifecycle.subscribe(() => void recoverPurchase());
  }, [billing, clock, lifecycle, queryClient, store]);
}
