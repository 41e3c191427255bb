import { useFormatters, usePlatform, useToday, useTranslation } from '@liasse/core';
import { MAX_DOCUMENT_NAME_LENGTH, useQueueScan, useScanReview } from '@liasse/features';
import { hideFlashMessage, Notice, Screen, Spinner, Stack, Text, TextField } from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { MetadataFields } from '../fields/MetadataFields';
import { useInitialCapture } from '../useInitialCapture';
import { NoPagesState } from './NoPagesState';
import { PageEditor } from './PageEditor';
import { ScanFooter } from './ScanFooter';

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactElement {
  const { batchId, preset = {} } = route.params;
  const { t } = useTranslation();
  const { links } = usePlatform();
  const today = useFormatters().formatDate(useToday(), 'medium');
  const { draft, dispatch, metadata, setMetadata, addPages, discardScan } = useScanReview(
    batchId,
    preset,
  );
  const { pages } = draft;
  const [isResumed] = useState(pages.length > 0);
  const queueScan = useQueueScan(batchId);
  const scan = useInitialCapture({
    capture: addPages,
    isCancelled: ({ status }) => status === 'cancelled',
    isResumed,
  });
  const selectedPage = pages[draft.selectedIndex];
  const isScannerOpen = scan.isPending || (scan.isIdle && !isResumed);
  const scanStatus = scan.isError ? 'unavailable' : scan.data?.status;
  const { discardSheet, allowLeaving } = useDiscardGuard(pages.length > 0, {
    title: t('intake.scan.discardTitle'),
    message: t('intake.scan.discardMessage', { count: pages.length }),
    cancelLabel: t('intake.scan.keepPages'),
    onDiscard: discardScan,
  });

  // A removed page cannot be restored once this screen has closed.
  useEffect(() => hideFlashMessage, []);

  function submitScan(): void {
    const title = metadata.title?.trim();
    const label = title || t('intake.scan.defaultLabel', { date: today });
    queueScan.mutate(
      { pages, label, metadata: { ...metadata, title } },
      {
        onSuccess: (entry) => {
          allowLeaving();
          navigation.replace('UploadProgress', { batchId, entries: [entry] });
        },
      },
    );
  }

  return (
    <Screen
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={t('intake.scan.title')}
      banner={<ConnectionStrip />}
      footer={
        selectedPage && (
          <>
            <ErrorNotice error={queueScan.error} />
            <ScanFooter pages={pages} busy={queueScan.isPending} onSubmit={submitScan} />
          </>
        )
      }
    >
      {selectedPage && (
        <>
          {scanStatus === 'permission_denied' && (
            <Notice
              tone="warning"
              message={t('intake.scan.deniedTitle')}
              action={{
                label: t('intake.scan.openSettings'),
                onPress: () => void links.openAppSettings(),
              }}
            />
          )}
          {scanStatus === 'unavailable' && (
            <Notice tone="warning" message={t('intake.scan.unavailableTitle')} />
          )}
          <PageEditor
            draft={draft}
            selectedPage={selectedPage}
            dispatch={dispatch}
            onAddPages={() => scan.mutate()}
          />
          <TextField
            label={t('intake.fields.title')}
            placeholder={t('intake.fields.titlePlaceholder')}
            maxLength={MAX_DOCUMENT_NAME_LENGTH}
            enterKeyHint="done"
            value={metadata.title ?? ''}
            onChangeText={(title) => setMetadata({ ...metadata, title })}
          />
          <MetadataFields value={metadata} onChange={setMetadata} />
        </>
      )}
      {!selectedPage && !isScannerOpen && (
        <NoPagesState
          status={scanStatus}
          onScan={() => scan.mutate()}
          onUpload={() => navigation.replace('Upload', route.params)}
        />
      )}
      {!selectedPage && isScannerOpen && (
        <Stack fill align="center" justify="center">
          <Spinner label={t('common.loading')} />
          <Text color="textMuted">{t('intake.scan.opening')}</Text>
        </Stack>
      )}
      {discardSheet}
    </Screen>
  );
}
