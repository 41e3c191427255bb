import type { Connection } from '@liasse/api-client';
import { useCurrentTime, useFormatters, useTranslation } from '@liasse/core';
import { useClearNewMarks, useConnection } from '@liasse/features';
import { ListState, Monogram, Screen, StatusPill, useIsLargeText } from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { AddDocumentsMenu } from '../../intake/AddDocumentsMenu';
import { HomeScene } from '../../navigation/MainTabBar';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useListState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';
import { getStatusPill, getSyncSubtitle } from '../statusViewModel';
import { useConnectionActions } from '../useConnectionActions';
import { OrganizationMenu } from './OrganizationMenu';
import { OrganizationTabs } from './OrganizationTabs';

/** A longer name leaves no room for the status pill on a narrow phone. */
const SHORT_NAME_LENGTH = 6;

export function OrganizationScreen({
  route,
  navigation,
}: ScreenProps<'Organization'>): ReactElement {
  const { t } = useTranslation();
  const back = useBackAction();
  const query = useConnection(route.params.connectionId);
  const listState = useListState(query, {
    isEmpty: true,
    loading: { leading: 'thumbnail' },
    empty: {
      icon: 'unplug',
      tone: 'neutral',
      title: t('organizations.sheet.removedTitle'),
      message: t('organizations.sheet.removedMessage'),
      action: {
        label: t('organizations.sheet.openDocuments'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true }),
      },
    },
  });

  return (
    <HomeScene>
      {query.data ? (
        <OrganizationSheet key={query.data.id} connection={query.data} />
      ) : (
        <Screen back={back} banner={<ConnectionStrip />}>
          <ListState {...listState} />
        </Screen>
      )}
    </HomeScene>
  );
}

function OrganizationSheet({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const actions = useConnectionActions(connection);
  const clearNewMarks = useClearNewMarks();
  const [openMenu, setOpenMenu] = useState<'actions' | 'addDocuments'>();
  const [isAboveUniverse] = useState(
    () => navigation.getState().routes.at(-2)?.name === 'Universe',
  );
  const back = useBackAction(
    isAboveUniverse ? t(`organizations.universes.${connection.universe}`) : undefined,
  );
  const isTitleWide = useIsLargeText() || connection.orgName.length > SHORT_NAME_LENGTH;
  // Re-renders every minute, which keeps "Synced 2 minutes ago" current.
  useCurrentTime();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => clearNewMarks({ connectionId: connection.id })),
    [navigation, clearNewMarks, connection.id],
  );

  const statusPill = <StatusPill {...getStatusPill(connection, t)} />;
  const closeMenu = (): void => setOpenMenu(undefined);
  const addDocumentAction = {
    label: t('organizations.sheet.addDocument'),
    onPress: () => setOpenMenu('addDocuments'),
  };
  const contentProps = { connection, actions, addDocumentAction };

  return (
    <Screen
      scroll={false}
      back={back}
      menu={{ label: t('organizations.sheet.menu'), onPress: () => setOpenMenu('actions') }}
      title={connection.orgName}
      subtitle={getSyncSubtitle(connection, t, formatters)}
      titleLeading={
        <Monogram name={connection.monogram} universe={connection.universe} size={56} />
      }
      actions={isTitleWide ? undefined : statusPill}
      barActions={isTitleWide && statusPill}
      banner={<ConnectionStrip />}
    >
      <OrganizationTabs {...contentProps} />
      <OrganizationMenu {...contentProps} visible={openMenu === 'actions'} onClose={closeMenu} />
      <AddDocumentsMenu
        visible={openMenu === 'addDocuments'}
        onClose={closeMenu}
        subtitle={connection.orgName}
        preset={{ connectionId: connection.id }}
      />
    </Screen>
  );
}
