import type { SectionHeaderProps } from '../layout/Section';

export interface CardListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
}

export type CardListEntry<Item> = { section: CardListSection<Item> } & (
  { type: 'header' } | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Flattens `sections` for FlashList. A section without items is omitted. */
export function flattenSections<Item>(
  sections: readonly CardListSection<Item>[],
): CardListEntry<Item>[] {
  const entries: CardListEntry<Item>[] = [];
  for (const section of sections) {
    const lastIndex = section.items.length - 1;
    if (lastIndex >= 0) entries.push({ type: 'header', section });
    section.items.forEach((item, index) => {
      entries.push({
        type: 'row',
        section,
        item,
        isFirst: index === 0,
        isLast: index === lastIndex,
      });
    });
  }
  return entries;
}
