import { useIsOnline, useTranslation } from '@liasse/core';
import {
  getBatchItems,
  summarizeBatch,
  useQueuedUploads,
  useUploadResults,
  type BatchItem,
} from '@liasse/features';
import { Button, CardList, Screen, useHaptics } from '@liasse/ui';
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
    <Screen
      scroll={false}
      footer={<Button label={t('common.done')} onPress={() => props.navigation.goBack()} />}
    >
      <CardList
        header={<BatchHeader summary={summary} />}
        sections={[{ key: 'files', items }]}
        getKey={({ key }) => key}
        renderItem={renderItem}
      />
      <RefusalPrompts uploads={items.flatMap((item) => ('upload' in item ? item.upload : []))} />
    </Screen>
  );
}

function renderItem(item: BatchItem): ReactElement {
  switch (item.state) {
    case 'queued':
      // The key resets the row's open sheet when its cell is recycled.
      return <QueuedUploadRow key={item.key} upload={item.upload} />;
    case 'confirmed':
      return <ResultRow result={item.result} />;
    case 'rejected':
      return <FileRow file={item.file} />;
  }
}
