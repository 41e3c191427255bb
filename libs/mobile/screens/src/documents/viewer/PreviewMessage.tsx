import { createThemedStyles } from '@liasse/ui';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Takes the position of the pages when they cannot be shown. */
export function PreviewMessage({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  area: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
}));
