import { useAllQueuedWrites, useFormatters, useTranslation } from '@liasse/core';
import { useAccount, type ExportState } from '@liasse/features';
import {
  Card,
  EmptyState,
  ListRow,
  Notice,
  PaperStack,
  ProgressRing,
  useAnnouncement,
  type EmptyStateProps,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { describeExportFailure } from './exportViewModel';

export function ExportContent({ state }: { state: ExportState }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();

  switch (state.status) {
    case 'idle':
      return <ExportIntroduction />;
    case 'failed':
      return (
        <ExportOutcome
          icon="triangle-alert"
          tone="error"
          {...describeExportFailure(state.failure, t, formatters)}
        />
      );
    case 'ready':
      return (
        <>
          <ExportOutcome
            icon="circle-check"
            tone="success"
            title={t('settings.export.readyTitle')}
            message={t('settings.export.summary', {
              count: state.documentCount,
              size: formatters.formatSize(state.file.sizeBytes),
            })}
          />
          <Notice tone="warning" icon="lock-open" message={t('settings.export.unencrypted')} />
        </>
      );
    default:
      return (
        <>
          <EmptyState
            title={t(`settings.export.${state.status}`)}
            message={
              state.status === 'downloading'
                ? t('settings.export.fileProgress', {
                    doneCount: state.doneCount,
                    totalCount: state.totalCount,
                  })
                : undefined
            }
            illustration={
              <ProgressRing
                size={96}
                progress={state.progress}
                label={t('settings.export.percentage', { value: Math.floor(state.progress * 100) })}
                accessibilityLabel={t(`settings.export.${state.status}`)}
              />
            }
          />
          <Notice plain icon="smartphone" message={t('settings.export.keepOpen')} />
        </>
      );
  }
}

function ExportOutcome(props: EmptyStateProps): ReactElement {
  useAnnouncement(props.title);
  return <EmptyState {...props} />;
}

function ExportIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const account = useAccount().data;
  const writeCount = useAllQueuedWrites().length;

  return (
    <>
      <EmptyState
        card
        illustration={<PaperStack size="medium" />}
        title={t('settings.export.introTitle')}
        message={
          account &&
          t('settings.export.summary', {
            count: account.documentCount,
            size: formatSize(account.storageUsedBytes),
          })
        }
      />
      {writeCount > 0 && (
        <Notice tone="warning" message={t('settings.export.waiting', { count: writeCount })} />
      )}
      <Card>
        <ListRow
          icon="folder"
          title={t('settings.export.originals')}
          subtitle={t('settings.export.originalsDetail')}
        />
        <ListRow
          icon="list-checks"
          title={t('settings.export.records')}
          subtitle={t('settings.export.recordsDetail')}
        />
        <ListRow
          icon="shield-check"
          title={t('settings.export.checked')}
          subtitle={t('settings.export.checkedDetail')}
        />
      </Card>
    </>
  );
}
