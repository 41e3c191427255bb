import { Universe, type Organization } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useAccount, useCatalogue, useConnections, useConnectionUsage } from '@liasse/features';
import {
  CardList,
  Chip,
  ChipRow,
  ConfirmSheet,
  ListRow,
  ListState,
  Monogram,
  Notice,
  Screen,
  SearchField,
  Spinner,
  StatusPill,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useRequireOnline } from '../../shared/onlineOnly';
import { useListState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';
import { getCataloguePill, getCatalogueSections } from './catalogueViewModel';
import { useStartConnection } from './useStartConnection';

export function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>): ReactElement {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const { data: connections } = useConnections();
  const requireOnline = useRequireOnline();
  const { startConnection, pendingOrgId } = useStartConnection();
  const [filter, setFilter] = useState({ searchText: '', universe: route.params?.universe });
  const [manualOrganization, setManualOrganization] = useState<Organization>();

  const sections = getCatalogueSections(catalogue.data ?? [], filter, t);
  const selectUniverse = (universe?: Universe): void => setFilter({ searchText: '', universe });
  const listState = useListState(catalogue, {
    isEmpty: sections.length === 0,
    empty: {
      icon: 'search-x',
      title: t('organizations.catalogue.noMatchTitle'),
      message: t('organizations.catalogue.noMatchMessage'),
      action: { label: t('organizations.catalogue.showAll'), onPress: () => selectUniverse() },
    },
  });

  function selectOrganization(organization: Organization): void {
    if (organization.connectorKind === 'manual') setManualOrganization(organization);
    else startConnection({ orgId: organization.id });
  }

  function addManualOrganization(): void {
    setManualOrganization(undefined);
    if (manualOrganization) startConnection({ orgId: manualOrganization.id });
  }

  function renderOrganization(organization: Organization): ReactElement {
    const connection = connections?.find(({ orgId }) => orgId === organization.id);
    const pill = getCataloguePill(organization, connection, t);
    const isPending = pendingOrgId === organization.id;
    return (
      <ListRow
        title={organization.name}
        subtitle={t(`organizations.catalogue.kinds.${organization.connectorKind}`)}
        leading={<Monogram name={organization.monogram} universe={organization.universe} />}
        trailing={
          isPending ? <Spinner label={t('common.loading')} /> : pill && <StatusPill {...pill} />
        }
        chevron={!pill && !isPending}
        onPress={
          connection
            ? () => navigation.navigate('Organization', { connectionId: connection.id })
            : requireOnline(() => selectOrganization(organization))
        }
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={t('organizations.title')}
      back={useBackAction()}
      banner={<ConnectionStrip />}
    >
      <CardList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={renderOrganization}
        header={
          <>
            <SearchField
              label={t('organizations.catalogue.search')}
              shortLabel={t('common.search')}
              clearLabel={t('common.clear')}
              value={filter.searchText}
              onChangeText={(searchText) => setFilter({ searchText, universe: undefined })}
            />
            <UniverseChips
              firstUniverse={route.params?.universe}
              value={filter.universe}
              onChange={selectUniverse}
            />
            {filter.searchText === '' && <QuotaNotice />}
          </>
        }
        empty={<ListState {...listState} />}
      />
      <ConfirmSheet
        visible={manualOrganization !== undefined}
        onClose={() => setManualOrganization(undefined)}
        title={t('organizations.catalogue.manualTitle', { name: manualOrganization?.name })}
        message={t('organizations.catalogue.manualMessage')}
        destructive={false}
        confirm={{
          label: t('organizations.catalogue.manualConfirm'),
          onPress: addManualOrganization,
        }}
        cancelLabel={t('common.cancel')}
        closeLabel={t('common.close')}
      />
    </Screen>
  );
}

interface UniverseChipsProps {
  /** Listed first, so that the initial selection is visible without scrolling. */
  firstUniverse: Universe | undefined;
  value: Universe | undefined;
  onChange: (universe: Universe | undefined) => void;
}

function UniverseChips({ firstUniverse, value, onChange }: UniverseChipsProps): ReactElement {
  const { t } = useTranslation();
  const universes = [...new Set([undefined, firstUniverse, ...Object.values(Universe)])];
  return (
    <ChipRow>
      {universes.map((universe) => (
        <Chip
          key={universe ?? 'all'}
          label={t(
            universe ? `organizations.universes.${universe}` : 'organizations.catalogue.all',
          )}
          selected={universe === value}
          onPress={() => onChange(universe)}
        />
      ))}
    </ChipRow>
  );
}

function QuotaNotice(): ReactElement | null {
  const { t } = useTranslation();
  const limit = useAccount().data?.connectionLimit;
  const used = useConnectionUsage().data?.connectionCount;
  if (!limit || used === undefined) return null;

  const message = t('organizations.catalogue.usage', { used, limit });
  return <Notice plain tone={used >= limit ? 'warning' : 'neutral'} message={message} />;
}
