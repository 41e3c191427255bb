import { useTranslation } from '@liasse/core';
import type { ScanDraft, ScanPage } from '@liasse/features';
import { createThemedStyles, Text, Touchable } from '@liasse/ui';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { PageImage } from './PageImage';

const IMAGE_WIDTH = 44;
const IMAGE_HEIGHT = 58;
const ITEM_WIDTH = 60;

interface PageStripProps extends ScanDraft {
  onSelect: (index: number) => void;
}

export function PageStrip({ pages, selectedIndex, onSelect }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<FlatList<ScanPage>>(null);

  useEffect(() => {
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="radiogroup"
      aria-label={t('intake.scan.pages')}
      showsHorizontalScrollIndicator={false}
      data={pages}
      extraData={selectedIndex}
      keyExtractor={({ file }) => file.key}
      getItemLayout={(_pages, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      renderItem={({ item: page, index }) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={t('intake.scan.page', { number: index + 1 })}
            onPress={() => onSelect(index)}
            style={styles.item}
          >
            <View style={[styles.frame, isSelected && styles.selectedFrame]}>
              <PageImage page={page} width={IMAGE_WIDTH} height={IMAGE_HEIGHT} />
            </View>
            <Text variant="caption" weight="semibold" color={isSelected ? 'primary' : 'textMuted'}>
              {index + 1}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2 },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colors.divider,
    backgroundColor: colors.fill,
  },
  selectedFrame: { borderColor: colors.primary },
}));
