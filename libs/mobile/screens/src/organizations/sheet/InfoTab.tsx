import { usePlatform, useTranslation } from '@liasse/core';
import { useInfoEntries, type LocalInfoEntry } from '@liasse/features';
import {
  ActionRow,
  Card,
  CardList,
  ListRow,
  ListState,
  Notice,
  RowIconButton,
  showFlashMessage,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { useListState } from '../../shared/QueryState';
import { QueuedIcon } from '../../shared/QueuedIcon';
import { useRefresh } from '../../shared/useRefresh';

export function InfoTab({ connectionId }: { connectionId: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const navigation = useAppNavigation();
  const query = useInfoEntries();
  const entries = query.data?.filter((entry) => entry.connectionId === connectionId) ?? [];
  const addAction = {
    label: t('organizations.info.add'),
    onPress: () => navigation.navigate('InfoEditor', { connectionId }),
  };
  const listState = useListState(query, {
    isEmpty: true,
    loading: { leading: 'none', rowCount: 3 },
    empty: {
      icon: 'sticky-note',
      title: t('organizations.info.emptyTitle'),
      message: t('organizations.info.emptyMessage'),
      action: addAction,
    },
  });

  function copyEntry({ label, value }: LocalInfoEntry): void {
    clipboard.copyText(value);
    showFlashMessage({ message: t('organizations.info.copied', { label }), icon: 'copy' });
  }

  function renderEntry(entry: LocalInfoEntry): ReactElement {
    const { label, value } = entry;
    return (
      <ListRow
        title={value}
        subtitle={label}
        accessibilityLabel={t('organizations.info.copyEntry', { label, value })}
        onPress={() => copyEntry(entry)}
        statusIcon={entry.isQueued && <QueuedIcon />}
        trailingAction={
          <RowIconButton
            icon="pencil"
            label={t('organizations.info.editEntry', { label })}
            onPress={() => navigation.navigate('InfoEditor', { connectionId, entry })}
          />
        }
      />
    );
  }

  return (
    <CardList
      sections={[{ key: 'entries', items: entries }]}
      getKey={({ id }) => id}
      renderItem={renderEntry}
      footer={
        entries.length > 0 && (
          <>
            <Notice plain icon="copy" message={t('organizations.info.copyHint')} />
            <Card>
              <ActionRow icon="plus" {...addAction} />
            </Card>
          </>
        )
      }
      empty={<ListState {...listState} />}
      {...useRefresh(['connections'])}
    />
  );
}
