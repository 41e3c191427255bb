import { spacing, type UniverseCode } from '@liasse/design-tokens';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { IconTile } from '../icons/IconTile';
import { Text } from '../text/Text';
import { createThemedStyles } from '../theme/theme';

export interface UniverseGridItem {
  universe: UniverseCode;
  label: string;
  count: number;
  /** For example "Housing, 2 organizations". */
  accessibilityLabel: string;
}

export interface UniverseGridProps {
  items: readonly UniverseGridItem[];
  onPress: (universe: UniverseCode) => void;
}

/** Includes the gap, and fits the longest French label at the default text size. */
const MIN_COLUMN_WIDTH = 83;

export function UniverseGrid({ items, onPress }: UniverseGridProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.gutter + spacing.sm;
  const columnCount = Math.min(
    4,
    Math.max(2, Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale))),
  );
  return (
    <View style={styles.grid}>
      {items.map(({ universe, label, count, accessibilityLabel }) => (
        <View
          key={universe}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress(universe)}
            style={styles.tile}
          >
            <IconTile universe={universe} muted={count === 0} />
            <Text variant="badge" weight="medium" numberOfLines={1}>
              {label}
            </Text>
            {count > 0 && (
              <Text
                variant="badge"
                color="textMuted"
                maxFontSizeMultiplier={1.4}
                style={styles.count}
              >
                {count}
              </Text>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: 3,
    paddingTop: 9,
    paddingBottom: 7,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 14,
    backgroundColor: colors.surface,
  },
  count: { position: 'absolute', top: 5, right: 7 },
}));
