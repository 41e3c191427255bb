import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';

export interface PinDotsProps {
  length?: number;
  filledCount: number;
  /** For example "3 of 6 digits entered". */
  label: string;
  error?: boolean;
}

export function PinDots({
  length = 6,
  filledCount,
  label,
  error = false,
}: PinDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.row}>
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < filledCount && (error ? styles.filledInvalid : styles.filled),
            error && styles.invalid,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderRadius: 7,
    borderColor: colors.fieldBorder,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  filledInvalid: { backgroundColor: colors.error },
  invalid: { borderColor: colors.error },
}));
