import type { Account, ConnectionUsage, Store } from '@liasse/api-client';
import type { Formatters, TFunction } from '@liasse/core';
import type { MeterProps } from '@liasse/ui';

export const SUBSCRIPTION_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
} satisfies Record<Store, string>;

export function getPlanStatus(
  { plan, subscription }: Account,
  t: TFunction,
  { formatDate }: Formatters,
): string | undefined {
  if (plan === 'free' || !subscription) return undefined;
  const outcome = subscription.isRenewing ? 'renews' : 'ends';
  return t(`settings.plan.${outcome}.${plan}`, { date: formatDate(subscription.endsAt, 'long') });
}

/** The organization and bank meters are left out until `usage` has loaded. */
export function getPlanMeters(
  account: Account,
  usage: ConnectionUsage | undefined,
  t: TFunction,
  { formatSize }: Formatters,
): MeterProps[] {
  function buildMeter(
    label: string,
    usedAmount: number,
    limit: number | null,
    formatAmount: (amount: number) => string = String,
  ): MeterProps {
    const used = usedAmount === 0 ? '0' : formatAmount(usedAmount);
    if (limit === null) {
      return {
        label,
        valueLabel: t('settings.plan.unlimited', { used }),
      };
    }
    const valueLabel = t('settings.plan.usage', { used, limit: formatAmount(limit) });
    return { label, valueLabel, progress: usedAmount / limit };
  }

  const { storageUsedBytes, storageLimitBytes, connectionLimit, bankLimit } = account;
  const storageMeter = buildMeter(
    t('settings.plan.storage'),
    storageUsedBytes,
    storageLimitBytes,
    formatSize,
  );
  if (!usage) return [storageMeter];
  return [
    storageMeter,
    buildMeter(t('settings.plan.organizations'), usage.connectionCount, connectionLimit),
    buildMeter(t('settings.plan.banks'), usage.bankCount, bankLimit),
  ];
}
