import type { CalendarDate, Formatters } from '@liasse/core';
import type { LibraryDocument, SearchEntry } from '@liasse/features';
import type { CardListSection } from '@liasse/ui';

export type LibraryOrder = 'documentDate' | 'dateAdded';

/** One section per month of this year and the last, then one per year. Keeps the entries' order. */
export function buildLibrarySections(
  entries: SearchEntry[],
  order: LibraryOrder,
  today: CalendarDate,
  { formatDate }: Formatters,
): CardListSection<LibraryDocument>[] {
  const previousYear = String(Number(today.slice(0, 4)) - 1);
  const groups = new Map<string, LibraryDocument[]>();
  for (const { document, addedMonth } of entries) {
    const month = (order === 'documentDate' && document.issuedAt?.slice(0, 7)) || addedMonth;
    const period = month < previousYear ? month.slice(0, 4) : month;
    const group = groups.get(period) ?? [];
    group.push(document);
    groups.set(period, group);
  }
  return [...groups].map(([period, items]) => ({
    key: period,
    title: period.includes('-') ? formatDate(period, 'monthYear') : period,
    count: items.length,
    items,
  }));
}
