import { getParisDate } from './calendarDate';
import { createFormatters } from './formatters';
import { normalizeSearchText } from './searchText';

// 00:30 on 12 January in Paris.
const clock = { getTime: () => Date.parse('2027-01-11T23:30:00Z') };

it.each([
  ['en', 0, '0 B'],
  ['en', 999_900, '1 MB'],
  ['en', 5_000_000_000, '5 GB'],
  ['fr', 1_240_000_000, '1,2 Go'],
  ['fr', 148_400_000, '148 Mo'],
] as const)('in %s, formats %i bytes as %s', (language, byteCount, expected) => {
  const text = createFormatters(language, clock).formatSize(byteCount);

  expect(text).toBe(expected.replace(' ', '\u00a0'));
});

it('shows a calendar date as written', () => {
  expect(createFormatters('fr', clock).formatDate('2027-03-01', 'long')).toBe('1er mars 2027');
});

it('writes no French ordinal after the first of a month', () => {
  expect(createFormatters('fr', clock).formatDate('2027-03-02')).toBe('2 mars 2027');
});

it('takes the date in Paris as today', () => {
  expect(getParisDate(clock.getTime())).toBe('2027-01-12');
});

it.each([
  ['2027-01-11', 'yesterday'],
  ['2027-01-12', 'today'],
  ['2027-01-15', 'in 3 days'],
  ['2026-08-12', '5 months ago'],
])('describes %s as %s', (date, expected) => {
  expect(createFormatters('en', clock).formatRelativeDay(date)).toBe(expected);
});

it('normalizes case, accents, ligatures and apostrophes for search', () => {
  expect(normalizeSearchText('  Avis d’IMPÔT  Sœur ')).toBe("avis d'impot soeur");
});
