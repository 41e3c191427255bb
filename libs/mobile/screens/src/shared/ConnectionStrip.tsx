import { useAllQueuedWrites, useIsOnline, useTranslation } from '@liasse/core';
import { OfflineStrip, Touchable } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { QueueSheet } from './QueueSheet';

/** A screen's `banner`. Shows while offline, and while a write is refused or failing. */
export function ConnectionStrip(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writes = useAllQueuedWrites();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const refusedCount = writes.filter(({ status }) => status === 'refused').length;
  const hasFailure = refusedCount > 0 || writes.some(({ failureCount }) => failureCount > 0);
  const offlineLabel = t('common.offline.title');
  const summary =
    refusedCount > 0
      ? t('common.queue.refusedCount', { count: refusedCount })
      : t('common.queue.waitingCount', { count: writes.length });

  return (
    <>
      {!isOnline && writes.length === 0 && <OfflineStrip label={offlineLabel} />}
      {(!isOnline || hasFailure) && writes.length > 0 && (
        <Touchable
          aria-label={isOnline ? summary : `${offlineLabel}, ${summary}`}
          onPress={() => setIsSheetVisible(true)}
        >
          {isOnline ? (
            <OfflineStrip icon="cloud-off" label={summary} detail={t('common.queue.review')} />
          ) : (
            <OfflineStrip label={offlineLabel} detail={summary} />
          )}
        </Touchable>
      )}
      <QueueSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
