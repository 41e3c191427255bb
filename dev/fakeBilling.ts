import type { Billing, KeyValueStore, Offer, PurchaseResult, Receipt } from '@liasse/core';

export type PurchaseOutcome = PurchaseResult['status'];

export interface FakeBillingOptions {
  /** Read on each purchase. Defaults to `purchased`. */
  getOutcome?: () => PurchaseOutcome;
  /** Holds the store account's receipts across restarts. Defaults to memory. */
  store?: Pick<KeyValueStore, 'getString' | 'setString'>;
}

const RECEIPTS_KEY = 'receipts';

const PRODUCTS: Omit<Offer, 'hasTrial'>[] = [
  { productId: 'premium_monthly', period: 'month', priceText: '3,99\u00a0€' },
  { productId: 'premium_yearly', period: 'year', priceText: '39,99\u00a0€' },
];

function createMemoryStore(): NonNullable<FakeBillingOptions['store']> {
  const values = new Map<string, string>();
  return { getString: (key) => values.get(key), setString: (key, value) => values.set(key, value) };
}

/** A store account whose receipts only the dev server's verifier accepts. */
export function createFakeBilling({
  getOutcome = () => 'purchased',
  store = createMemoryStore(),
}: FakeBillingOptions = {}): Billing {
  function readReceipts(): Receipt[] {
    return JSON.parse(store.getString(RECEIPTS_KEY) ?? '[]');
  }

  // As in both stores, only the first subscription of a store account has a trial.
  function isEligibleForTrial(): boolean {
    return readReceipts().length === 0;
  }

  return {
    getOffers: async () =>
      PRODUCTS.map((product) => ({ ...product, hasTrial: isEligibleForTrial() })),
    async purchase(productId, accountToken) {
      const isKnownProduct = PRODUCTS.some((product) => product.productId === productId);
      const status = isKnownProduct ? getOutcome() : 'failed';
      if (status !== 'purchased') return { status };

      const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
      const isTrial = isEligibleForTrial();
      const receipt: Receipt = {
        store: 'app_store',
        token: JSON.stringify({ transactionId, productId, accountToken, isTrial }),
      };
      store.setString(RECEIPTS_KEY, JSON.stringify([...readReceipts(), receipt]));
      return { status, receipt };
    },
    restore: async () => readReceipts(),
  };
}
