import { createFormatters } from '@liasse/core';
import { createTestDocument } from '@liasse/features/testing';
import { TEST_TIME } from '../../testing';
import { buildLibrarySections, type LibraryOrder } from './librarySections';

const formatters = createFormatters('en', { getTime: () => TEST_TIME });

function getSectionTitles(issueDates: (string | null)[], order: LibraryOrder = 'documentDate') {
  const createdAt = '2027-01-10T12:00:00Z';
  const documents = issueDates.map((issuedAt) => createTestDocument({ issuedAt, createdAt }));
  const sections = buildLibrarySections(documents, order, '2027-01-11', formatters);
  return sections.map(({ title, count }) => `${title}: ${count}`);
}

test('groups this year and the last by month, and earlier documents by year', () => {
  expect(getSectionTitles(['2027-01-04', '2026-01-01', '2025-12-31', '2025-02-01'])).toEqual([
    'January 2027: 1',
    'January 2026: 1',
    '2025: 2',
  ]);
});

test('an undated document is listed in the month it was added', () => {
  expect(getSectionTitles([null])).toEqual(['January 2027: 1']);
});

test('the order by date added ignores issue dates', () => {
  expect(getSectionTitles(['2026-03-01', '2020-01-01'], 'dateAdded')).toEqual(['January 2027: 2']);
});
