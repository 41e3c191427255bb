import { toCalendarDate, type CalendarDate, type Formatters } from '@liasse/core';
import type { LibraryDocument } from '@liasse/features';
import type { CardListSection } from '@liasse/ui';

export type LibraryOrder = 'documentDate' | 'dateAdded';

/** `YYYY-MM`, in the phone's time zone. */
function getAddedMonth({ createdAt }: LibraryDocument): string {
  // Converting is slow, and only changes the month on its first and last days.
  const day = createdAt.slice(8, 10);
  const date = day > '01' && day < '28' ? createdAt : toCalendarDate(new Date(createdAt));
  return date.slice(0, 7);
}

/** One section per month of this year and the last, then one per year. Keeps their order. */
export function buildLibrarySections(
  documents: LibraryDocument[],
  order: LibraryOrder,
  today: CalendarDate,
  { formatDate }: Formatters,
): CardListSection<LibraryDocument>[] {
  const previousYear = String(Number(today.slice(0, 4)) - 1);
  const groups = new Map<string, LibraryDocument[]>();
  for (const document of documents) {
    const month =
      (order === 'documentDate' && document.issuedAt?.slice(0, 7)) || getAddedMonth(document);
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
