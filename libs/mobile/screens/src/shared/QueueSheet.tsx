import { useAllQueuedWrites, useIsOnline, useTranslation, useWriteQueue } from '@liasse/core';
import type { QueuedWrite } from '@liasse/core';
import { isQueuedUpload } from '@liasse/features';
import { Button, Card, IconTile, ListRow, Notice, Sheet, Stack } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { QueuedUploadRow } from '../intake/queue/QueuedUploadRow';
import { DiscardWriteSheet } from './DiscardWriteSheet';

export function QueueSheet(props: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const writes = useAllQueuedWrites();

  return (
    <Sheet {...props} title={t('common.queue.title')} closeLabel={t('common.close')}>
      {writes.length === 0 ? (
        <Notice tone="success" message={t('common.queue.empty')} />
      ) : (
        <Card>
          {writes.map((write) =>
            isQueuedUpload(write) ? (
              <QueuedUploadRow key={write.id} upload={write} />
            ) : (
              <QueueRow key={write.id} write={write} />
            ),
          )}
        </Card>
      )}
    </Sheet>
  );
}

function QueueRow({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const label =
    queue.getOperation(write.kind)?.getLabel(write.payload, t) ?? t('common.queue.unknownChange');
  const isRefused = write.status === 'refused';

  function getStatusText(): string {
    if (write.errorCode) return t(`errors.${write.errorCode}`);
    if (!isOnline) return t('common.queue.waitingForNetwork');
    return t(write.status === 'sending' ? 'common.queue.sending' : 'common.queue.waiting');
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={getStatusText()}
        subtitleTone={isRefused ? 'error' : undefined}
        leading={
          <IconTile
            icon={isRefused ? 'circle-alert' : 'cloud-upload'}
            tone={isRefused ? 'error' : 'warning'}
          />
        }
        footer={
          <Stack direction="row" justify="flex-end" gap="sm" wrap>
            <Button
              compact
              variant="destructiveText"
              label={t('common.discard')}
              accessibilityLabel={t('common.queue.discardItem', { label })}
              onPress={() => setIsConfirming(true)}
            />
            {(isRefused || (isOnline && write.status === 'waiting')) && (
              <Button
                compact
                variant="secondary"
                label={t('common.retry')}
                accessibilityLabel={t('common.queue.retryItem', { label })}
                onPress={() => queue.retry(write)}
              />
            )}
          </Stack>
        }
      />
      <DiscardWriteSheet
        write={write}
        label={label}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
