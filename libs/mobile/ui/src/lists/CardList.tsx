import { heights } from '@liasse/design-tokens';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRefreshControl, type RefreshProps } from '../layout/refreshControl';
import { useBottomClearance } from '../layout/Screen';
import { SectionHeader } from '../layout/Section';
import { useIsFirstFrame } from '../layout/useIsFirstFrame';
import { createThemedStyles } from '../theme/theme';
import { flattenSections, type CardListEntry, type CardListSection } from './cardListEntries';
import { ListCell } from './ListCell';

export type CardListRef<Item> = FlashListRef<CardListEntry<Item>>;

export interface CardListProps<Item> extends RefreshProps {
  ref?: Ref<CardListRef<Item>>;
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  /** Cells are recycled, so a row must not keep state that belongs to its item. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has an item. */
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list that looks like `Section` and `Card`. Use in `<Screen scroll={false}>`. */
export function CardList<Item>({
  ref,
  sections,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  onEndReached,
  ...refreshProps
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(refreshProps);
  const entries = useMemo(() => flattenSections(sections), [sections]);
  // FlashList lays out every entry before it draws one, so a first frame gets only a screenful.
  const screenfulCount = Math.ceil(useWindowDimensions().height / heights.row);
  const isFirstFrame = useIsFirstFrame(entries.length > 0);
  // Laying out a short list costs less than a second pass.
  const isTruncated = isFirstFrame && entries.length > 2 * screenfulCount;

  // FlashList renders every mounted row again when this function changes.
  const renderEntry = useCallback(
    ({ item: entry, index }: ListRenderItemInfo<CardListEntry<Item>>): ReactElement => {
      if (entry.type === 'header') {
        const { title, count, tone, action } = entry.section;
        return (
          <View style={index > 0 && styles.section}>
            {title ? (
              <SectionHeader title={title} count={count} tone={tone} action={action} />
            ) : null}
          </View>
        );
      }
      return (
        <View
          style={[styles.cell, entry.isFirst && styles.firstCell, entry.isLast && styles.lastCell]}
        >
          {renderItem(entry.item)}
        </View>
      );
    },
    [renderItem, styles],
  );

  function getEntryKey(entry: CardListEntry<Item>): string {
    return entry.type === 'row' ? `${entry.section.key}/${getKey(entry.item)}` : entry.section.key;
  }

  return (
    <FlashList
      ref={ref}
      data={isTruncated ? entries.slice(0, screenfulCount) : entries}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={getEntryKey}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={
        header ? (
          <View style={styles.header}>
            {header}
            {/* Spaced by the gap, so a header whose parts all render nothing has no height. */}
            <View />
          </View>
        ) : null
      }
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      // Anchoring would hide rows inserted at the top, such as a new upload.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={isTruncated ? undefined : onEndReached}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  empty: { flexGrow: 1 },
  section: { paddingTop: spacing.md },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstCell: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
