import type { SectionHeaderProps } from '../layout/Section';

export interface CardListSection<Item> extends Partial<SectionHeaderProps> {
  key: string;
  items: readonly Item[];
}

export type CardListEntry<Item> =
  | { type: 'header'; key: string; section: CardListSection<Item> }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `sections` for FlashList. A section without items is omitted. */
export function flattenSections<Item>(
  sections: readonly CardListSection<Item>[],
  getKey: (item: Item) => string,
): CardListEntry<Item>[] {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section): CardListEntry<Item>[] => [
      { type: 'header', key: section.key, section },
      ...section.items.map((item, index) => ({
        type: 'row' as const,
        key: `${section.key}/${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}
