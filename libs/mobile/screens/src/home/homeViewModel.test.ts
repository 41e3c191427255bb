import type { Account } from '@liasse/api-client';
import { createFormatters, createI18n } from '@liasse/core';
import { getStorageSummary } from './homeViewModel';

function summarizeStorage(values: Partial<Account>) {
  const account = { storageLimitBytes: 5_000_000_000, documentCount: 1, ...values } as Account;
  return getStorageSummary(
    account,
    createI18n('en').t,
    createFormatters('en', { getTime: () => 0 }),
  );
}

it('shows the used share of the limit', () => {
  expect(summarizeStorage({ storageUsedBytes: 1_200_000_000 })).toMatchObject({
    title: '1.2\u00a0GB of 5\u00a0GB',
    gauge: { label: '24%', tone: 'primary' },
  });
});

it('warns about a nearly full safe without calling it full', () => {
  const { gauge } = summarizeStorage({ storageUsedBytes: 4_990_000_000 });

  expect(gauge).toMatchObject({ label: '99%', tone: 'warning' });
});

it('stops at 100% for a safe that outgrew its plan', () => {
  expect(summarizeStorage({ storageUsedBytes: 8_000_000_000 }).gauge?.label).toBe('100%');
});

it('has no gauge on a plan without a limit', () => {
  expect(summarizeStorage({ storageUsedBytes: 1000, storageLimitBytes: null }).gauge).toBeNull();
});
