import { usePlatform, useTranslation, type LocalFile } from '@liasse/core';
import { useAccountExport } from '@liasse/features';
import { Button, Screen, showFlashMessage } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { OnlineButton } from '../../shared/onlineOnly';
import { useBackAction } from '../../shared/useBackAction';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { ExportContent } from './ExportContent';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const { exporter, state } = useAccountExport();
  const [isSaving, setIsSaving] = useState(false);
  const hasWorkToLose = state.status !== 'idle' && state.status !== 'failed';
  const { discardSheet, allowLeaving } = useDiscardGuard(hasWorkToLose, {
    title: t('settings.export.leaveTitle'),
    message: t('settings.export.leaveMessage'),
    cancelLabel: t('settings.export.stay'),
  });
  const back = useBackAction();

  async function saveArchive(file: LocalFile): Promise<void> {
    setIsSaving(true);
    const outcome = await filePicker.saveFiles([file]).catch(() => 'failed');
    setIsSaving(false);
    if (outcome === 'failed')
      showFlashMessage({ message: t('settings.export.saveFailed'), tone: 'error' });
    if (outcome !== 'saved') return;
    showFlashMessage({
      message: t('settings.export.saved'),
      description: file.name,
      tone: 'success',
    });
    allowLeaving();
    back.onPress();
  }

  function renderAction(): ReactElement {
    switch (state.status) {
      case 'idle':
        return (
          <OnlineButton
            icon="file-archive"
            label={t('settings.export.start')}
            onPress={() => void exporter.start()}
          />
        );
      case 'failed':
        return <OnlineButton label={t('common.retry')} onPress={() => void exporter.start()} />;
      case 'ready':
        return (
          <Button
            icon="download"
            label={t('settings.export.save')}
            busy={isSaving}
            onPress={() => void saveArchive(state.file)}
          />
        );
      default:
        return (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => void exporter.discard()}
          />
        );
    }
  }

  return (
    <Screen back={back} title={t('settings.export.title')} footer={renderAction()}>
      <ExportContent state={state} />
      {discardSheet}
    </Screen>
  );
}
