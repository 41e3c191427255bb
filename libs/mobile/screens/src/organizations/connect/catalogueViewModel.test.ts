import { createI18n } from '@liasse/core';
import { createTestOrganization } from '@liasse/features/testing';
import { getCatalogueSections, type CatalogueFilter } from './catalogueViewModel';

const ORGANIZATIONS = [
  createTestOrganization(),
  createTestOrganization({
    id: 'ce',
    name: 'Caisse d’Épargne',
    monogram: 'CE',
    universe: 'finances',
  }),
  createTestOrganization({
    id: 'ameli',
    name: 'Assurance Maladie',
    monogram: 'AM',
    universe: 'health',
  }),
];

function findIds(filter: Partial<CatalogueFilter>) {
  const fullFilter = { searchText: '', universe: undefined, ...filter };
  const sections = getCatalogueSections(ORGANIZATIONS, fullFilter, createI18n('fr').t);
  return sections.flatMap(({ items }) => items.map(({ id }) => id));
}

it.each([
  [' EPARGNE ', 'ce'],
  ["caisse d'epargne", 'ce'],
  ['ameli', 'ameli'],
  ['energie', 'edf'],
])('finds with %j the organization %s', (searchText, expected) => {
  expect(findIds({ searchText })).toEqual([expected]);
});

it('lists one universe when it is selected', () => {
  expect(findIds({ universe: 'health' })).toEqual(['ameli']);
});
