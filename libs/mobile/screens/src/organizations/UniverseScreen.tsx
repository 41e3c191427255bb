import type { Connection } from '@liasse/api-client';
import { useFormatters, useLanguage, useTranslation } from '@liasse/core';
import { useConnections, useNewDocumentIds } from '@liasse/features';
import {
  ActionRow,
  Card,
  IconTile,
  ListRow,
  Monogram,
  Screen,
  Section,
  Stack,
  StatusPill,
  Text,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { HomeScene } from '../navigation/MainTabBar';
import { useAppNavigation, type ScreenProps } from '../navigation/types';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useRequireOnline } from '../shared/onlineOnly';
import { QueryState } from '../shared/QueryState';
import { useBackAction } from '../shared/useBackAction';
import { useRefresh } from '../shared/useRefresh';
import { BankAccounts } from './BankAccounts';
import { formatTotalBalance } from './bankViewModel';
import { getStatusPill } from './statusViewModel';

export function UniverseScreen({ route, navigation }: ScreenProps<'Universe'>): ReactElement {
  const { universe } = route.params;
  const { t } = useTranslation();
  const query = useConnections();
  const connections = query.data?.filter((connection) => connection.universe === universe) ?? [];
  const connectAction = {
    label: t('organizations.connect'),
    onPress: useRequireOnline()(() => navigation.navigate('Catalogue', { universe })),
  };

  return (
    <HomeScene>
      <Screen
        title={t(`organizations.universes.${universe}`)}
        back={useBackAction(t('common.tabs.home'))}
        banner={<ConnectionStrip />}
        {...useRefresh(['connections'])}
      >
        <QueryState
          query={query}
          isEmpty={connections.length === 0}
          loading={{ rowCount: 3 }}
          empty={{
            illustration: <IconTile universe={universe} size={64} />,
            title: t('organizations.universe.emptyTitle'),
            message:
              universe === 'finances'
                ? t('organizations.universe.emptyFinancesMessage')
                : t('organizations.universe.emptyMessage'),
            action: connectAction,
          }}
        >
          {() => (
            <>
              <TotalBalance connections={connections} />
              {connections.map(({ id, orgName, bankAccounts }) => (
                <BankAccounts
                  key={id}
                  title={t('organizations.bank.accountsOf', { name: orgName })}
                  accounts={bankAccounts}
                />
              ))}
              <Section title={t('organizations.title')} count={connections.length}>
                <Card>
                  {connections.map((connection) => (
                    <ConnectionRow key={connection.id} connection={connection} />
                  ))}
                  <ActionRow icon="plus" {...connectAction} />
                </Card>
              </Section>
            </>
          )}
        </QueryState>
      </Screen>
    </HomeScene>
  );
}

function TotalBalance({ connections }: { connections: Connection[] }): ReactElement | null {
  const { t } = useTranslation();
  const accounts = connections.flatMap(({ bankAccounts }) => bankAccounts);
  const total = formatTotalBalance(accounts, useLanguage());
  if (total === null) return null;

  return (
    <Card padded>
      <Stack gap="xs" accessible>
        <Text variant="caption" color="textMuted">
          {t('organizations.bank.total')} ·{' '}
          {t('organizations.bank.accountCount', { count: accounts.length })}
        </Text>
        {/* The heading font's narrow space is too thin to separate thousands. */}
        <Text variant="headline" weight="semibold">
          {total}
        </Text>
      </Stack>
    </Card>
  );
}

function ConnectionRow({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id, lastDocumentDate, state, isSyncing } = connection;
  const newCount = useNewDocumentIds(id).size;

  return (
    <ListRow
      title={connection.orgName}
      subtitle={
        lastDocumentDate
          ? t('organizations.universe.lastDocument', { date: formatDate(lastDocumentDate) })
          : t('organizations.universe.noDocument')
      }
      leading={<Monogram name={connection.monogram} universe={connection.universe} />}
      trailing={
        state !== 'active' || isSyncing ? (
          <StatusPill {...getStatusPill(connection, t)} />
        ) : (
          newCount > 0 && (
            <StatusPill tone="primary" label={t('organizations.newCount', { count: newCount })} />
          )
        )
      }
      chevron={state === 'active' && !isSyncing && newCount === 0}
      onPress={() => navigation.navigate('Organization', { connectionId: id })}
    />
  );
}
