import { useTranslation } from '@liasse/core';
import { createThemedStyles, SearchField, useIsLargeText, type SearchFieldProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Stays above a `CardList` while that scrolls. */
export function DocumentSearchField(
  props: Pick<SearchFieldProps, 'ref' | 'value' | 'onChangeText'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <SearchField
        {...props}
        label={t('documents.search')}
        placeholder={t(isLargeText ? 'documents.searchPlaceholder' : 'documents.search')}
        clearLabel={t('common.clear')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
