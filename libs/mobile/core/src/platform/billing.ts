export interface Offer {
  productId: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the account's currency. */
  priceText: string;
  hasTrial: boolean;
}

export interface Receipt {
  store: 'app_store' | 'google_play';
  /** The signed transaction (App Store) or the purchase token (Google Play). */
  token: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' | 'pending' | 'failed' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  /** `accountToken` binds the receipt to one Liasse account. */
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  restore(): Promise<Receipt[]>;
}
