import { createFakeBilling } from './fakeBilling';

test('a receipt names the product and the account', async () => {
  const billing = createFakeBilling();

  await billing.purchase('premium_yearly', 'account-1');

  const receipts = await billing.restore();
  expect(receipts.map((receipt) => JSON.parse(receipt.token))).toMatchObject([
    { productId: 'premium_yearly', accountToken: 'account-1', isTrial: true },
  ]);
});

test('offers have no trial after a purchase', async () => {
  const billing = createFakeBilling();

  await billing.purchase('premium_monthly', 'account-1');

  expect(await billing.getOffers()).toMatchObject([{ hasTrial: false }, { hasTrial: false }]);
});

test.each(['cancelled', 'pending', 'failed'] as const)(
  'a %s purchase leaves nothing to restore',
  async (outcome) => {
    const billing = createFakeBilling({ getOutcome: () => outcome });

    await billing.purchase('premium_monthly', 'account-1');

    expect(await billing.restore()).toEqual([]);
  },
);
