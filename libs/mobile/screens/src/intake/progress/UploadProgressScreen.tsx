import { useIsOnline, useTranslation } from '@liasse/core';
import { getBatchItems, summarizeBatch, useQueuedUploads } from '@liasse/features';
import { useUploadResults, type BatchItem } from '@liasse/features';
import { Button, Card, Screen, useHaptics } from '@liasse/ui';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { QueuedUploadRow } from '../queue/QueuedUploadRow';
import { FileRow } from '../upload/FileRow';
import { BatchHeader } from './BatchHeader';
import { RefusalPrompts } from './RefusalPrompts';
import { ResultRow } from './ResultRow';

export function UploadProgressScreen(props: ScreenProps<'UploadProgress'>): ReactElement {
  const { t } = useTranslation();
  const items = getBatchItems(props.route.params.entries, useQueuedUploads(), useUploadResults());
  const summary = summarizeBatch(items, useIsOnline());
  const playHaptic = useHaptics();
  const isSaved = summary.status === 'saved';

  useEffect(() => {
    if (isSaved) playHaptic?.('success');
  }, [isSaved, playHaptic]);

  return (
    <Screen footer={<Button label={t('common.done')} onPress={() => props.navigation.goBack()} />}>
      <BatchHeader summary={summary} />
      {items.length > 0 && <Card>{items.map(renderItem)}</Card>}
      <RefusalPrompts uploads={items.flatMap((item) => ('upload' in item ? item.upload : []))} />
    </Screen>
  );
}

function renderItem(item: BatchItem, index: number): ReactElement {
  switch (item.state) {
    case 'queued':
      return <QueuedUploadRow key={item.upload.recordId} upload={item.upload} />;
    case 'confirmed':
      return <ResultRow key={item.result.recordId} result={item.result} />;
    case 'rejected':
      return <FileRow key={index} file={item.file} />;
  }
}
