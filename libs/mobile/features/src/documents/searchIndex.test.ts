import { createI18n } from '@liasse/core';
import { createTestDocument } from '../testing';
import { createSearchTextGetter, filterDocuments, type DocumentFilters } from './searchIndex';

const { t } = createI18n('fr');
const documents = [
  createTestDocument({ id: 'bill', title: 'Électricité', issuer: 'Engie', folder: 'Chez ma sœur' }),
  createTestDocument({
    id: 'notice',
    title: 'Avis (copie)',
    docType: 'tax',
    subtype: 'property_tax_notice',
    issuedAt: '2026-09-01',
    connectionId: 'connection-1',
  }),
];
const getSearchText = createSearchTextGetter(t, new Map([['connection-1', 'Trésor public']]));

function findIds(filters: Partial<DocumentFilters>) {
  const matches = filterDocuments(documents, { searchText: '', ...filters }, getSearchText);
  return matches.map(({ id }) => id);
}

test.each([
  ['title', 'ELECTRICITE', 'bill'],
  ['issuer', 'engie', 'bill'],
  ['folder', 'soeur', 'bill'],
  ['type', 'fiscal', 'notice'],
  ['subtype', 'fonciere', 'notice'],
  ['organization', 'tresor', 'notice'],
  ['issue year', '2026', 'notice'],
])('finds a document by its %s, ignoring accents and case', (_field, searchText, expectedId) => {
  expect(findIds({ searchText })).toEqual([expectedId]);
});

test('words match in any order and across fields', () => {
  expect(findIds({ searchText: ' engie  élec ' })).toEqual(['bill']);
});

test('a plural finds its singular', () => {
  expect(findIds({ searchText: 'taxes foncières' })).toEqual(['notice']);
});

test('a pay slip is found under its everyday name', () => {
  const payslips = [createTestDocument({ docType: 'payslip', subtype: null })];

  expect(filterDocuments(payslips, { searchText: 'fiches de paye' }, getSearchText)).toEqual(
    payslips,
  );
});

test('every word must match the same document', () => {
  expect(findIds({ searchText: 'engie avis' })).toEqual([]);
});

test('punctuation is searched as text', () => {
  expect(findIds({ searchText: '(cop' })).toEqual(['notice']);
});

test.each<[Partial<DocumentFilters>, string]>([
  [{ docType: 'tax' }, 'notice'],
  [{ folder: 'Chez ma sœur' }, 'bill'],
  [{ connectionId: 'connection-1' }, 'notice'],
])('filters by %j', (filters, expectedId) => {
  expect(findIds(filters)).toEqual([expectedId]);
});

test('an unchanged document is not indexed again', () => {
  findIds({ searchText: 'engie' });
  const normalize = jest.spyOn(String.prototype, 'normalize');

  documents.forEach(getSearchText);

  expect(normalize).not.toHaveBeenCalled();
});

test('a document is found by its organization’s new name', () => {
  findIds({ searchText: 'tresor' });
  const getRenamedText = createSearchTextGetter(t, new Map([['connection-1', 'DGFiP']]));

  expect(filterDocuments(documents, { searchText: 'dgfip' }, getRenamedText)).toEqual([
    documents[1],
  ]);
});
