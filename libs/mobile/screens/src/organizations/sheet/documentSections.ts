import type { Document } from '@liasse/api-client';
import { getDocumentDate } from '@liasse/features';
import type { CardListSection } from '@liasse/ui';

/** Keeps the order of `documents`, which is newest first. */
export function groupByYear<Item extends Document>(documents: Item[]): CardListSection<Item>[] {
  const itemsByYear = new Map<string, Item[]>();
  for (const document of documents) {
    const year = getDocumentDate(document).slice(0, 4);
    const items = itemsByYear.get(year) ?? [];
    items.push(document);
    itemsByYear.set(year, items);
  }
  return [...itemsByYear].map(([year, items]) => ({
    key: year,
    title: year,
    count: items.length,
    items,
  }));
}
