import type { Billing, KeyValueStorage, Offer } from '@liasse/core';

import { createFakeBilling } from '../../fakeBilling';
import { getDeviceState } from '../device/deviceStore';

export function createBilling(keyValueStorage: KeyValueStorage): Billing | null {
  if (getDeviceState().billingStatus === 'absent') return null;
  const billing = createFakeBilling({
    getOutcome: () => getDeviceState().purchaseOutcome,
    store: keyValueStorage.openStore('fake-billing'),
  });

  function getOffers(): Promise<Offer[]> {
    const { billingStatus } = getDeviceState();
    if (billingStatus === 'stalled') return new Promise(() => {});
    if (billingStatus === 'failing')
      return Promise.reject(new Error('billingStatus is "failing".'));
    return billing.getOffers();
  }

  return { ...billing, getOffers };
}
