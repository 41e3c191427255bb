import { usePlatform, useTranslation, type ScanResult } from '@liasse/core';
import { EmptyState } from '@liasse/ui';
import type { ReactElement } from 'react';

interface NoPagesStateProps {
  /** Of the last scan, if any. */
  status?: ScanResult['status'];
  onScan: () => void;
  onUpload: () => void;
}

export function NoPagesState({ status, onScan, onUpload }: NoPagesStateProps): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const retry = { label: t('common.retry'), onPress: onScan };

  if (status === 'permission_denied') {
    return (
      <EmptyState
        icon="camera-off"
        tone="warning"
        title={t('intake.scan.deniedTitle')}
        message={t('intake.scan.deniedMessage')}
        action={{
          label: t('intake.scan.openSettings'),
          onPress: () => void links.openAppSettings(),
        }}
        secondaryAction={retry}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        icon="scan-line"
        tone="warning"
        title={t('intake.scan.unavailableTitle')}
        message={t('intake.scan.unavailableMessage')}
        action={{ label: t('intake.scan.uploadInstead'), onPress: onUpload }}
        secondaryAction={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="scan-line"
      title={t('intake.scan.emptyTitle')}
      message={t('intake.scan.emptyMessage')}
      action={{ label: t('intake.scan.start'), onPress: onScan }}
    />
  );
}
