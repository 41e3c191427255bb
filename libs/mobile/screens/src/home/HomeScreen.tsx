import { useAccountScope, useTranslation } from '@liasse/core';
import { useAccount, useConnections, useTasks } from '@liasse/features';
import {
  Avatar,
  EmptyState,
  IconButton,
  PaperStack,
  Screen,
  Section,
  Skeleton,
  Stack,
  UniverseGrid,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { AddDocumentsMenu } from '../intake/AddDocumentsMenu';
import { UnfinishedScans } from '../intake/scan/UnfinishedScans';
import type { TabScreenProps } from '../navigation/types';
import { UrgentProcedureCard } from '../procedures/UrgentProcedureCard';
import { NextReminders } from '../reminders/NextReminders';
import { ConnectionStrip } from '../shared/ConnectionStrip';
import { useRequireOnline } from '../shared/onlineOnly';
import { QueryState } from '../shared/QueryState';
import { useRefresh } from '../shared/useRefresh';
import { AttentionCard } from './AttentionCard';
import { getUniverseTiles } from './homeViewModel';
import { StorageCard } from './StorageCard';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountScope();
  const { data: account } = useAccount();
  const connectionsQuery = useConnections();
  const hasOpenTask = useTasks().data?.some(({ done }) => !done);
  const hasConnection = Boolean(connectionsQuery.data?.length);
  const refreshProps = useRefresh(['account', 'connections', 'procedures', 'tasks']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openCatalogue = useRequireOnline()(() => navigation.navigate('Catalogue'));

  return (
    <Screen
      title={t('common.tabs.home')}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('home.search')}
            onPress={() => navigation.navigate('Documents', { focusSearch: true })}
          />
          <Avatar
            name={account?.fullName ?? email}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      banner={<ConnectionStrip />}
      floatingAction={{ label: t('home.add'), onPress: () => setIsMenuOpen(true) }}
      {...refreshProps}
    >
      <UnfinishedScans />
      <UrgentProcedureCard />
      <QueryState query={connectionsQuery} loading={{ skeleton: <HomeSkeleton /> }}>
        {(connections) => (
          <>
            {connections.length === 0 && (
              <EmptyState
                card
                illustration={<PaperStack size="small" />}
                title={t('home.empty.title')}
                message={t('home.empty.message')}
                action={{ label: t('home.empty.action'), onPress: openCatalogue }}
              />
            )}
            <AttentionCard connections={connections} />
            <Section title={t('home.universes')}>
              <UniverseGrid
                items={getUniverseTiles(connections, t)}
                onPress={(universe) => navigation.navigate('Universe', { universe })}
              />
            </Section>
          </>
        )}
      </QueryState>
      {(hasConnection || hasOpenTask) && <NextReminders />}
      {account && <StorageCard account={account} />}
      <AddDocumentsMenu
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('home.addTitle')}
        extraItems={[
          {
            icon: 'plug',
            label: t('organizations.connect'),
            description: t('home.connectHint'),
            onPress: openCatalogue,
          },
        ]}
      />
    </Screen>
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <Stack gap="sm">
      <Skeleton height={76} radius={16} />
      {[0, 1, 2].map((rowIndex) => (
        <Stack key={rowIndex} direction="row" gap="sm">
          {[0, 1, 2, 3].map((columnIndex) => (
            <Stack key={columnIndex} fill>
              <Skeleton height={75} radius={14} />
            </Stack>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
