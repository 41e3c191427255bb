import type { Billing, Offer, PurchaseResult, Receipt } from '@liasse/core';
import { createFakeDevice, TEST_ACCOUNT, type FakeDevice } from '@liasse/core/testing';

export const RECEIPT: Receipt = { store: 'app_store', token: 'signed-transaction' };

export const FREE_ACCOUNT = {
  ...TEST_ACCOUNT,
  connectionLimit: 5,
  bankLimit: 1,
  documentCount: 0,
  isReminderNotificationEnabled: true,
  isDocumentNotificationEnabled: true,
};

export const TRIAL_ACCOUNT = {
  ...FREE_ACCOUNT,
  plan: 'trial',
  trialEndsAt: '2027-02-11T09:00:00Z',
  storageLimitBytes: null,
  connectionLimit: null,
  bankLimit: null,
  subscription: {
    store: 'google_play',
    productId: 'premium_monthly',
    endsAt: '2027-02-11T09:00:00Z',
    isRenewing: true,
  },
};

const OFFERS: Offer[] = [
  { productId: 'premium_monthly', period: 'month', priceText: '€3.99', hasTrial: true },
  { productId: 'premium_yearly', period: 'year', priceText: '€39.99', hasTrial: true },
];

export function createStoreDevice(
  result: PurchaseResult = { status: 'purchased', receipt: RECEIPT },
): { device: FakeDevice; billing: jest.Mocked<Billing> } {
  const device = createFakeDevice();
  const billing = {
    getOffers: jest.fn().mockResolvedValue(OFFERS),
    purchase: jest.fn().mockResolvedValue(result),
    restore: jest.fn().mockResolvedValue([]),
  };
  device.services.billing = billing;
  return { device, billing };
}
