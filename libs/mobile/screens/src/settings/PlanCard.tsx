import type { Account } from '@liasse/api-client';
import {
  isPendingWrite,
  useFormatters,
  usePlatform,
  useQueuedWrites,
  useTranslation,
} from '@liasse/core';
import { receiptWrite, useConnectionUsage, useOffers, useUpgrade } from '@liasse/features';
import { Button, Card, Heading, Meter, Notice, Stack, Text, useTheme } from '@liasse/ui';
import type { ReactElement } from 'react';
import { getPlanMeters, getPlanStatus, SUBSCRIPTION_URLS } from './planViewModel';

export function PlanCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const formatters = useFormatters();
  const usage = useConnectionUsage().data;
  const status = getPlanStatus(account, t, formatters);

  return (
    <Card padded>
      <Stack
        direction="row"
        justify="space-between"
        gap="none"
        wrap
        style={{ columnGap: spacing.md }}
      >
        <Heading>{t(`settings.plan.name.${account.plan}`)}</Heading>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {account.email}
        </Text>
      </Stack>
      {status && <Notice tone="primary" icon="crown" message={status} />}
      {getPlanMeters(account, usage, t, formatters).map((meter) => (
        <Meter key={meter.label} {...meter} />
      ))}
      <PlanAction account={account} />
    </Card>
  );
}

function PlanAction({ account }: { account: Account }): ReactElement | null {
  const { t } = useTranslation();
  const { billing, links } = usePlatform();
  const { showUpgrade } = useUpgrade();
  const offers = useOffers().data;
  const isUnconfirmed = useQueuedWrites(receiptWrite).some(isPendingWrite);
  const { plan, subscription, trialEndsAt } = account;

  if (plan !== 'free') {
    return (
      subscription && (
        <Button
          variant="secondary"
          icon="external-link"
          label={t('settings.plan.manage')}
          onPress={() => void links.openUrl(SUBSCRIPTION_URLS[subscription.store])}
        />
      )
    );
  }
  if (isUnconfirmed) {
    return <Notice tone="warning" icon="cloud-upload" message={t('settings.plan.unconfirmed')} />;
  }
  if (!billing) return <Notice plain message={t('settings.upgrade.unavailable')} />;
  const hasTrial = !trialEndsAt && (offers?.some((offer) => offer.hasTrial) ?? true);
  return (
    <Button
      label={t(hasTrial ? 'settings.plan.tryPremium' : 'settings.plan.upgrade')}
      onPress={() => showUpgrade()}
    />
  );
}
