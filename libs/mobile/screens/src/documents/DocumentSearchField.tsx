import { useTranslation } from '@liasse/core';
import { createThemedStyles, SearchField, type SearchFieldProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Stays above a `CardList` while that scrolls. */
export function DocumentSearchField(
  props: Pick<SearchFieldProps, 'ref' | 'value' | 'onChangeText'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <SearchField
        {...props}
        label={t('documents.search')}
        shortLabel={t('common.search')}
        clearLabel={t('common.clear')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
