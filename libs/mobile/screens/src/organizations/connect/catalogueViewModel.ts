import { Universe, type Connection, type Organization } from '@liasse/api-client';
import { normalizeSearchText, type TFunction } from '@liasse/core';
import type { CardListSection, StatusPillProps } from '@liasse/ui';
import { getStatusPill } from '../statusViewModel';

export interface CatalogueFilter {
  searchText: string;
  universe: Universe | undefined;
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(/[ .'-]+/);
}

/** A search covers every universe, and also matches an id, a monogram or a universe's name. */
export function getCatalogueSections(
  organizations: Organization[],
  filter: CatalogueFilter,
  t: TFunction,
): CardListSection<Organization>[] {
  const terms = splitWords(filter.searchText).filter(Boolean);
  const universes =
    filter.universe && terms.length === 0 ? [filter.universe] : Object.values(Universe);

  return universes.flatMap((universe) => {
    const title = t(`organizations.universes.${universe}`);
    const items = organizations.filter((organization) => {
      const { id, name, monogram } = organization;
      // Each field loses its separators, so that "labanquepostale" matches too.
      const text = [id, name, monogram, title].map((field) => splitWords(field).join('')).join(' ');
      return organization.universe === universe && terms.every((term) => text.includes(term));
    });
    return items.length > 0 ? [{ key: universe, title, count: items.length, items }] : [];
  });
}

export function getCataloguePill(
  organization: Organization,
  connection: Connection | undefined,
  t: TFunction,
): StatusPillProps | null {
  if (connection?.state === 'active') {
    return { label: t('organizations.catalogue.connected'), tone: 'success', icon: 'check' };
  }
  if (connection?.state === 'manual') {
    return { label: t('organizations.catalogue.added'), icon: 'check' };
  }
  if (connection) return getStatusPill(connection, t);
  if (organization.isPartner) {
    return { label: t('organizations.partner'), tone: 'primary', icon: 'badge-check' };
  }
  return organization.connectorKind === 'manual'
    ? { label: t('organizations.states.manual') }
    : null;
}
