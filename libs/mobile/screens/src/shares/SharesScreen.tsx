import { useCurrentTime, useTranslation } from '@liasse/core';
import { useShares } from '@liasse/features';
import { CardList, ListState, Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useListState } from '../shared/QueryState';
import { useRefresh } from '../shared/useRefresh';
import { ShareRow } from './ShareRow';
import { groupShares } from './sharesViewModel';
import { useDocumentsById } from './useDocumentsById';

export function SharesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const query = useShares();
  const refreshProps = useRefresh(['shares']);
  const documentsById = useDocumentsById();
  const sections = groupShares(query.data ?? [], currentTime, t);

  function openComposer(): void {
    navigation.navigate('ShareComposer', { documentIds: [] });
  }

  const listState = useListState(query, {
    isEmpty: sections.length === 0,
    loading: { leading: 'thumbnail' },
    empty: {
      icon: 'send',
      title: t('shares.emptyTitle'),
      message: t('shares.emptyMessage'),
      action: { label: t('shares.emptyAction'), onPress: openComposer },
    },
  });

  return (
    <Screen
      title={t('shares.title')}
      banner={<ConnectionStrip />}
      scroll={false}
      floatingAction={
        sections.length > 0 ? { label: t('shares.newShare'), onPress: openComposer } : undefined
      }
    >
      <CardList
        {...refreshProps}
        sections={sections}
        getKey={(share) => share.id}
        empty={<ListState {...listState} />}
        renderItem={(share) => (
          <ShareRow
            share={share}
            firstDocument={documentsById.get(share.docIds[0] ?? '')}
            currentTime={currentTime}
            onPress={() => navigation.navigate('ShareDetails', { shareId: share.id })}
          />
        )}
      />
    </Screen>
  );
}
