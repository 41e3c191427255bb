import { usePlatform, useQueuedWrites, useTranslation, useWriteQueue } from '@liasse/core';
import {
  closeUpgrade,
  receiptWrite,
  useUpgradeListener,
  useUpgradeRequest,
  type PlanLimit,
} from '@liasse/features';
import {
  Button,
  IconTile,
  Notice,
  Sheet,
  showFlashMessage,
  Stack,
  Text,
  useHaptics,
  type IconName,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { PurchaseForm } from './PurchaseForm';

const BENEFITS = [
  { limit: 'storage', icon: 'hard-drive' },
  { limit: 'connections', icon: 'building' },
  { limit: 'banks', icon: 'landmark' },
] satisfies { limit: PlanLimit; icon: IconName }[];

/** Mounted once; `useUpgrade` opens it. */
export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation();
  const { billing } = usePlatform();
  const playHaptic = useHaptics();
  const request = useUpgradeRequest();
  const queue = useWriteQueue();
  const receipts = useQueuedWrites(receiptWrite);
  const reason = request?.limit ?? 'none';

  // The store keeps every receipt, so a refused one can still be restored later.
  function discardRefusedReceipts(): void {
    receipts
      .filter(({ status }) => status === 'refused')
      .forEach((write) => void queue.discard(write));
  }

  function closeSheet(): void {
    discardRefusedReceipts();
    closeUpgrade();
  }

  useUpgradeListener(() => {
    closeSheet();
    playHaptic?.('success');
    showFlashMessage({ message: t('settings.upgrade.active'), tone: 'success', icon: 'crown' });
    request?.onUpgraded?.();
  });

  return (
    <Sheet
      visible={request !== null}
      onClose={closeSheet}
      closeLabel={t('common.close')}
      title={t(`settings.upgrade.title.${reason}`)}
      subtitle={t(`settings.upgrade.reason.${reason}`)}
    >
      <Stack gap="sm">
        {BENEFITS.map(({ limit, icon }) => (
          <Stack key={limit} direction="row">
            <IconTile icon={icon} tone="primary" size={32} />
            <Stack fill>
              <Text variant="small" weight={limit === reason ? 'semibold' : 'regular'}>
                {t(`settings.upgrade.benefit.${limit}`)}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Stack>
      {billing ? (
        <PurchaseForm billing={billing} onAttempt={discardRefusedReceipts} onClose={closeSheet} />
      ) : (
        <>
          <Notice message={t('settings.upgrade.unavailable')} />
          <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
