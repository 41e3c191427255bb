import { createContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/theme';

/** True where a row draws a divider above itself. */
export const RowDividerContext = createContext(false);

export interface CardProps {
  /** For free content. Without it the card holds rows, with dividers between them. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ padded = false, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, padded && styles.padded, style]}>
      <RowDividerContext value={!padded}>
        {padded ? children : <View style={styles.rows}>{children}</View>}
      </RowDividerContext>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.lg },
  // Clips the first row's divider, however deeply that row is nested in other components.
  rows: { marginTop: -1 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
