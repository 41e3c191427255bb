import { useIsOnline, useQueuedWrites, useTranslation, type Billing } from '@liasse/core';
import {
  receiptWrite,
  useAccount,
  useOffers,
  usePurchase,
  useRestorePurchases,
} from '@liasse/features';
import {
  Button,
  Card,
  ListRow,
  Notice,
  SkeletonGroup,
  SkeletonRows,
  Stack,
  Text,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { LegalLinks } from '../../shared/LegalLinks';
import { OnlineButton, useRequireOnline } from '../../shared/onlineOnly';
import { getOfferLabels, getPurchaseState, type PurchaseState } from './upgradeViewModel';

interface PurchaseFormProps {
  billing: Billing;
  /** Called before each purchase or restoration. */
  onAttempt: () => void;
  onClose: () => void;
}

export function PurchaseForm({ billing, onAttempt, onClose }: PurchaseFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requireOnline = useRequireOnline();
  const hasUsedTrial = Boolean(useAccount().data?.trialEndsAt);
  const offers = useOffers();
  const purchase = usePurchase(billing);
  const restore = useRestorePurchases(billing);
  const [productId, setProductId] = useState<string>();
  const offer = offers.data?.find((item) => item.productId === productId) ?? offers.data?.[0];
  const settledStatus = purchase.isError ? 'failed' : purchase.data;
  const state = getPurchaseState({
    storeStatus: purchase.isPending ? 'open' : settledStatus,
    receipt: useQueuedWrites(receiptWrite).at(-1),
    isOnline,
  });
  const isBusy = state.status === 'busy' || restore.isPending;

  function startAttempt(runAttempt: () => void): void {
    purchase.reset();
    restore.reset();
    onAttempt();
    runAttempt();
  }

  // No purchase button here: a second purchase would charge twice.
  if (state.status === 'unconfirmed' || state.status === 'pending') {
    return (
      <>
        <Notice
          tone="warning"
          icon={state.status === 'pending' ? 'hourglass' : 'cloud-upload'}
          title={t(`settings.upgrade.${state.status}Title`)}
          message={t(`settings.upgrade.${state.status}`)}
        />
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      </>
    );
  }

  if (!offer) {
    return offers.isFetching ? (
      <SkeletonGroup label={t('common.loading')}>
        <SkeletonRows rowCount={2} leading="none" />
      </SkeletonGroup>
    ) : (
      <Notice
        tone={isOnline ? 'error' : 'warning'}
        icon={isOnline ? undefined : 'wifi-off'}
        message={t(isOnline ? 'settings.upgrade.offersFailed' : 'settings.upgrade.offersOffline')}
        action={
          isOnline ? { label: t('common.retry'), onPress: () => void offers.refetch() } : undefined
        }
      />
    );
  }

  const labels = getOfferLabels(offer, hasUsedTrial, t);
  return (
    <>
      <Card>
        {offers.data?.map((item) => {
          const { title, price } = getOfferLabels(item, hasUsedTrial, t);
          return (
            <ListRow
              key={item.productId}
              title={title}
              subtitle={price}
              selectionRole="radio"
              selected={item === offer}
              disabled={isBusy}
              onPress={() => setProductId(item.productId)}
            />
          );
        })}
      </Card>
      <OutcomeNotice state={state} />
      {restore.data === false && <Notice message={t('settings.upgrade.nothingToRestore')} />}
      <ErrorNotice error={restore.error} />
      <Stack gap="sm">
        <OnlineButton
          label={labels.action}
          busy={state.status === 'busy'}
          disabled={restore.isPending}
          onPress={() => startAttempt(() => purchase.mutate(offer))}
        />
        <Text variant="caption" color="textMuted" align="center">
          {labels.terms}
        </Text>
        <Button
          variant="text"
          label={t('settings.upgrade.restore')}
          busy={restore.isPending}
          disabled={state.status === 'busy'}
          onPress={requireOnline(() => startAttempt(restore.mutate))}
        />
        <LegalLinks />
      </Stack>
    </>
  );
}

function OutcomeNotice({ state }: { state: PurchaseState }): ReactElement | null {
  const { t } = useTranslation();
  switch (state.status) {
    case 'cancelled':
      return <Notice message={t('settings.upgrade.cancelled')} />;
    case 'failed':
      return <Notice tone="error" message={t('settings.upgrade.failed')} />;
    case 'refused':
      return <Notice tone="error" message={t(`errors.${state.errorCode}`)} />;
    default:
      return null;
  }
}
